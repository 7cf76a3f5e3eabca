import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mock, test } from 'node:test';
import { MAX_BACKUP_MEGABYTES, countRecords, getAllRecords } from '@plumjar/core';
import { TestFamily } from '@plumjar/core/testing/testFamily.js';
import { openFamilyStore } from '../../../store/familyStore.js';
import { createSeededStorage } from '../../../testing/seededStorage.js';
import { createPickedFile, memoryFiles } from '../testing/memoryFiles.js';
import { readBackupFile, writeBackupFile } from './backupFile.js';

const backupText = readFileSync(
  new URL('../testing/fixtures/backup-format-1.json', import.meta.url),
  'utf8',
);
const document = JSON.parse(backupText);

const readContent = (content) => readBackupFile(createPickedFile(content));
const replaceFields = (fields) => JSON.stringify({ ...document, ...fields });

function reverseKeys(key, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

async function writeBackupText(family, settings) {
  const familyStore = await openFamilyStore({
    storage: await createSeededStorage({ family, settings }),
  });
  const { chunks } = await writeBackupFile({ familyStore, files: memoryFiles, now: family.now });
  return chunks.join('');
}

const EQUIVALENT_CONTENTS = {
  'a byte-order mark': `\uFEFF${backupText}`,
  'CRLF line endings': backupText.replaceAll('\n', '\r\n'),
  'tab indentation': JSON.stringify(document, null, '\t'),
  'another key order': JSON.stringify(document, reverseKeys),
};

for (const [description, content] of Object.entries(EQUIVALENT_CONTENTS)) {
  test(`a backup with ${description} reads the same`, async () => {
    assert.deepEqual(await readContent(content), await readContent(backupText));
  });
}

const INVALID_CONTENTS = [
  ['an empty file', '', 'empty'],
  ['a truncated file', backupText.slice(0, backupText.length / 2), 'truncated'],
  ['a CSV file', 'Member,Points\nLee,5', 'notJson'],
  ['text after the backup', `${backupText}{}`, 'notJson'],
  ['a missing quote', backupText.replace('"name"', '"name'), 'notJson'],
  ['a UTF-16 file', Buffer.from(`\uFEFF${backupText}`, 'utf16le'), 'notUtf8'],
  ['a Latin-1 file', Buffer.from('{"name":"Zoë Smith"}', 'latin1'), 'notUtf8'],
  ["another app's JSON", '{"tasks":[]}', 'otherApp'],
  ['JSON null', 'null', 'otherApp'],
  ['a newer version', replaceFields({ version: 2 }), 'newerVersion'],
  ['a file without records', replaceFields({ records: undefined }), 'invalidField'],
  ['a collection that is not an array', replaceFields({ records: { plans: {} } }), 'invalidField'],
  ['an unknown collection', replaceFields({ records: { pets: [{}] } }), 'unknownCollection'],
  ['a null record', replaceFields({ records: { plans: [null] } }), 'invalidRecord'],
];

for (const [description, content, code] of INVALID_CONTENTS) {
  test(`${description} is rejected as ${code}`, async () => {
    await assert.rejects(readContent(content), { code });
  });
}

test('an invalid record is named with its field', async () => {
  const [member] = document.records.members;
  const content = replaceFields({ records: { members: [member, { ...member, name: '' }] } });
  await assert.rejects(readContent(content), {
    params: { collection: 'members', number: 2, fault: { field: 'name', code: 'required' } },
  });
});

test('a file over the size limit is rejected before it is read', async () => {
  const file = { size: MAX_BACKUP_MEGABYTES * 1e6 + 1, readBytes: mock.fn(), close() {} };
  await assert.rejects(readBackupFile(file), { code: 'tooLarge' });
  assert.equal(file.readBytes.mock.callCount(), 0);
});

test('a backup of several chunks reads back whole', async () => {
  const family = new TestFamily();
  const repeat = { kind: 'daily', startDate: '2027-01-11', endDate: '2027-12-31' };
  for (const title of ['钢琴', '阅读', '跳绳', '练字', '洗碗', '刷牙'])
    family.addPlans({ title, repeat });
  const { records } = await readContent(await writeBackupText(family));
  assert.equal(countRecords(records), countRecords(getAllRecords(family.snapshot)));
});

test('the PIN and the entitlement do not change a backup', async () => {
  const plusText = await writeBackupText(new TestFamily({ isPlus: true }), {
    parentLock: { hash: 'secret' },
  });
  assert.equal(plusText, await writeBackupText(new TestFamily()));
});
