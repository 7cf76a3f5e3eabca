import { printAsync } from 'expo-print';

// iOS rejects with this code when the user closes the dialog without printing.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** @type {import('../services/printer.js').Printer} */
export const printer = {
  async printHtml(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    try {
      await printAsync({ html, width, height, margins });
    } catch (error) {
      if (error.code !== CANCELLED_ERROR_CODE) throw error;
    }
  },
};
