import { TestFamily, expect, test } from './support/fixtures.js';
import { expandFoldRow, reloadAt } from './support/planSteps.js';

/** School > Maths > Algebra, then Home. */
function createFamilyWithTags() {
  const family = new TestFamily();
  const maths = family.addTag('Maths', family.addTag('School').id);
  family.addTag('Algebra', maths.id);
  family.addTag('Home');
  return family;
}

const getSubtreeRows = (app, rootName) =>
  app.getByRole('group', rootName).getByRole('button', { name: /^Edit / });

test('a tag and its child are created', async ({ app }) => {
  await app.open('/tags', { family: new TestFamily() });
  await app.pressButton('Add tag');
  await app.getField('Name').fill('School');
  await app.pressButton('Save');
  await app.pressButton('New tag under School');
  await app.getField('Name').fill('Maths');
  await app.pressButton('Save');
  await expect(app.getButton('Edit Maths')).toBeVisible();

  await reloadAt(app, '/tags');
  await expect(getSubtreeRows(app, 'School')).toHaveText(['School', 'Maths']);
});

test('a tag moves with its children, and never under itself', async ({ app }) => {
  await app.open('/tags', { family: createFamilyWithTags() });
  await app.pressButton('Edit Maths');
  await expandFoldRow(app, 'Belongs under');
  const parentOptions = app.getByRole('radiogroup', 'Belongs under').getByRole('radio');
  await expect(parentOptions).toHaveText(['Top level', 'School', 'Home']);
  await app.getByRole('radio', 'Home').click();
  await app.pressButton('Save');
  await expect(getSubtreeRows(app, 'Home')).toHaveText(['Home', 'Maths', 'Algebra']);
});

test('siblings are reordered', async ({ app }) => {
  await app.open('/tags', { family: createFamilyWithTags() });
  await app.pressButton('Reorder');
  await app.pressButton('Move Home up');
  await app.pressButton('Done');
  await expect(app.getButton(/^Edit /)).toHaveText(['Home', 'School', 'Maths', 'Algebra']);
});

test('deleting a tag moves its children up a level', async ({ app }) => {
  await app.open('/tags', { family: createFamilyWithTags() });
  await app.pressButton('Edit Maths');
  await app.pressButton('Delete');
  await app.pressButton('Confirm');
  await expect(getSubtreeRows(app, 'School')).toHaveText(['School', 'Algebra']);
});
