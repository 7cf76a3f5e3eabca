import { isUtf8 } from 'node:buffer';
import * as v from 'valibot';
import { HttpError } from './HttpError.js';

const MAX_BODY_DEPTH = 32;

function parseJson(buffer) {
  if (!buffer) throw new HttpError(400, 'invalidJson', 'body: is missing');
  if (!isUtf8(buffer)) throw new HttpError(400, 'invalidJson', 'body: invalid UTF-8');
  try {
    return JSON.parse(buffer.toString());
  } catch (error) {
    throw new HttpError(400, 'invalidJson', `body: invalid JSON (${error.message})`);
  }
}

function exceedsDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/**
 * @param {Buffer | undefined} buffer A request's raw body.
 * @param {import('valibot').GenericSchema} schema
 * @throws {HttpError} 400, naming the field at fault.
 */
export function parseJsonBody(buffer, schema) {
  const body = parseJson(buffer);
  if (exceedsDepth(body, MAX_BODY_DEPTH)) {
    throw new HttpError(400, 'invalidRequest', `body: nested deeper than ${MAX_BODY_DEPTH} levels`);
  }
  const result = v.safeParse(schema, body, {
    abortEarly: true,
    message: ({ input, expected }) => (input === undefined ? 'is missing' : `expected ${expected}`),
  });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new HttpError(400, 'invalidRequest', `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
}
