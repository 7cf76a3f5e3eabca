import { listPlanViews } from '../plans/planQueries.js';
import { findTag } from '../tags/tagTree.js';
import { groupBy } from '../utils/collections.js';

const MAX_DOT_COUNT = 3;

/** One dot for each plan, up to MAX_DOT_COUNT. Distinct colours go before repeated ones. */
function selectDotColors(colors) {
  const repeatedColors = colors.filter((color, index) => colors.indexOf(color) < index);
  return [...new Set(colors), ...repeatedColors].slice(0, MAX_DOT_COUNT);
}

/**
 * What calendar cells show of plans. It holds no status, so a tick leaves the result equal.
 * @returns {Record<string, { planCount: number, dotColors: (string | null)[] }>} By date, for the
 *   dates that have plans. The colour of an untagged plan is null.
 */
export function getPlanMarkers(snapshot, { memberId, from, to }) {
  const plans = listPlanViews(snapshot, { memberId, from, to }).map(({ plan }) => plan);
  const markers = {};
  for (const [date, dayPlans] of groupBy(plans, (plan) => plan.date)) {
    const colors = dayPlans.map(({ tagId }) => findTag(snapshot, tagId)?.color ?? null);
    markers[date] = { planCount: dayPlans.length, dotColors: selectDotColors(colors) };
  }
  return markers;
}
