import { printAsync } from 'expo-print';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const PAGE = { width: 595, height: 842, margin: 32 };

test('the page size and margins reach the system', async () => {
  await printer.printHtml('<p>Lee</p>', PAGE);
  expect(printAsync).toHaveBeenCalledWith({
    html: '<p>Lee</p>',
    width: 595,
    height: 842,
    margins: { top: 32, right: 32, bottom: 32, left: 32 },
  });
});

test('closing the dialog without printing is not an error', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printHtml('<p>Lee</p>', PAGE)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValueOnce(new Error('Printer is offline'));
  await expect(printer.printHtml('<p>Lee</p>', PAGE)).rejects.toThrow('Printer is offline');
});
