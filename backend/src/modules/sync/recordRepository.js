// Reads are not prepared statements: a plan cached while the table was small would keep scanning it.
import { buildRecordSet } from '@plumjar/core';

/** @typedef {{ id: string, subjectId?: string, collection: string, body: string }} RecordRow */

/**
 * @typedef {object} Fragment Records of one collection, ready to be spliced into a reply.
 * @property {string} collection
 * @property {string} json The records' JSON, separated by commas.
 * @property {number} recordCount
 * @property {number} byteCount
 * @property {number} lastSequence
 */

// JSON.stringify escapes line feeds, so no body contains one. Joining spares the escaping that a
// text[] parameter needs for every quote.
const BODY_SEPARATOR = '\n';

const parseRows = (rows) =>
  buildRecordSet(rows.map(({ collection, body }) => ({ collection, record: JSON.parse(body) })));

/** The account's members, the records with one of `ids`, and all records of `subjectIds`. */
export async function findRelatedRecords(connection, accountId, { ids, subjectIds }) {
  // OFFSET 0 keeps each subquery an index lookup per id. Given a plain join and outdated
  // statistics, as during a first push, the planner may scan the whole account.
  const { rows } = await connection.query(
    `SELECT DISTINCT ON (id) collection, body FROM (
       SELECT id, collection, body FROM records WHERE account_id = $1 AND collection = 'members'
       UNION ALL
       SELECT found.* FROM unnest($2::uuid[]) AS requested_id, LATERAL (
         SELECT id, collection, body FROM records
         WHERE account_id = $1 AND id = requested_id OFFSET 0
       ) AS found
       UNION ALL
       SELECT found.* FROM unnest($3::uuid[]) AS requested_id, LATERAL (
         SELECT id, collection, body FROM records
         WHERE account_id = $1 AND subject_id = requested_id AND subject_id <> id OFFSET 0
       ) AS found
     ) AS related`,
    [accountId, [...new Set([...ids, ...subjectIds])], subjectIds],
  );
  return parseRows(rows);
}

/**
 * Inserts or replaces `rows`, numbering them in order from `afterSequence` + 1.
 * @param {RecordRow[]} rows
 */
export async function upsertRows(connection, accountId, rows, afterSequence) {
  await connection.query({
    name: 'upsert-rows',
    text: `INSERT INTO records (account_id, id, sequence, subject_id, collection, body)
           SELECT $1, id, $2 + row_number, subject_id, collection, body
           FROM unnest($3::uuid[], $4::uuid[], $5::text[], string_to_array($6, $7))
             WITH ORDINALITY AS batch (id, subject_id, collection, body, row_number)
           ON CONFLICT (account_id, id)
           DO UPDATE SET sequence = excluded.sequence, body = excluded.body`,
    values: [
      accountId,
      afterSequence,
      rows.map(({ id }) => id),
      rows.map(({ subjectId }) => subjectId),
      rows.map(({ collection }) => collection),
      rows.map(({ body }) => body).join(BODY_SEPARATOR),
      BODY_SEPARATOR,
    ],
  });
}

/**
 * The records in a window of sequence numbers, up to the one that reaches `maxBytes`.
 * @param {{ afterSequence: number, lastSequence: number, maxBytes: number }} window
 * @returns {Promise<Fragment[]>} One for each collection, in order of lastSequence.
 */
export async function findFragments(connection, accountId, window) {
  // The casts make pg return numbers; it returns a bigint as a string.
  const { rows } = await connection.query(
    `SELECT collection, string_agg(body, ',') AS json, count(*)::int AS "recordCount",
       sum(octet_length(body))::int AS "byteCount", max(sequence)::float8 AS "lastSequence"
     FROM (
       SELECT sequence, collection, body,
         sum(octet_length(body)) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS running_bytes
       FROM records WHERE account_id = $1 AND sequence > $2 AND sequence <= $3
     ) AS candidates
     WHERE running_bytes - octet_length(body) < $4
     GROUP BY collection ORDER BY "lastSequence"`,
    [accountId, window.afterSequence, window.lastSequence, window.maxBytes],
  );
  return rows;
}
