// The only source of ledger entries for plans, special plans and redemptions. The device calls it
// after each action, and the server after each push.
import { buildRecordSet } from '../records/recordSet.js';
import { createRecord, getNextTimestamp } from '../records/revisions.js';
import { sumBy } from '../utils/collections.js';
import { describeSubject } from './subjects.js';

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
 * The entries that bring a subject's net in the ledger to what it is owed.
 * @param {{ collection: string, record: object }[]} subjectEntries The current revision of every
 *   record of the subject.
 * @param {{ now: string, createId: () => string }} context
 * @param {{ isCorrection?: boolean }} [options] Marks entries caused by a merge, not by a user.
 */
export function createBalancingEntries(
  subjectId,
  subjectEntries,
  context,
  { isCorrection = false } = {},
) {
  const records = buildRecordSet(subjectEntries);
  const subject = describeSubject(records);
  if (!subject) return [];
  return balanceSubject(subjectId, subject, records.ledgerEntries ?? [], context, isCorrection);
}
