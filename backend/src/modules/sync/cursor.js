import * as v from 'valibot';

/**
 * @typedef {object} Cursor
 * @property {number} sequence The device holds every record up to this sequence number.
 * @property {string} commitId The account's latest commit when the cursor was issued. If the server
 *   still has it, it has everything that the device pushed or pulled.
 */

const CURSOR_PATTERN = /^\d{1,15}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const CURSOR_MESSAGE = 'expected null or the cursor of an earlier reply';

/** @type {Cursor} Also the head of an account that has no commit yet. */
const INITIAL_CURSOR = { sequence: 0, commitId: '00000000-0000-0000-0000-000000000000' };

export const isInitialCursor = ({ sequence, commitId }) =>
  sequence === INITIAL_CURSOR.sequence && commitId === INITIAL_CURSOR.commitId;

export const encodeCursor = ({ sequence, commitId }) => `${sequence}.${commitId}`;

function decodeCursor(text) {
  const [sequence, commitId] = text.split('.');
  return { sequence: Number(sequence), commitId };
}

export const cursorField = v.nullish(
  v.pipe(
    v.string(CURSOR_MESSAGE),
    v.regex(CURSOR_PATTERN, CURSOR_MESSAGE),
    v.transform(decodeCursor),
  ),
  encodeCursor(INITIAL_CURSOR),
);
