// In a browser, expo-print ignores its HTML and prints the app, so the document gets a frame.
const FRAME_ID = 'print-frame';

/** @type {import('../services/printer.js').Printer} */
export const printer = {
  async printHtml(html) {
    // print() can return while its dialog is open, so a frame stays until the next job.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow.print();
  },
};
