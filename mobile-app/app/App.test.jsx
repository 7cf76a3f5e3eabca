import { TestFamily } from '@plumjar/core/testing/testFamily';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../testing/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

async function pressButton(name) {
  await userEvent.press(await findButton(name));
}

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

test('a new family adds a plan, ticks it and finds the entry in its detail', async () => {
  await renderApp();
  await fillField('Name', 'Lee');
  await pressButton('Get started');
  expect(await findButton('Lee, 0 points')).toBeOnTheScreen();

  await pressButton('Add');
  await fillField('Title', 'Piano');
  await fillField('Points', '5');
  await pressButton('Save');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Piano' }));
  expect(await findButton('Lee, 5 points')).toBeOnTheScreen();

  await pressButton('Open Piano');
  expect(await screen.findByLabelText(/^Piano, Plan done, \+5/)).toBeOnTheScreen();
});

test('redeeming a gift deducts its cost', async () => {
  const family = new TestFamily();
  family.addPoints(30);
  family.addGift({ name: 'Film', cost: 25 });
  await renderApp({ family, path: '/gifts' });
  await pressButton('Redeem Film');
  await pressButton('Confirm');
  expect(await findButton('Lee, 5 points')).toBeOnTheScreen();
});
