// When a series runs out, and how it continues.
import { requireRecord } from '../actions/Refusal.js';
import { MAX_DATE, addDays, countDaysBetween } from '../dates/localDate.js';
import { LIMITS } from '../records/fields.js';
import { concatRecordSets } from '../records/recordSet.js';
import { reviseRecord } from '../records/revisions.js';
import { repeatDates, startRuleOn } from '../repeats/repeatDates.js';
import { DEFAULT_REPEAT_DAY_COUNT } from '../repeats/repeatDraft.js';
import { listDuplicatePlans, suppressDuplicatePlans } from './duplicatePlans.js';
import { pickPlanContent } from './planDraft.js';
import { listPlanViews } from './planQueries.js';
import { reviseSeries } from './seriesChanges.js';
import { findAttachedSeries } from './seriesQueries.js';

/** An extension is offered for this many days before a series' last plan, and after it. */
const OFFER_DAY_COUNT = 7;

const findNextDate = (rule, fromDate) => repeatDates(startRuleOn(rule, fromDate), 1)[0];

const getLatestDate = (...dates) => dates.filter(Boolean).sort().at(-1);

/** The rule that continues a series for its own length again, between four weeks and a year. */
function getExtensionRule({ rule }, today) {
  const seriesDayCount = countDaysBetween(rule.startDate, rule.endDate) + 1;
  const dayCount = Math.min(
    LIMITS.occurrenceCount,
    Math.max(DEFAULT_REPEAT_DAY_COUNT, seriesDayCount),
  );
  const startDate = getLatestDate(addDays(rule.endDate, 1), today);
  const openRule = { ...startRuleOn(rule, startDate), endDate: MAX_DATE };
  // A sparse rule runs on to a match past the offer period, so that extending ends the offer.
  const nextDate = findNextDate(
    openRule,
    getLatestDate(startDate, addDays(today, OFFER_DAY_COUNT)),
  );
  const endDate = getLatestDate(addDays(startDate, dayCount - 1), nextDate);
  return { ...openRule, endDate: endDate > MAX_DATE ? MAX_DATE : endDate };
}

/**
 * True from the week of a series' last plan on, unless a parent ended it on purpose or other plans
 * already continue it.
 */
export function canExtendSeries(snapshot, series, today) {
  if (series.truncated || findNextDate(series.rule, addDays(today, OFFER_DAY_COUNT))) return false;
  const [date] = repeatDates(getExtensionRule(series, today), 1);
  return date !== undefined && listDuplicatePlans(snapshot, [{ ...series, date }]).length === 0;
}

/** @returns {{ series: object, lastDate: string }[]} Those whose last plan is within a week. */
export function listEndingSeries(snapshot, { memberId, today }) {
  const range = {
    from: addDays(today, -OFFER_DAY_COUNT),
    to: addDays(today, 2 * OFFER_DAY_COUNT - 1),
  };
  const plans = listPlanViews(snapshot, { memberId, ...range }).map(({ plan }) => plan);
  const attachedPlans = plans.filter(({ seriesId, detached }) => seriesId && !detached);
  const lastPlansBySeries = new Map(attachedPlans.map((plan) => [plan.seriesId, plan]));
  // A series with a plan in the week after cannot be ending, so its record need not be loaded.
  const nextWeekDate = addDays(today, OFFER_DAY_COUNT);
  return [...lastPlansBySeries.values()]
    .filter(({ date }) => date < nextWeekDate)
    .map((plan) => ({ series: findAttachedSeries(snapshot, plan), lastDate: plan.date }))
    .filter(({ series }) => series !== null && canExtendSeries(snapshot, series, today));
}

/** Omits a series that has been extended meanwhile, so a second press changes nothing. */
function listExtendableSeries(snapshot, seriesIds, today) {
  return seriesIds
    .map((id) => requireRecord(snapshot, 'series', { id }))
    .filter((series) => canExtendSeries(snapshot, series, today));
}

export function extendSeries(snapshot, { seriesIds }, context) {
  return concatRecordSets(
    listExtendableSeries(snapshot, seriesIds, context.today).map((series) => {
      const rule = getExtensionRule(series, context.today);
      const revision = { series, rule, content: pickPlanContent(series), fromDate: rule.startDate };
      const changes = reviseSeries(snapshot, revision, context);
      return { ...changes, plans: suppressDuplicatePlans(snapshot, changes.plans) };
    }),
  );
}

/** Stops the offer to extend. The remaining plans stay. */
export function declineExtension(snapshot, { seriesIds }, context) {
  return {
    series: listExtendableSeries(snapshot, seriesIds, context.today).map((series) =>
      reviseRecord(series, { truncated: true }, context),
    ),
  };
}
