/** Only Android redraws its widgets through the app's JavaScript. */
export function registerWidgetTask() {}
