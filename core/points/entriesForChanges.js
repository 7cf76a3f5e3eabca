// Finds in a snapshot what createBalancingEntries needs to know about an action's subjects.
import { flattenRecordSet } from '../records/recordSet.js';
import { getFamilyCollection, getShards } from '../snapshot/readSnapshot.js';
import { FAMILY_SHARD_KEY, getMonthShardKey, listRecords } from '../snapshot/shard.js';
import { groupBy } from '../utils/collections.js';
import { createBalancingEntries } from './balancingEntries.js';
import { collectSubjectIds, getSubjectId } from './subjects.js';

function listSubjectShardKeys(snapshot, changes) {
  const specialPlansById = getFamilyCollection(snapshot, 'specialPlans');
  const shardKeys = flattenRecordSet(changes).flatMap(({ collection, record }) => {
    const subjectId = getSubjectId(collection, record);
    if (subjectId === undefined) return [];
    const specialPlan = specialPlansById.get(subjectId);
    return specialPlan
      ? [FAMILY_SHARD_KEY, getMonthShardKey(specialPlan)]
      : [getMonthShardKey(record)];
  });
  return [...new Set(shardKeys)];
}

function listEntriesOfSubjects(shard, subjectIds) {
  return Object.keys(shard.records).flatMap((collection) =>
    listRecords(shard, collection)
      .filter((record) => subjectIds.has(getSubjectId(collection, record)))
      .map((record) => ({ collection, record })),
  );
}

/** @param {import('../snapshot/readSnapshot.js').Snapshot} snapshot Already holds `changes`. */
export function createEntriesForChanges(snapshot, changes, context) {
  const subjectIds = collectSubjectIds(changes);
  const shards = getShards(snapshot, listSubjectShardKeys(snapshot, changes));
  const subjectEntries = shards.flatMap((shard) => listEntriesOfSubjects(shard, subjectIds));
  const groups = groupBy(subjectEntries, ({ collection, record }) =>
    getSubjectId(collection, record),
  );
  return [...groups].flatMap(([subjectId, group]) =>
    createBalancingEntries(subjectId, group, context),
  );
}
