// The one path of every user action: parent lock, the action's own rules, tier, then the ledger.
import { assertMembersWritable } from '../members/memberAccess.js';
import { createEntriesForChanges } from '../points/entriesForChanges.js';
import { concatRecordSets, countRecords } from '../records/recordSet.js';
import { applyLocalChanges } from '../snapshot/writeSnapshot.js';
import { advanceTimestamps } from './advanceTimestamps.js';
import { isAllowedWhileLocked } from './lockPolicy.js';
import { Refusal } from './Refusal.js';

/**
 * @typedef {object} ActionContext
 * @property {string} now An ISO timestamp.
 * @property {string} today The local date of `now`.
 * @property {() => string} createId Returns a random UUID.
 * @property {boolean} isPlus
 * @property {boolean} isLocked Whether the parent lock is engaged.
 */

/**
 * @callback Action Returns the changed records or throws a Refusal. It writes no ledger entry for
 *   a plan, special plan or redemption: executeAction derives those from what each is owed.
 * @param {import('../snapshot/readSnapshot.js').Snapshot} snapshot
 * @param {object} input
 * @param {ActionContext} context
 * @returns {import('../records/recordSet.js').RecordSet}
 */

/**
 * @param {Action} action
 * @returns {{ snapshot: object, changes?: object, refusal?: { code: string, params: object } }}
 *   The next snapshot with `changes`, or the same snapshot with `refusal`.
 */
export function executeAction(snapshot, action, input, context) {
  try {
    if (context.isLocked && !isAllowedWhileLocked(snapshot, action, input, context)) {
      throw new Refusal('parentLocked');
    }
    const changes = advanceTimestamps(snapshot, action(snapshot, input, context));
    if (countRecords(changes) === 0) return { snapshot, changes: {} };

    const changedSnapshot = applyLocalChanges(snapshot, changes);
    assertMembersWritable(changedSnapshot, changes, context);
    const ledgerEntries = createEntriesForChanges(changedSnapshot, changes, context);
    return {
      snapshot: applyLocalChanges(changedSnapshot, { ledgerEntries }),
      changes: concatRecordSets([changes, { ledgerEntries }]),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { snapshot, refusal: { code: error.code, params: error.params } };
  }
}
