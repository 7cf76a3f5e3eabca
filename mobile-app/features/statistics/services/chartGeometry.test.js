import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlot, listTickValues } from './chartGeometry.js';

test('ticks span gains and losses in round steps', () => {
  assert.deepEqual(listTickValues([30, -25]), [-40, -20, 0, 20, 40]);
});

test('the ticks of losses alone end at 0', () => {
  assert.deepEqual(listTickValues([-3, -1]), [-3, -2, -1, 0]);
});

test('zeros alone still give an axis', () => {
  assert.deepEqual(listTickValues([0, 0]), [0, 1]);
});

test("each column's position maps back to its index", () => {
  const indexes = [...Array(31).keys()];
  const ticks = [0, 10].map((value) => ({ value, label: String(value) }));
  const plot = createPlot({ width: 254, fontSize: 11, ticks, columnLabels: indexes.map(String) });
  assert.deepEqual(indexes.map(plot.getX).map(plot.getIndex), indexes);
});
