import { Refusal } from '../actions/Refusal.js';
import { addDays, getMonthKey, isInRange } from '../dates/localDate.js';
import { findExcuse } from '../excuses/excuses.js';
import { findMember, listMembers } from '../members/memberQueries.js';
import { compareByCreation, compareStrings } from '../records/ordering.js';
import { getShard, listMemberShards } from '../snapshot/readSnapshot.js';
import { getCollection, getMonthShardKey } from '../snapshot/shard.js';
import { groupBy, memoizeByIdentity } from '../utils/collections.js';
import { tallyPlans } from './planTally.js';
import { listShardPlanViews } from './planView.js';

const RECENT_DAY_COUNT = 14;
const RECENT_PLAN_COUNT = 6;
const UNTIMED_SORT_KEY = '24:00';

// A tick changes neither the plans nor other months' summaries, so both results outlive it.
const listPlanMonths = memoizeByIdentity(({ planDays }) => Object.keys(planDays));
const groupPlansByDate = memoizeByIdentity((plansById) => [
  ...groupBy(plansById.values(), ({ date }) => date).values(),
]);

function listPlansInRange(shard, range) {
  const dayGroups = groupPlansByDate(getCollection(shard, 'plans'));
  return dayGroups.filter((plans) => isInRange(plans[0].date, range)).flat();
}

function compareBySchedule({ plan: left }, { plan: right }) {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.time ?? UNTIMED_SORT_KEY, right.time ?? UNTIMED_SORT_KEY) ||
    compareStrings(left.quadrant, right.quadrant) ||
    compareByCreation(left, right)
  );
}

function markExcused(snapshot, view) {
  const isOnExcusedDay = view.status === 'pending' && findExcuse(snapshot, view.plan) !== null;
  // The spread goes last: on V8, a key added after a spread makes reads of the result much slower.
  return { isExcused: view.isSkipped || isOnExcusedDay, ...view };
}

/** @returns {import('./planView.js').PlanView[]} By date and time; untimed plans end each day. */
export function listPlanViews(snapshot, { memberId, from, to }) {
  const monthRange = { from: getMonthKey(from), to: getMonthKey(to) };
  const hasPlansInRange = (summary) =>
    listPlanMonths(summary).some((month) => isInRange(month, monthRange));

  return listMemberShards(snapshot, memberId, hasPlansInRange)
    .flatMap((shard) => listShardPlanViews(shard, listPlansInRange(shard, { from, to })))
    .map((view) => markExcused(snapshot, view))
    .sort(compareBySchedule);
}

/** @returns {{ date: string, planViews: object[], tally: object, excuse: object | null }} */
export function getDayView(snapshot, { memberId, date }) {
  const planViews = listPlanViews(snapshot, { memberId, from: date, to: date });
  const excuse = findExcuse(snapshot, { memberId, date });
  return { date, planViews, tally: tallyPlans(planViews), excuse };
}

/** @returns {import('./planView.js').PlanView | null} */
export function findPlanView(snapshot, planRef) {
  if (!findMember(snapshot, planRef.memberId)) return null;
  const shard = getShard(snapshot, getMonthShardKey(planRef));
  const plan = getCollection(shard, 'plans').get(planRef.id);
  const [view] = plan ? listShardPlanViews(shard, [plan]) : [];
  return view ? markExcused(snapshot, view) : null;
}

export function requirePlanView(snapshot, planRef) {
  const view = findPlanView(snapshot, planRef);
  if (!view) throw new Refusal('notFound');
  return view;
}

/** Every member's plans that wait for a parent's approval, whatever their date. */
export function listWaitingPlanViews(snapshot) {
  return listMembers(snapshot)
    .flatMap(({ id }) => listMemberShards(snapshot, id, ({ waitingCount }) => waitingCount > 0))
    .flatMap((shard) => listShardPlanViews(shard))
    .filter(({ isWaiting }) => isWaiting)
    .map((view) => markExcused(snapshot, view))
    .sort(compareBySchedule);
}

/** The most recently created plans around today, one for each title. */
export function listRecentPlans(snapshot, { memberId, today }) {
  const range = { from: addDays(today, -RECENT_DAY_COUNT), to: addDays(today, RECENT_DAY_COUNT) };
  const plans = listPlanViews(snapshot, { memberId, ...range })
    .map(({ plan }) => plan)
    .sort((left, right) => compareByCreation(right, left));
  const plansByTitle = groupBy(plans, ({ title }) => title);
  return Array.from(plansByTitle.values(), ([latestPlan]) => latestPlan).slice(
    0,
    RECENT_PLAN_COUNT,
  );
}
