import { requestWidgetUpdate } from 'react-native-android-widget';
import { WIDGET_NAMES, renderTimeline, writeTimeline } from './storedTimeline.android';

/** @returns {import('../../services/widgets.js').Widgets} */
export function createWidgets() {
  return {
    async publishTimeline(timeline) {
      await writeTimeline(timeline);
      const renderWidget = (widgetInfo) => renderTimeline(timeline, widgetInfo);
      await Promise.all(
        WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
      );
    },
  };
}
