// Creates records and their later revisions. Records are never mutated.

/** The later of `now` and 1 ms after `previous`, so that a slow clock cannot lose an edit. */
export function getNextTimestamp(now, previous) {
  if (previous === undefined || now > previous) return now;
  return new Date(Date.parse(previous) + 1).toISOString();
}

/** `fields.id` takes precedence over a random id. */
export function createRecord(fields, { now, createId }) {
  const { id = createId(), ...otherFields } = fields;
  return { id, createdAt: now, updatedAt: now, deleted: false, ...otherFields };
}

export function reviseRecord(record, fields, { now }) {
  return { ...record, ...fields, updatedAt: getNextTimestamp(now, record.updatedAt) };
}

export const deleteRecord = (record, context) => reviseRecord(record, { deleted: true }, context);

export function upsertRecord(record, fields, context) {
  return record ? reviseRecord(record, fields, context) : createRecord(fields, context);
}

// Absent, null and false are interchangeable in optional fields.
const serializeField = (value) => JSON.stringify(value ?? false);

/**
 * Omits a revision that changes nothing, since it could overwrite another device's edit.
 * @returns {object[]} The revision, or an empty array.
 */
export function reviseIfChanged(record, fields, context) {
  const hasChanged = Object.entries(fields).some(
    ([name, value]) => serializeField(value) !== serializeField(record[name]),
  );
  return hasChanged ? [reviseRecord(record, fields, context)] : [];
}

/**
 * Like reviseIfChanged, but only 1 ms later than `record`, so that any change that another device
 * makes meanwhile wins. For edits that must not undo a deletion, a tick or a refund.
 */
export const reviseWithLowPriority = (record, fields) =>
  reviseIfChanged(record, fields, { now: record.updatedAt });
