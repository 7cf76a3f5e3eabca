/** Each login is one account. */
export const TEST_LOGINS = ['Test family A', 'Test family B', 'Test family C'];

const escapeHtml = (text) => text.replace(/[&<>"']/g, (match) => `&#${match.charCodeAt(0)};`);

/**
 * A page whose forms repeat the authorization request with `login` added.
 * @param {URLSearchParams} params
 */
export function renderLoginPage(params) {
  const hiddenInputs = Array.from(
    params,
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  ).join('');
  const buttons = TEST_LOGINS.map(
    (login) => `<button name="login" value="${login}">${login}</button>`,
  ).join('');

  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Plumjar test sign-in</title>
  <link rel="icon" href="data:,">
  <style>
    body { font: 16px system-ui; margin: 48px auto; max-width: 320px; padding: 0 16px; }
    form { display: grid; gap: 8px; margin: 24px 0; }
    button, input { box-sizing: border-box; font: inherit; min-height: 44px; }
  </style>
  <main>
    <h1>Test sign-in</h1>
    <p>Choose the same login on two devices to sync them.</p>
    <form>${hiddenInputs}${buttons}</form>
    <form>
      ${hiddenInputs}
      <label for="login">Another login</label>
      <input id="login" name="login" required>
      <button>Continue</button>
    </form>
  </main>
</html>`;
}
