// Steps that the plan flows share.

export async function completeFirstRun(app, device) {
  await app.open('/week', device);
  await app.getField('Name').fill('Lee');
  await app.pressButton('Get started');
}

/** @param {Record<string, string>} valuesByLabel */
export async function fillFields(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.getField(label).fill(value);
  }
}

export async function addPlan(app, valuesByLabel) {
  await app.pressButton('Add');
  await fillFields(app, valuesByLabel);
  await app.pressButton('Save');
}

/** A fold row's accessible name is its title followed by its summary. */
export function expandFoldRow(app, title) {
  return app.getButton(new RegExp(`^${title}`)).click();
}

/** @param {string} dayName The name of a day card, such as 'Monday 11 January'. */
export function getPlanRow(app, dayName, title) {
  return app.getByRole('group', dayName).getByRole('button', { name: `Open ${title}` });
}

/** Closing a screen updates the URL asynchronously, so a reload must wait for `path`. */
export async function reloadAt({ page, origin }, path) {
  await page.waitForURL(origin + path);
  await page.reload();
}
