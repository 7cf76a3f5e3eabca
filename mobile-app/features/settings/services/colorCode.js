import { colorField } from '@plumjar/core';
import { colord } from 'colord';
import * as v from 'valibot';

const colorCodeField = v.pipe(
  v.string(),
  v.transform((text) => text.normalize('NFKC').trim().replace(/^#?/, '#')),
  colorField,
  // The theme's contrast holds only for an opaque colour.
  v.transform((code) => colord(code).alpha(1).toHex().toUpperCase()),
);

export const customColorDraftSchema = v.object({ code: colorCodeField });

/** Returns `text` as #RRGGBB, or null. It accepts full-width characters and a missing "#". */
export function parseColorCode(text) {
  const { success, output } = v.safeParse(colorCodeField, text);
  return success ? output : null;
}
