import { createWidget } from 'expo-widgets';
import BalanceWidget from './BalanceWidget.ios';
import PlansWidget from './PlansWidget.ios';

/** The keys are the widget names in app.json. */
const LAYOUTS = { PlansWidget, BalanceWidget };

/** @returns {import('../../services/widgets.js').Widgets} */
export function createWidgets() {
  return {
    async publishTimeline(timeline) {
      const entries = timeline.map(({ startTime, content }) => ({
        date: new Date(startTime),
        props: content,
      }));
      for (const [name, layout] of Object.entries(LAYOUTS)) {
        createWidget(name, layout).updateTimeline(entries);
      }
    },
  };
}
