// expo-file-system runs on the in-memory native module that it ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function mockPickedDocument(text) {
  const cachedCopy = new File(Paths.cache, 'picked.json');
  cachedCopy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri }] });
  return cachedCopy;
}

async function shareChunks(name, chunks) {
  const fileExport = files.createExport({ name, mimeType: 'text/csv' });
  chunks.forEach((chunk) => fileExport.appendText(chunk));
  await fileExport.share();
  return new File(shareAsync.mock.lastCall[0]);
}

test('the share sheet gets a file with every chunk', async () => {
  const sharedFile = await shareChunks('plans.csv', ['Lee,', '5']);
  expect(await sharedFile.text()).toBe('Lee,5');
});

test('an export removes the previous one', async () => {
  const previousFile = await shareChunks('plans.csv', ['Lee']);
  await shareChunks('ledger.csv', ['Mia']);
  expect(previousFile.exists).toBe(false);
});

test('cancelling the picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(['application/json'])).toBeNull();
});

test('a picked file is read by byte range', async () => {
  mockPickedDocument('abcdef');
  const file = await files.pickFile(['application/json']);
  expect(String.fromCharCode(...(await file.readBytes(file.size - 2, 10)))).toBe('ef');
});

test('closing a picked file deletes its cached copy', async () => {
  const cachedCopy = mockPickedDocument('{}');
  (await files.pickFile(['application/json'])).close();
  expect(cachedCopy.exists).toBe(false);
});
