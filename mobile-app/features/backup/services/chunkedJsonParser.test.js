import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createChunkedJsonParser } from './chunkedJsonParser.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const syntaxText = fc.string({ unit: fc.constantFrom(...'"\\{}[],:\n 琴') });
const values = fc.array(fc.oneof(fc.jsonValue(), fc.dictionary(syntaxText, syntaxText)));
const jsonText = fc
  .tuple(fc.dictionary(syntaxText, values, { maxKeys: 3 }), fc.nat(4))
  .map(([records, indentWidth]) => JSON.stringify({ records }, null, indentWidth));
const chunkLength = fc.integer({ min: 1, max: 50 });

function parseInChunks(text, length) {
  const parser = createChunkedJsonParser();
  for (let offset = 0; offset < text.length; offset += length) {
    parser.appendText(text.slice(offset, offset + length));
  }
  return parser.buildDocument();
}

function getOutcome(parseText) {
  try {
    return { value: parseText() };
  } catch (error) {
    return { errorName: error.name };
  }
}

test('valid JSON in chunks of any length gives what JSON.parse gives', () => {
  const property = fc.property(jsonText, chunkLength, (text, length) => {
    assert.deepEqual(parseInChunks(text, length), JSON.parse(text));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('JSON that lacks one character fails exactly when JSON.parse fails', () => {
  const property = fc.property(jsonText, chunkLength, fc.nat(), (text, length, offset) => {
    const index = offset % text.length;
    const damagedText = text.slice(0, index) + text.slice(index + 1);
    assert.deepEqual(
      getOutcome(() => parseInChunks(damagedText, length)),
      getOutcome(() => JSON.parse(damagedText)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
