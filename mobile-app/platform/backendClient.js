import axios from 'axios';
import * as v from 'valibot';
import { BackendError } from '../services/backend.js';

const DEFAULT_TIMEOUT_MS = 60_000;

const ERROR_CODES_BY_STATUS = { 401: 'unauthorized', 413: 'tooLarge', 429: 'rateLimited' };

// A captive portal answers 200 with its own page, which must not count as an acknowledgement.
const emptyReplySchema = v.literal('');
const sessionSchema = v.object({ token: v.string(), accountId: v.string() });
const syncReplySchema = v.object({
  cursor: v.string(),
  changes: v.record(v.string(), v.custom(Array.isArray)),
  hasMore: v.boolean(),
  rejected: v.array(v.object({ id: v.nullish(v.string()), reason: v.string() })),
  reset: v.optional(v.boolean()),
});

/** Retry-After holds either a number of seconds or an HTTP date. */
function parseRetryAfter(header) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}

/** The axios error is not kept as the cause, because it holds the token and the records. */
function toBackendError({ response, message }) {
  const hasErrorStatus = response?.status >= 400;
  if (!hasErrorStatus) return new BackendError('network', { detail: message });
  const defaultCode = response.status >= 500 ? 'unavailable' : 'badRequest';
  return new BackendError(ERROR_CODES_BY_STATUS[response.status] ?? defaultCode, {
    detail: response.data?.message ?? message,
    retryAfterMs: parseRetryAfter(response.headers['retry-after']),
  });
}

/**
 * @param {{ baseUrl: string, timeoutMs?: number }} options
 * @returns {import('../services/backend.js').Backend}
 */
export function createBackendClient({ baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const client = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function sendRequest({ token, ...config }, replySchema) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data } = await client.request({ ...config, headers }).catch((error) => {
      throw toBackendError(error);
    });
    if (!v.is(replySchema, data)) {
      throw new BackendError('network', { detail: `unexpected reply body from ${config.url}` });
    }
    return data;
  }

  return {
    createSession: (credentials) =>
      sendRequest({ method: 'POST', url: '/auth/session', data: credentials }, sessionSchema),
    sync: (token, request) =>
      sendRequest({ method: 'POST', url: '/sync', data: request, token }, syncReplySchema),
    async deleteSession(token) {
      await sendRequest({ method: 'DELETE', url: '/auth/session', token }, emptyReplySchema);
    },
    async deleteAccount(token) {
      await sendRequest({ method: 'DELETE', url: '/account', token }, emptyReplySchema);
    },
  };
}
