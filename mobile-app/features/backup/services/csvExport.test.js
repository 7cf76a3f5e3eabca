import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestFamily } from '@plumjar/core/testing/testFamily.js';
import Papa from 'papaparse';
import { createExportLocale } from '../testing/exportLocale.js';
import { CSV_TABLES, serializeCsv } from './csvExport.js';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

function exportCsv(family, table, language = 'en') {
  const rows = table.listRows(family.snapshot, JANUARY);
  return [...serializeCsv(table, rows, createExportLocale(language))].join('');
}

function exportPlanRow(fields) {
  const family = new TestFamily();
  family.addPlan(fields);
  return Papa.parse(exportCsv(family, CSV_TABLES.plans), { header: true }).data[0];
}

test('a Chinese file starts with a byte-order mark and Chinese headings', () => {
  assert.match(exportCsv(new TestFamily(), CSV_TABLES.ledger, 'zh'), /^\uFEFF成员,日期,/);
});

test('negative points stay numbers', () => {
  const family = new TestFamily();
  family.addPoints(-3);
  assert.match(exportCsv(family, CSV_TABLES.ledger), /,Bonus,-3,-3\r\n$/);
});

test('the ledger of a period uses local dates and the true running balance', () => {
  const family = new TestFamily({ today: '2026-12-31' });
  family.addPoints(30);
  family.setTime('2027-01-31', '23:30');
  family.addPoints(5);
  family.setTime('2027-02-01');
  family.addPoints(100);
  const rows = exportCsv(family, CSV_TABLES.ledger).trim().split('\r\n').slice(1);
  assert.deepEqual(rows, ['Lee,2027-01-31,23:30,Adjusted by a parent,Bonus,5,35']);
});

test('a done plan shows its status and what it earned', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan({ tagId: family.addTag('Music').id }));
  const [, row] = exportCsv(family, CSV_TABLES.plans).split('\r\n');
  assert.equal(row, 'Lee,2027-01-11,,Piano,Music,Any time,Done,5,0,5,');
});

for (const title of ['=1+1', '+1', '-1', '@SUM(A1)']) {
  test(`the title ${title} stays text`, () => {
    assert.equal(exportPlanRow({ title }).Title, `'${title}`);
  });
}

test('a formula with a line break stays text', () => {
  assert.equal(exportPlanRow({ notes: '=1+\n1' }).Notes, "'=1+\n1");
});

test('commas and quotes stay in their cell', () => {
  assert.equal(exportPlanRow({ title: 'Read "Heidi", 第一章' }).Title, 'Read "Heidi", 第一章');
});
