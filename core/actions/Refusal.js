import * as v from 'valibot';
import { findLiveRecord } from '../snapshot/readSnapshot.js';

/** A rule forbids the action. The app shows the translation of `code`, filled with `params`. */
export class Refusal extends Error {
  constructor(code, params = {}) {
    super(`Action refused: ${code} ${JSON.stringify(params)}`);
    this.code = code;
    this.params = params;
  }
}

/** Turns a form's raw values into clean ones. */
export function parseDraft(schema, draft) {
  const result = v.safeParse(schema, draft);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Refusal('invalidInput', { field: v.getDotPath(issue), issue: issue.message });
}

export function requireRecord(snapshot, collection, ref) {
  const record = findLiveRecord(snapshot, collection, ref);
  if (!record) throw new Refusal('notFound');
  return record;
}
