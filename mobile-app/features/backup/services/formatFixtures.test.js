// The fixtures stand for data that users hold. Never regenerate them: add a migration instead.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as core from '@plumjar/core';
import { TestFamily } from '@plumjar/core/testing/testFamily.js';
import { openFamilyStore } from '../../../store/familyStore.js';
import { openSettingsStore } from '../../../store/settingsStore.js';
import { createMemoryStorage } from '../../../testing/memoryStorage.js';
import { createPickedFile } from '../testing/memoryFiles.js';
import { readBackupFile } from './backupFile.js';

const EXPECTED_FAMILY = {
  balances: { Lee: 27, 小美: 2 },
  statuses: ['done', 'notDone', 'pending', 'pending'],
  photoUri: /^data:image\/png;base64,iVBOR/,
  recordCount: 31,
};

const readFixture = (name) => readFileSync(new URL(`../testing/fixtures/${name}`, import.meta.url));
const openFixtureStorage = () =>
  createMemoryStorage(JSON.parse(readFixture('storage-format-1.json')));

function assertFixtureFamily(snapshot) {
  const members = core.listMembers(snapshot);
  const balances = members.map(({ id, name }) => [name, core.getBalance(snapshot, id)]);
  const planViews = core.listPlanViews(snapshot, {
    memberId: members[0].id,
    from: '2027-01-01',
    to: '2027-02-28',
  });

  assert.deepEqual(Object.fromEntries(balances), EXPECTED_FAMILY.balances);
  assert.deepEqual(
    planViews.map(({ status }) => status),
    EXPECTED_FAMILY.statuses,
  );
  assert.match(core.findImageUri(snapshot, members[1].avatarValue), EXPECTED_FAMILY.photoUri);
  assert.equal(core.countRecords(core.getAllRecords(snapshot)), EXPECTED_FAMILY.recordCount);
}

test('records stored in format 1 open whole', async () => {
  const familyStore = await openFamilyStore({ storage: openFixtureStorage() });
  await familyStore.runQuery(assertFixtureFamily);
});

test('a PIN stored in format 1 still unlocks', async () => {
  const { parentLock } = (await openSettingsStore(openFixtureStorage())).getState();
  assert.equal(core.verifyPin(parentLock, '2468', '2027-02-01T12:00:00.000Z'), 'correct');
});

test('a backup of format 1 restores whole', async () => {
  const backup = await readBackupFile(createPickedFile(readFixture('backup-format-1.json')));
  assertFixtureFamily(
    core.restoreBackup(core.EMPTY_SNAPSHOT, backup, new TestFamily().getContext()),
  );
});
