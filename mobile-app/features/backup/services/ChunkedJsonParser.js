// Parses a backup that arrives in chunks. Each record goes to JSON.parse as soon as it is complete,
// which is several times faster than a streaming parser and never needs the file as one string.

/** The document, `records` and a collection's array enclose each record. */
const RECORD_DEPTH = 4;

const [QUOTE, BACKSLASH, LINE_FEED, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
  Array.from('"\\\n{}[]', (character) => character.charCodeAt(0));

export class ChunkedJsonParser {
  #depth = 0;
  #isInString = false;
  #isEscaped = false;
  /** The text since a record last started or ended. */
  #pendingText = '';
  /** The text around the records, with the placeholder `[index]` for each of them. */
  #outlineParts = [];
  #records = [];

  /** Whether the text so far ends inside an object or array. */
  get isIncomplete() {
    return this.#depth > 0;
  }

  /** @throws {SyntaxError} */
  appendText(text) {
    let startIndex = 0;
    for (let index = 0; index < text.length; index += 1) {
      const code = text.charCodeAt(index);
      if (this.#isInString) {
        if (this.#isEscaped) this.#isEscaped = false;
        else if (code === BACKSLASH) this.#isEscaped = true;
        else if (code === QUOTE) this.#isInString = false;
        else if (code === LINE_FEED) throw new SyntaxError('Unterminated string in JSON');
      } else if (code === QUOTE) {
        this.#isInString = true;
      } else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
        this.#depth += 1;
        if (this.#depth === RECORD_DEPTH) {
          this.#startRecord(text.slice(startIndex, index));
          startIndex = index;
        }
      } else if (code === CLOSE_BRACE || code === CLOSE_BRACKET) {
        if (this.#depth === RECORD_DEPTH) {
          this.#endRecord(text.slice(startIndex, index + 1));
          startIndex = index + 1;
        }
        this.#depth -= 1;
      }
    }
    this.#pendingText += text.slice(startIndex);
  }

  /**
   * @returns {unknown} What JSON.parse would return for all of the text.
   * @throws {SyntaxError}
   */
  buildDocument() {
    return this.#replacePlaceholders(
      JSON.parse(this.#outlineParts.join('') + this.#pendingText),
      1,
    );
  }

  #startRecord(precedingText) {
    // A long slice, such as indentation, would keep its whole chunk in memory.
    const separator = (this.#pendingText + precedingText).trim();
    this.#outlineParts.push(`${separator}[${this.#records.length}]`);
    this.#pendingText = '';
  }

  #endRecord(remainingText) {
    this.#records.push(JSON.parse(this.#pendingText + remainingText));
    this.#pendingText = '';
  }

  #replacePlaceholders(value, depth) {
    if (value === null || typeof value !== 'object') return value;
    if (depth === RECORD_DEPTH) return this.#records[value[0]];
    for (const key of Object.keys(value)) {
      value[key] = this.#replacePlaceholders(value[key], depth + 1);
    }
    return value;
  }
}
