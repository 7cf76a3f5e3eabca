/** @typedef {{ width: number, height: number, margin: number }} Page In points, 72 to the inch. */

/**
 * @typedef {object} Printer
 * @property {(html: string, page: Page) => Promise<void>} printHtml Opens the system's print dialog.
 *   `html` must state `page` in an `@page` rule too. Cancelling is not an error.
 */

export {};
