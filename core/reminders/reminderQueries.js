// Which reminders a device should have pending. They are derived from the records, never stored.
import {
  getMonthKey,
  getMonthRange,
  isInRange,
  toInstant,
  toLocalDate,
} from '../dates/localDate.js';
import { listMembers } from '../members/memberQueries.js';
import { findPlanView, listPlanViews } from '../plans/planQueries.js';
import { compareStrings } from '../records/ordering.js';
import { listMemberSummaries } from '../snapshot/readSnapshot.js';
import { groupBy } from '../utils/collections.js';

/** iOS keeps at most 64 pending notifications for an app. */
export const PENDING_REMINDER_LIMIT = 60;

/** Android delivers an inexact alarm up to an hour after its time. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

/**
 * @typedef {object} Reminder
 * @property {object} member
 * @property {object} plan
 * @property {string} time An ISO timestamp: the reminder's wall-clock time in the current zone.
 */

/** @typedef {{ now: string, mutedMemberIds: string[] }} ReminderOptions */

const needsReminder = ({ status, isExcused, isWaiting }) =>
  status === 'pending' && !isExcused && !isWaiting;

const toTimestamp = (plan, localTime) => toInstant(plan.date, localTime).toISOString();

const compareByLocalTime = (left, right) =>
  compareStrings(left.plan.date, right.plan.date) ||
  compareStrings(left.localTime, right.localTime);

const listUnmutedMembers = (snapshot, mutedMemberIds) =>
  listMembers(snapshot).filter(({ id }) => !mutedMemberIds.includes(id));

/** The months from `today` on in which the member may have reminders. It loads no shard. */
function listReminderMonths(snapshot, member, today) {
  const months = listMemberSummaries(snapshot, member.id)
    .filter(({ lastReminderDate }) => lastReminderDate && lastReminderDate >= today)
    .flatMap(({ planDays, lastReminderDate }) => {
      const monthRange = { from: getMonthKey(today), to: getMonthKey(lastReminderDate) };
      return Object.keys(planDays).filter((month) => isInRange(month, monthRange));
    });
  return [...new Set(months)].map((month) => ({ member, month }));
}

function listMonthReminders(snapshot, { member, month }, { now, today }) {
  const { from, to } = getMonthRange(`${month}-01`);
  return listPlanViews(snapshot, { memberId: member.id, from: from < today ? today : from, to })
    .filter(needsReminder)
    .flatMap(({ plan }) =>
      [...new Set(plan.reminderTimes)].map((localTime) => ({ member, plan, localTime })),
    )
    .filter(({ plan, localTime }) => plan.date > today || toTimestamp(plan, localTime) > now);
}

/**
 * The nearest future reminders over all members. It reads month by month and stops at the limit.
 * @param {ReminderOptions} options
 * @returns {{ reminders: Reminder[], hasMore: boolean }} In chronological order.
 */
export function getUpcomingReminders(snapshot, { now, mutedMemberIds }) {
  const today = toLocalDate(now);
  const memberMonths = listUnmutedMembers(snapshot, mutedMemberIds)
    .flatMap((member) => listReminderMonths(snapshot, member, today))
    .sort((left, right) => compareStrings(left.month, right.month));

  let candidates = [];
  for (const group of groupBy(memberMonths, ({ month }) => month).values()) {
    if (candidates.length > PENDING_REMINDER_LIMIT) break;
    candidates = candidates.concat(
      group.flatMap((memberMonth) => listMonthReminders(snapshot, memberMonth, { now, today })),
    );
  }

  const reminders = candidates
    .sort(compareByLocalTime)
    .slice(0, PENDING_REMINDER_LIMIT)
    .map(({ member, plan, localTime }) => ({ member, plan, time: toTimestamp(plan, localTime) }));
  return { reminders, hasMore: candidates.length > PENDING_REMINDER_LIMIT };
}

/**
 * Whether an undelivered reminder is past its `time` but should still be delivered.
 * @param {{ planRef: import('../plans/planView.js').PlanRef, time: string }} reminder
 * @param {ReminderOptions} options
 */
export function isReminderDelayed(snapshot, { planRef, time }, { now, mutedMemberIds }) {
  const delayMs = Date.parse(now) - Date.parse(time);
  if (delayMs < 0 || delayMs > MAX_DELIVERY_DELAY_MS) return false;

  const members = listUnmutedMembers(snapshot, mutedMemberIds);
  if (!members.some(({ id }) => id === planRef.memberId)) return false;

  const view = findPlanView(snapshot, planRef);
  if (!view || !needsReminder(view)) return false;
  return view.plan.reminderTimes.some((localTime) => toTimestamp(view.plan, localTime) === time);
}
