import { TestFamily } from '@plumjar/core/testing/testFamily';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../testing/renderApp';

test('first run adds a member and opens the week board', async () => {
  await renderApp();
  await userEvent.type(await screen.findByLabelText('Name'), 'Lee');
  await userEvent.press(screen.getByRole('button', { name: 'Get started' }));
  expect(await screen.findByRole('button', { name: 'Lee, 0 points' })).toBeOnTheScreen();
});

test('a tick on the week board adds its points', async () => {
  const family = new TestFamily();
  family.addPlan({ title: 'Piano', points: 5 });
  await renderApp({ family });
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Piano' }));
  expect(await screen.findByRole('button', { name: 'Lee, 5 points' })).toBeOnTheScreen();
});
