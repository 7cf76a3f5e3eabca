import { getWidgetSnapshot, toInstant } from '@plumjar/core';
import isEqual from 'fast-deep-equal';
import { i18n } from '../../../i18n';
import { formatWidgetTexts } from './widgetTexts';

/** @returns {Promise<import('../../../services/widgets').WidgetEntry[]>} */
async function createTimeline({ familyStore, settingsStore, clockStore }, palettes) {
  const { activeMemberId, entitlement } = settingsStore.getState();
  const { now } = clockStore.readClock();
  const days = await familyStore.runQuery((snapshot) =>
    getWidgetSnapshot(snapshot, { activeMemberId, entitlement, now }),
  );
  return days.map((day) => ({
    date: day.date,
    startTime: toInstant(day.date, '00:00').getTime(),
    content: { palettes, ...formatWidgetTexts(day, i18n.t) },
  }));
}

/** Returns `updateWidgets()`, which publishes the timeline if it differs from the last one. */
export function createWidgetUpdater({ widgets, stores, palettes }) {
  let publishedTimeline = null;

  return async function updateWidgets() {
    const timeline = await createTimeline(stores, palettes);
    if (isEqual(timeline, publishedTimeline)) return;
    await widgets.publishTimeline(timeline);
    publishedTimeline = timeline;
  };
}
