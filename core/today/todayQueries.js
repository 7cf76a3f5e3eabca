import { addDays } from '../dates/localDate.js';
import { listMembers } from '../members/memberQueries.js';
import { getDayView } from '../plans/planQueries.js';
import { getDisplayStatus } from '../plans/planToggle.js';
import { getBalance } from '../points/ledgerQueries.js';
import { listMemberSummaries } from '../snapshot/readSnapshot.js';
import { getStreak } from '../streaks/streaks.js';

/** Each member's day view, in the family's order, with balance, streak and yesterday's plans. */
export function listMemberDays(snapshot, { today }) {
  const yesterday = addDays(today, -1);
  return listMembers(snapshot).map((member) => {
    const memberId = member.id;
    return {
      ...getDayView(snapshot, { memberId, date: today }),
      member,
      balance: getBalance(snapshot, memberId),
      streakLength: getStreak(snapshot, { memberId, today }).currentLength,
      yesterdayPlanViews: getDayView(snapshot, { memberId, date: yesterday }).planViews,
    };
  });
}

export const isPlanOutstanding = ({ status, isExcused }) => status !== 'done' && !isExcused;

/** Whether a past day's plan was neither ticked, marked nor excused. */
export const isPlanOverdue = (planView) => getDisplayStatus(planView) === 'pending';

/** Reads only shard summaries. */
export function hasWaitingPlans(snapshot) {
  return listMembers(snapshot).some(({ id }) =>
    listMemberSummaries(snapshot, id).some(({ waitingCount }) => waitingCount > 0),
  );
}
