// The only source of ledger entries for plans, special plans and redemptions. The device calls it
// after each action, and the server after each push.
import { createRecord, getNextTimestamp } from '../records/revisions.js';
import { sumBy } from '../utils/collections.js';
import { describeSubject, groupBySubject } from './subjects.js';

function getEntryType(kind, fromNet, toNet) {
  const isIncrease = toNet > fromNet;
  if (kind === 'specialPlan') return isIncrease ? 'specialAchieved' : 'specialUndo';
  if (kind === 'redemption') return isIncrease ? 'redeemCancel' : 'redeem';
  if (isIncrease) return toNet > 0 ? 'planDone' : 'notDoneUndo';
  return toNet < 0 ? 'planNotDone' : 'planUndo';
}

function balanceSubject(subjectId, subject, entries, context, isCorrection) {
  let net = sumBy(entries, ({ delta }) => delta);
  if (net === subject.owedPoints) return [];

  // Between done and not done, the ledger shows the reversal and the new amount separately.
  const crossesZero = net * subject.owedPoints < 0 && !isCorrection;
  const targetNets = crossesZero ? [0, subject.owedPoints] : [subject.owedPoints];
  let at = entries
    .map((entry) => entry.at)
    .sort()
    .at(-1);

  const newEntries = [];
  for (const targetNet of targetNets) {
    at = getNextTimestamp(context.now, at);
    const fields = {
      memberId: subject.memberId,
      homeMonth: subject.homeMonth,
      delta: targetNet - net,
      type: getEntryType(subject.kind, net, targetNet),
      refId: subjectId,
      note: subject.title,
      at,
    };
    newEntries.push(createRecord(isCorrection ? { ...fields, isCorrection } : fields, context));
    net = targetNet;
  }
  return newEntries;
}

/**
 * The entries that bring each subject's net in the ledger to what it is owed.
 * A deleted member's ledger is left as it is.
 * @param {import('../records/recordSet.js').RecordSet} records The current revision of every
 *   record of the subjects to check, and the deleted members.
 * @param {{ now: string, createId: () => string }} context
 * @param {{ isCorrection?: boolean }} [options] Marks entries caused by a merge, not by a user.
 */
export function createBalancingEntries(records, context, { isCorrection = false } = {}) {
  const deletedMembers = (records.members ?? []).filter(({ deleted }) => deleted);
  const deletedMemberIds = new Set(deletedMembers.map(({ id }) => id));

  return [...groupBySubject(records)].flatMap(([subjectId, subjectRecords]) => {
    const subject = describeSubject(subjectRecords);
    if (!subject || deletedMemberIds.has(subject.memberId)) return [];
    const entries = subjectRecords.ledgerEntries ?? [];
    return balanceSubject(subjectId, subject, entries, context, isCorrection);
  });
}
