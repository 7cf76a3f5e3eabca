import { createParentLock } from '@plumjar/core';
import { TestFamily } from '@plumjar/core/testing/testFamily';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as daySummaryModule from '../features/plans/hooks/useDaySummary';
import * as planToggleModule from '../features/plans/hooks/usePlanToggle';
import { createLimitFamily, fillRoutePath } from '../testing/limitFamily';
import { renderApp } from '../testing/renderApp';
import { DRAWER_ROUTES, STACK_ROUTES, TAB_ROUTES } from './navigation/routes';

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

describe('with a parent lock that accepts fingerprint or face', () => {
  async function scanAtMemberForm({ isRecognised }) {
    await renderApp({
      family: new TestFamily(),
      path: '/members/new',
      settings: {
        parentLock: createParentLock({ pin: '2468', salt: 'salt', usesBiometrics: true }),
      },
      services: {
        biometrics: { isAvailable: async () => true, authenticate: async () => isRecognised },
      },
    });
    await pressButton('Use fingerprint or face');
  }

  test('a recognised scan unlocks', async () => {
    await scanAtMemberForm({ isRecognised: true });
    expect(await findButton('Save')).toBeOnTheScreen();
  });

  test('an unrecognised scan does not unlock', async () => {
    await scanAtMemberForm({ isRecognised: false });
    expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();
  });
});

test('a tick renders only its own row, day card and day ring', async () => {
  const family = new TestFamily();
  family.addPlans({ title: 'Teeth', repeat: { kind: 'daily' } });
  family.addPlan({ title: 'Piano', points: 5 });
  await renderApp({ family });
  const checkbox = await screen.findByRole('checkbox', { name: 'Piano' });
  // Each row calls the first hook, and each day card and day ring the second.
  const rowRenders = jest.spyOn(planToggleModule, 'usePlanToggle');
  const dayRenders = jest.spyOn(daySummaryModule, 'useDaySummary');

  await userEvent.press(checkbox);
  await findButton('Lee, 5 points');

  expect(new Set(rowRenders.mock.calls.map(([{ plan }]) => plan.title))).toEqual(
    new Set(['Piano']),
  );
  expect(dayRenders).toHaveBeenCalledTimes(2);
});

/** Lists draw only once they know their size, which no native view reports here. */
async function reportLayouts() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} };
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout(event)));
}

describe('every screen renders', () => {
  const { family, routeParams } = createLimitFamily();
  const routes = Object.values({ ...TAB_ROUTES, ...DRAWER_ROUTES, ...STACK_ROUTES });

  test.each(routes)('/$path', async (route) => {
    await renderApp({ family, path: fillRoutePath(route.path, routeParams) });
    await reportLayouts();
    expect(screen.UNSAFE_queryByType(route.screen)).not.toBeNull();
    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.queryByText('Go back')).toBeNull();
  });
});
