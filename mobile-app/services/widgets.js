// The home-screen widgets, as features see them.

/**
 * @typedef {object} WidgetRow One plan.
 * @property {'pending' | 'waiting' | 'done' | 'notDone'} status
 * @property {string} title
 * @property {string} time Empty for an untimed plan.
 * @property {string} points
 */

/**
 * @typedef {object} WidgetPalette Hex colours.
 * @property {string} background
 * @property {string} text
 * @property {string} textMuted
 * @property {string} primary
 * @property {Record<WidgetRow['status'], string>} statuses
 * @property {[string, string]} heroGradient
 * @property {string} onHero
 */

/**
 * @typedef {object} WidgetContent Translated and formatted. An absent text is empty, never null,
 *   because iOS stores the content in a property list.
 * @property {{ light: WidgetPalette, dark: WidgetPalette }} palettes By the system's appearance.
 * @property {{ title: string, summary: string, balance: string, message: string, rows: WidgetRow[] }} plans
 * @property {{ title: string, amount: string, unit: string, message: string }} balance
 */

/**
 * @typedef {object} WidgetEntry Applies until the next entry starts.
 * @property {string} date
 * @property {number} startTime Local midnight of `date`, in milliseconds since the epoch.
 * @property {WidgetContent} content
 */

/**
 * @typedef {object} Widgets
 * @property {(timeline: WidgetEntry[]) => Promise<void>} publishTimeline Replaces the last one.
 */

export {};
