import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseColorCode } from './colorCode.js';

for (const text of ['#00aa88', '00AA88', ' #0a8 ', '＃００ａａ８８', '#00AA8880']) {
  test(`"${text}" is read as #00AA88`, () => {
    assert.equal(parseColorCode(text), '#00AA88');
  });
}

for (const text of ['', '#12', '#12345', 'teal']) {
  test(`"${text}" is not a colour code`, () => {
    assert.equal(parseColorCode(text), null);
  });
}
