// Which of a backup's records a user has deleted since. Not every tombstone is such a deletion: a
// closed approval request, an undone skip, a replaced photo and a day that a changed repeat rule
// dropped are edits.
import { getAvatarImageId } from '../members/memberQueries.js';

/** The collections that users delete from. Series and images only follow their owners. */
export const DELETABLE_COLLECTIONS = [
  'members',
  'plans',
  'specialPlans',
  'goalItems',
  'gifts',
  'tags',
  'templates',
  'excuses',
];

const collectIds = (records) => new Set(records.map(({ id }) => id));

/** Deleting "this and future" shortens a series instead of deleting it. */
function isSeriesDeleted(storedSeries, series) {
  const isShortened = storedSeries.truncated && storedSeries.rule.endDate < series.rule.endDate;
  return storedSeries.deleted || isShortened;
}

/**
 * @param {Map<string, object>} storedById The device's records, tombstones included.
 * @param {import('../records/recordSet.js').RecordSet} records The backup's.
 * @returns {import('../records/recordSet.js').RecordSet} The backup's revisions.
 */
export function findDeletedRecords(storedById, records) {
  const owners = [...(records.members ?? []), ...(records.specialPlans ?? [])];
  const deletedOwnerIds = collectIds(owners.filter(({ deleted }) => deleted));
  const isLiveInBackup = (record) =>
    !record.deleted && !deletedOwnerIds.has(record.memberId ?? record.specialPlanId);

  function listDeleted(collection, isDeleted = (storedRecord) => storedRecord.deleted) {
    return (records[collection] ?? []).filter((record) => {
      const storedRecord = storedById.get(record.id);
      const isSuperseded = storedRecord && storedRecord.updatedAt >= record.updatedAt;
      return isSuperseded && isLiveInBackup(record) && isDeleted(storedRecord, record);
    });
  }

  const series = listDeleted('series', isSeriesDeleted);
  const seriesIds = collectIds(series);
  function isDeletedWithSeries({ seriesId, date }) {
    if (!seriesIds.has(seriesId)) return false;
    const storedSeries = storedById.get(seriesId);
    return storedSeries.deleted || date > storedSeries.rule.endDate;
  }
  const plans = listDeleted(
    'plans',
    (plan) => plan.deleted && (!plan.droppedByRule || isDeletedWithSeries(plan)),
  );

  const members = listDeleted('members');
  const gifts = listDeleted('gifts');
  const imageIds = new Set([
    ...members.map(getAvatarImageId),
    ...gifts.map(({ imageId }) => imageId),
  ]);

  return {
    images: listDeleted('images').filter(({ id }) => imageIds.has(id)),
    members,
    gifts,
    series,
    plans,
    specialPlans: listDeleted('specialPlans'),
    goalItems: listDeleted('goalItems'),
    tags: listDeleted('tags'),
    templates: listDeleted('templates'),
    excuses: listDeleted('excuses'),
  };
}
