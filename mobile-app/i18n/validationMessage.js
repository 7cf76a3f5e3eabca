function parseIssue(message) {
  try {
    return JSON.parse(message) ?? {};
  } catch {
    // Valibot's built-in messages are plain English.
    return {};
  }
}

/**
 * Translates the message of a schema issue.
 *
 * @param {Function} t i18next's translation function.
 * @param {string} [message] JSON such as `{"code":"tooLong","max":60}`. Any other value gives the
 *   generic message.
 */
export function translateValidationMessage(t, message) {
  const { code = 'invalid', ...parameters } = parseIssue(message);
  return t([`validation.${code}`, 'validation.invalid'], parameters);
}
