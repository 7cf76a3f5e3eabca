// Records as a device sends them. `fields` override the defaults.
import { randomUUID } from 'node:crypto';
import { createRecord, getPlanStateId, reviseRecord, sumBy } from '@plumjar/core';

const CONTEXT = { now: '2027-01-11T14:00:00.000Z', createId: randomUUID };

export const buildRevision = (record, fields) => reviseRecord(record, fields, CONTEXT);

export function buildMember(fields) {
  const defaults = {
    name: 'Lee',
    avatarType: 'emoji',
    avatarValue: '🦊',
    order: 0,
    archived: false,
  };
  return createRecord({ ...defaults, ...fields }, CONTEXT);
}

export function buildPlan(fields) {
  const defaults = {
    memberId: randomUUID(),
    homeMonth: '2027-01',
    date: '2027-01-11',
    title: 'Piano',
    quadrant: 'Q4',
    points: 5,
    penalty: 0,
    notes: '',
    reminderTimes: [],
  };
  return createRecord({ ...defaults, ...fields }, CONTEXT);
}

export const buildPlans = (count) => Array.from({ length: count }, () => buildPlan());

export function buildImage(byteCount) {
  const data = Buffer.alloc(byteCount).toString('base64');
  return createRecord({ mimeType: 'image/jpeg', data }, CONTEXT);
}

/** The state and the ledger entry that ticking `plan` writes. */
export function buildCompletion(plan, context = CONTEXT) {
  const { id: planId, memberId, homeMonth, points, title } = plan;
  const state = {
    id: getPlanStateId(planId),
    planId,
    status: 'done',
    amount: points,
    completedAt: context.now,
  };
  const entry = { refId: planId, type: 'planDone', delta: points, note: title, at: context.now };
  return {
    planStates: [createRecord({ memberId, homeMonth, ...state }, context)],
    ledgerEntries: [createRecord({ memberId, homeMonth, ...entry }, context)],
  };
}

export function buildCompletedPlan(fields) {
  const plan = buildPlan(fields);
  return { plans: [plan], ...buildCompletion(plan) };
}

/** Sorted, and with any duplicates, so that two record sets can be compared. */
export const listRecordIds = (recordSet) =>
  Object.values(recordSet)
    .flatMap((records) => records.map(({ id }) => id))
    .sort();

export const sumLedger = ({ ledgerEntries }) => sumBy(ledgerEntries, ({ delta }) => delta);
