// Keeps a series and its occurrences in step. Occurrences are edited in place under derived ids,
// so two devices that change one series cannot double a day.
import { addDays, getMonthKey } from '../dates/localDate.js';
import { LIMITS } from '../records/fields.js';
import { deriveId, getOccurrenceId } from '../records/ids.js';
import { createRecord, reviseIfChanged, reviseRecord } from '../records/revisions.js';
import { repeatDates } from '../repeats/repeatDates.js';
import { findRecord } from '../snapshot/readSnapshot.js';
import { getOccurrenceDate, listOccurrences } from './seriesQueries.js';

const DROPPED = { deleted: true, droppedByRule: true };
const SCHEDULED = { deleted: false, droppedByRule: false };

/** A series leaves alone what was moved or deleted by hand. */
const followsRule = (plan) => !plan.detached && (!plan.deleted || plan.droppedByRule);

function getOccurrenceRef({ id, memberId }, date) {
  return { id: getOccurrenceId(id, date), memberId, homeMonth: getMonthKey(date) };
}

function createOccurrences(series, content, dates, context) {
  return dates.map((date) => {
    const ref = getOccurrenceRef(series, date);
    return createRecord({ ...ref, seriesId: series.id, date, ...content }, context);
  });
}

/** Pins the anchor, and ends a capped rule on its last generated date. */
function toStoredRule(rule, dates) {
  const endDate = dates.length === LIMITS.occurrenceCount ? dates.at(-1) : rule.endDate;
  return { ...rule, anchorDate: rule.anchorDate ?? rule.startDate, endDate };
}

export function createSeries({ memberId, rule, content }, context) {
  const dates = repeatDates(rule);
  const series = createRecord({ memberId, rule: toStoredRule(rule, dates), ...content }, context);
  return { series: [series], plans: createOccurrences(series, content, dates, context) };
}

/**
 * Makes the occurrences from `fromDate` on match `rule`. `content` reaches the pending ones and
 * `editedPlanId`. Before `fromDate`, the rule can only add days.
 */
export function reviseSeries(snapshot, { series, rule, content, fromDate, editedPlanId }, context) {
  const dates = repeatDates(rule);
  const scheduledDates = new Set(dates);
  const [firstDate] = [fromDate, rule.startDate].sort();
  const occurrences = listOccurrences(snapshot, series, firstDate);

  const revisedPlans = occurrences
    .filter(({ plan }) => followsRule(plan) && (plan.date >= fromDate || plan.deleted))
    .flatMap(({ plan, status }) => {
      const isScheduled = scheduledDates.has(plan.date);
      const takesContent = plan.id === editedPlanId || (isScheduled && status === 'pending');
      const fields = { ...(isScheduled ? SCHEDULED : DROPPED), ...(takesContent ? content : {}) };
      return reviseIfChanged(plan, fields, context);
    });
  const existingDates = new Set(occurrences.map(({ plan }) => getOccurrenceDate(plan)));
  // An occurrence that has since started a series of its own still holds its date's id.
  const newDates = dates.filter(
    (date) =>
      !existingDates.has(date) && !findRecord(snapshot, 'plans', getOccurrenceRef(series, date)),
  );

  const [startDate] = [series.rule.startDate, rule.startDate].sort();
  const storedRule = { ...series.rule, ...toStoredRule(rule, dates), startDate };
  return {
    series: reviseIfChanged(series, { ...content, rule: storedRule, truncated: false }, context),
    plans: [...revisedPlans, ...createOccurrences(series, content, newDates, context)],
  };
}

/**
 * Like reviseSeries, but adds and drops no day. A series stores only its latest rule, which may not
 * describe the days from before a change of pattern or a late extension.
 */
export function reviseSeriesContent(
  snapshot,
  { series, content, fromDate, editedPlanId },
  context,
) {
  const takesContent = ({ plan, status }) =>
    plan.id === editedPlanId || (!plan.detached && !plan.deleted && status === 'pending');
  return {
    series: reviseIfChanged(series, content, context),
    plans: listOccurrences(snapshot, series, fromDate)
      .filter(takesContent)
      .flatMap(({ plan }) => reviseIfChanged(plan, content, context)),
  };
}

/** Ends the rule before `plan` and drops the later occurrences. `plan` itself is not changed. */
export function truncateSeries(snapshot, series, plan, context) {
  const endDate = [series.rule.startDate, addDays(plan.date, -1)].sort().at(-1);
  return {
    series: reviseIfChanged(
      series,
      { rule: { ...series.rule, endDate }, truncated: true },
      context,
    ),
    plans: listOccurrences(snapshot, series, addDays(plan.date, 1))
      .filter((occurrence) => followsRule(occurrence.plan))
      .flatMap((occurrence) => reviseIfChanged(occurrence.plan, DROPPED, context)),
  };
}

/**
 * Turns a single plan into a series. The plan keeps its id, and so its tick: it becomes the
 * occurrence of its own date, or counts as dropped if the rule omits that date.
 */
export function convertToSeries({ plan, rule, content }, context) {
  const dates = repeatDates(rule);
  // Two devices that convert the same revision arrive at one series.
  const seriesId = deriveId(`series:${plan.updatedAt}`, plan.id);
  const seriesFields = {
    id: seriesId,
    memberId: plan.memberId,
    originHomeMonth: plan.homeMonth,
    rule: toStoredRule(rule, dates),
    ...content,
  };
  const series = createRecord(seriesFields, context);
  const planFields = {
    ...content,
    ...(dates.includes(plan.date) ? SCHEDULED : DROPPED),
    seriesId,
    occurrenceDate: null,
    detached: false,
  };
  const otherDates = dates.filter((date) => date !== plan.date);
  return {
    series: [series],
    plans: [
      reviseRecord(plan, planFields, context),
      ...createOccurrences(series, content, otherDates, context),
    ],
  };
}
