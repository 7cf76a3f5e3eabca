// Plans count on the day that they are dated; points count on the day of their ledger entry.
import { getPeriodRange, listMonthStarts } from '../calendar/periods.js';
import { groupPlansByQuadrant, groupPlansByTag } from '../calendar/planGroups.js';
import { getMonthKey, listDates, toLocalDate } from '../dates/localDate.js';
import { listPlanViews } from '../plans/planQueries.js';
import { tallyPlans } from '../plans/planTally.js';
import { isUnplanned } from '../plans/planView.js';
import { listLedgerEntries } from '../points/ledgerQueries.js';
import { listTagNodes } from '../tags/tagTree.js';
import { groupBy, sumBy } from '../utils/collections.js';

/** @typedef {import('../plans/planTally.js').PlanTally} PlanTally */

/**
 * @typedef {object} Statistics
 * @property {PlanTally} tally
 * @property {number} unplannedCount
 * @property {number} pointChange The sum of every ledger entry made in the period.
 * @property {{ date: string, tally: PlanTally, pointChange: number }[]} intervals One for each day,
 *   or for each month of a year. `date` is the interval's first.
 * @property {{ tag: object | null, depth: number, tally: PlanTally }[]} tagTallies In tree order,
 *   then the untagged plans. A tag's tally includes its descendants' plans.
 * @property {{ quadrant: string, tally: PlanTally }[]} quadrantTallies
 */

const sumDeltas = (entries) => sumBy(entries, ({ delta }) => delta);

const hasCountedPlans = ({ tally }) => tally.totalCount > 0;

function listIntervals(period, planViews, entries) {
  const isMonthly = period.unit === 'year';
  const dates = isMonthly ? listMonthStarts(period.date) : listDates(getPeriodRange(period));
  const getIntervalKey = (date) => (isMonthly ? getMonthKey(date) : date);
  const viewsByKey = groupBy(planViews, ({ plan }) => getIntervalKey(plan.date));
  const entriesByKey = groupBy(entries, ({ at }) => getIntervalKey(toLocalDate(at)));
  return dates.map((date) => ({
    date,
    tally: tallyPlans(viewsByKey.get(getIntervalKey(date)) ?? []),
    pointChange: sumDeltas(entriesByKey.get(getIntervalKey(date)) ?? []),
  }));
}

function listTagTallies(planViews, tagNodes) {
  const groups = groupPlansByTag(planViews, tagNodes);
  const tallyGroups = (isIncluded) =>
    tallyPlans(groups.filter(isIncluded).flatMap((group) => group.planViews));
  const tagTallies = tagNodes.map(({ tag, ancestorIds }) => ({
    tag,
    depth: ancestorIds.length,
    tally: tallyGroups(({ tagPath }) => tagPath.includes(tag)),
  }));
  const untaggedTally = tallyGroups(({ tagPath }) => tagPath.length === 0);
  return [...tagTallies, { tag: null, depth: 0, tally: untaggedTally }].filter(hasCountedPlans);
}

function listQuadrantTallies(planViews) {
  return groupPlansByQuadrant(planViews)
    .map((group) => ({ quadrant: group.quadrant, tally: tallyPlans(group.planViews) }))
    .filter(hasCountedPlans);
}

/**
 * @param {{ memberId: string, period: import('../calendar/periods.js').Period }} params
 * @returns {Statistics}
 */
export function getStatistics(snapshot, { memberId, period }) {
  const filter = { memberId, ...getPeriodRange(period) };
  const planViews = listPlanViews(snapshot, filter);
  const entries = listLedgerEntries(snapshot, filter);
  return {
    tally: tallyPlans(planViews),
    unplannedCount: planViews.filter(isUnplanned).length,
    pointChange: sumDeltas(entries),
    intervals: listIntervals(period, planViews, entries),
    tagTallies: listTagTallies(planViews, listTagNodes(snapshot)),
    quadrantTallies: listQuadrantTallies(planViews),
  };
}

/** The percent that the completion line plots. An untouched future interval has none yet. */
export function getPlottedPercent({ date, tally }, today) {
  const isUpcoming = date > today && tally.pendingCount === tally.totalCount;
  return isUpcoming ? null : tally.percent;
}
