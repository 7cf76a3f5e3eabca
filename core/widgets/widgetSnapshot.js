// What the home-screen widgets show, several days ahead, so that they advance without the app.
import { addDays, listDates, toInstant, toLocalDate } from '../dates/localDate.js';
import { findActiveMember } from '../members/memberQueries.js';
import { getDayView } from '../plans/planQueries.js';
import { getBalance } from '../points/ledgerQueries.js';
import { isFeatureAvailable, isPlusActive } from '../tiers/tiers.js';

const WIDGET_DAY_COUNT = 7;

/**
 * @typedef {object} WidgetDay In the first three states it has only `date` and `state`.
 * @property {string} date
 * @property {'notPlus' | 'noMember' | 'outdated' | 'empty' | 'allDone' | 'plans'} state
 * @property {object} [member]
 * @property {number} [balance]
 * @property {import('../plans/planTally.js').PlanTally} [tally]
 * @property {import('../plans/planView.js').PlanView[]} [planViews] Open plans first; none excused.
 */

const isOpen = ({ status, isWaiting }) => status === 'pending' && !isWaiting;

function getDayState({ doneCount, totalCount }) {
  if (totalCount === 0) return 'empty';
  return doneCount === totalCount ? 'allDone' : 'plans';
}

/** @returns {WidgetDay} The active member's day, whatever the tier. */
export function getWidgetDay(snapshot, { activeMemberId, date }) {
  const member = findActiveMember(snapshot, activeMemberId);
  if (!member) return { date, state: 'noMember' };

  const { planViews, tally } = getDayView(snapshot, { memberId: member.id, date });
  const countedViews = planViews.filter(({ isExcused }) => !isExcused);
  return {
    date,
    state: getDayState(tally),
    member,
    balance: getBalance(snapshot, member.id),
    tally,
    planViews: [...countedViews.filter(isOpen), ...countedViews.filter((view) => !isOpen(view))],
  };
}

/** @returns {WidgetDay[]} WIDGET_DAY_COUNT days from today, then one that applies indefinitely. */
export function getWidgetSnapshot(snapshot, { activeMemberId, entitlement, now }) {
  const today = toLocalDate(now);
  const lastDate = addDays(today, WIDGET_DAY_COUNT);

  return listDates({ from: today, to: lastDate }).map((date) => {
    const startTime = date === today ? now : toInstant(date, '00:00').toISOString();
    const isPlus = isPlusActive(entitlement, startTime);
    if (!isFeatureAvailable(isPlus, 'widgets')) return { date, state: 'notPlus' };
    if (date === lastDate) return { date, state: 'outdated' };
    return getWidgetDay(snapshot, { activeMemberId, date });
  });
}
