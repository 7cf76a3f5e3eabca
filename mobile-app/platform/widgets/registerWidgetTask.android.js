import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { readTimeline, renderTimeline } from './storedTimeline.android';

/** Android runs the task, without the app's UI, when a widget is added, resized or due to update. */
export function registerWidgetTask() {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const timeline = await readTimeline();
    if (timeline) renderWidget(renderTimeline(timeline, widgetInfo));
  });
}
