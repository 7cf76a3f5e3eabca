// Finds the members and tags that a device and an account hold under different ids.
import { getNameKey } from '../records/names.js';
import { flattenRecordSet } from '../records/recordSet.js';
import { getAllRecords, getFamilyCollection, listFamilyRecords } from '../snapshot/readSnapshot.js';
import { findTag } from '../tags/tagTree.js';

/**
 * @typedef {object} Pair
 * @property {'members' | 'tags'} collection
 * @property {object} localRecord
 * @property {object} cloudRecord
 * @property {boolean} isRequired The account already holds records of the local member under the
 *   cloud member. A stored record cannot change its member, so this pair cannot be declined.
 */

/** Pairing an active member with an archived one would hide the active one's plans. */
const getMemberKey = (member) => `${member.archived}/${getNameKey(member)}`;

function getTagPathKey(tag, snapshot) {
  const parent = findTag(snapshot, tag.parentId);
  return JSON.stringify([parent && getNameKey(parent), getNameKey(tag)]);
}

/** In order of preference. Two records match when a rule gives both the same key. */
const MATCHING_RULES = [
  { collection: 'members', getKey: getMemberKey },
  { collection: 'tags', getKey: getTagPathKey },
  { collection: 'tags', getKey: getNameKey },
];

/** @returns {Map<string, string>} The `memberId` of each record that has one, by record id. */
export function indexMemberIds(snapshot) {
  return new Map(
    flattenRecordSet(getAllRecords(snapshot))
      .filter(({ record }) => record.memberId)
      .map(({ record }) => [record.id, record.memberId]),
  );
}

function listRequiredPairs(localSnapshot, cloudSnapshot) {
  const localMembers = getFamilyCollection(localSnapshot, 'members');
  const cloudMembers = getFamilyCollection(cloudSnapshot, 'members');
  const cloudMemberIds = indexMemberIds(cloudSnapshot);
  const pairsByLocalId = new Map();
  for (const [recordId, memberId] of indexMemberIds(localSnapshot)) {
    const localRecord = localMembers.get(memberId);
    const cloudRecord = cloudMembers.get(cloudMemberIds.get(recordId));
    if (localRecord && cloudRecord && !cloudMembers.has(memberId)) {
      const pair = { collection: 'members', localRecord, cloudRecord, isRequired: true };
      pairsByLocalId.set(memberId, pair);
    }
  }
  return [...pairsByLocalId.values()];
}

function listUnsharedRecords(snapshot, otherSnapshot, collection) {
  const otherRecords = getFamilyCollection(otherSnapshot, collection);
  return listFamilyRecords(snapshot, collection).filter(({ id }) => !otherRecords.has(id));
}

/** Needs every shard of both snapshots. @returns {Pair[]} */
export function findPairs(localSnapshot, cloudSnapshot) {
  const pairs = listRequiredPairs(localSnapshot, cloudSnapshot);
  const isUnpaired = (record) =>
    pairs.every(({ localRecord, cloudRecord }) => localRecord !== record && cloudRecord !== record);

  for (const { collection, getKey } of MATCHING_RULES) {
    const localRecords = listUnsharedRecords(localSnapshot, cloudSnapshot, collection);
    const cloudRecords = listUnsharedRecords(cloudSnapshot, localSnapshot, collection);
    for (const localRecord of localRecords.filter(isUnpaired)) {
      const cloudRecord = cloudRecords
        .filter((record) => getKey(record, cloudSnapshot) === getKey(localRecord, localSnapshot))
        .find(isUnpaired);
      if (cloudRecord) pairs.push({ collection, localRecord, cloudRecord, isRequired: false });
    }
  }
  return pairs;
}
