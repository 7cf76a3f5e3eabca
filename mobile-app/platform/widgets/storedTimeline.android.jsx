// Android has no widget timeline. The app stores one, and each redraw selects the current entry.
import { toLocalDate } from '@plumjar/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BalanceWidget from './BalanceWidget.android';
import PlansWidget from './PlansWidget.android';

/** The keys are the widget names in app.json. */
const LAYOUTS = { PlansWidget, BalanceWidget };
const TIMELINE_KEY = 'timeline';

const storage = createAsyncStorage('plumjar-widgets');

export const WIDGET_NAMES = Object.keys(LAYOUTS);

export const writeTimeline = (timeline) => storage.setItem(TIMELINE_KEY, JSON.stringify(timeline));

/** Resolves to null until the app has been opened once. */
export const readTimeline = async () => JSON.parse(await storage.getItem(TIMELINE_KEY));

export function renderTimeline(timeline, { widgetName, height }) {
  const today = toLocalDate(new Date());
  const { content } = timeline.find(({ date }) => date === today) ?? timeline.at(-1);
  const Layout = LAYOUTS[widgetName];
  return {
    light: <Layout content={content} palette={content.palettes.light} height={height} />,
    dark: <Layout content={content} palette={content.palettes.dark} height={height} />,
  };
}
