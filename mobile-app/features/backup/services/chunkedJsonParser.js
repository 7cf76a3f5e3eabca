// Parses a backup that arrives in chunks. Each record goes to JSON.parse as soon as it is complete,
// which is several times faster than a streaming parser and never needs the file as one string.

/** The document, `records` and a collection's array enclose each record. */
const RECORD_DEPTH = 4;

/** An open string is scanned again with each chunk. No valid record comes near this length. */
const MAX_STRING_LENGTH = 16_000_000;

/** Text without brackets, and complete strings with any content. */
const NON_BRACKET_PATTERN = /(?:[^"{}[\]]+|"[^"\\\n]*(?:\\.[^"\\\n]*)*")*/y;

/** The index of the next bracket outside a string, of an open string, or of the text's end. */
function findBoundary(text, fromIndex) {
  NON_BRACKET_PATTERN.lastIndex = fromIndex;
  NON_BRACKET_PATTERN.test(text);
  return NON_BRACKET_PATTERN.lastIndex;
}

function replacePlaceholders(value, records, depth = 1) {
  if (value === null || typeof value !== 'object') return value;
  if (depth === RECORD_DEPTH) return records[value[0]];
  for (const key of Object.keys(value)) {
    value[key] = replacePlaceholders(value[key], records, depth + 1);
  }
  return value;
}

/** `appendText` and `buildDocument` throw a SyntaxError for invalid JSON. */
export function createChunkedJsonParser() {
  const records = [];
  /** The text around the records, with the placeholder `[index]` for each of them. */
  const outlineParts = [];
  /** The scanned text since a record last started or ended. */
  let pendingText = '';
  /** A string that the last chunk did not close. */
  let openString = '';
  let depth = 0;

  function startRecord(precedingText) {
    // A long slice, such as indentation, would keep its whole chunk in memory.
    outlineParts.push(`${(pendingText + precedingText).trim()}[${records.length}]`);
    pendingText = '';
  }

  function endRecord(remainingText) {
    records.push(JSON.parse(pendingText + remainingText));
    pendingText = '';
  }

  function appendText(chunk) {
    const text = openString + chunk;
    let startIndex = 0;
    let index = findBoundary(text, 0);
    while (index < text.length && text[index] !== '"') {
      if ('{['.includes(text[index])) {
        depth += 1;
        if (depth === RECORD_DEPTH) {
          startRecord(text.slice(startIndex, index));
          startIndex = index;
        }
      } else {
        if (depth === RECORD_DEPTH) {
          endRecord(text.slice(startIndex, index + 1));
          startIndex = index + 1;
        }
        depth -= 1;
      }
      index = findBoundary(text, index + 1);
    }
    pendingText += text.slice(startIndex, index);
    openString = text.slice(index);
    if (openString.includes('\n') || openString.length > MAX_STRING_LENGTH) {
      throw new SyntaxError('Unterminated string in JSON');
    }
  }

  /** What JSON.parse would return for all of the text. */
  function buildDocument() {
    const outline = JSON.parse(outlineParts.join('') + pendingText + openString);
    return replacePlaceholders(outline, records);
  }

  return { appendText, buildDocument, hasOpenBrackets: () => depth > 0 };
}
