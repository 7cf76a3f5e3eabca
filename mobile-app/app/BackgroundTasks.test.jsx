import { getPlanRef, toInstant } from '@plumjar/core';
import { TestFamily } from '@plumjar/core/testing/testFamily';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import { createMemoryNotifier } from '../../dev/standIns/memoryNotifier';
import { JOB_DELAY_MS } from '../store/backgroundJob';
import {
  NATIVE_PERMISSIONS,
  notificationSystem,
  tapNotification,
} from '../testing/nativeNotifications';
import { renderApp } from '../testing/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York' }]),
}));

function createFamily() {
  const family = new TestFamily({ isPlus: true });
  family.addPlan({ reminderTimes: ['18:00', '19:00'] });
  family.addMember('Mia');
  return family;
}

const waitForJobs = () => act(() => jest.advanceTimersByTimeAsync(JOB_DELAY_MS));

const pressElement = (element) => act(async () => fireEvent.press(element));

async function changeAppState(state) {
  const registrations = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => registrations.forEach(([, onChange]) => onChange(state)));
}

async function launchApp(options) {
  await renderApp({ family: createFamily(), ...options });
  await waitForJobs();
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('reminders', () => {
  test('a tick cancels its reminders as soon as the app goes to the background', async () => {
    await launchApp();
    await pressElement(screen.getByRole('checkbox', { name: 'Piano' }));
    expect(notificationSystem.requestsById.size).toBe(2);

    await changeAppState('background');
    expect(notificationSystem.requestsById.size).toBe(0);
  });

  test('a tap on a delivered reminder opens the plan', async () => {
    const notifier = createMemoryNotifier({ startTime: toInstant('2027-01-11') });
    await launchApp({ services: { notifier, getCurrentTime: notifier.getCurrentTime } });
    notifier.advanceClockTo(toInstant('2027-01-11', '18:00'));
    await act(async () => notifier.tapNotification(notifier.deliveredNotifications[0]));
    expect(screen.getByText('Mark not done')).toBeOnTheScreen();
  });

  test('a tap that launches the app opens the plan', async () => {
    const family = createFamily();
    const [{ plan }] = family.listPlanViews();
    tapNotification({ content: { data: { planRef: getPlanRef(plan) } } });
    await launchApp({ family });
    expect(screen.getByText('Mark not done')).toBeOnTheScreen();
  });

  test('the banner opens the system settings after a refusal', async () => {
    notificationSystem.permission = NATIVE_PERMISSIONS.denied;
    await launchApp();
    await pressElement(screen.getByText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('time zone', () => {
  const setSystemTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

  beforeEach(() => reloadAppAsync.mockClear());
  afterEach(() => setSystemTimeZone('America/New_York'));

  test('resuming in another zone reloads the app', async () => {
    await launchApp();
    setSystemTimeZone('America/Los_Angeles');
    await changeAppState('background');
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await changeAppState('active');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('resuming in the same zone does not reload the app', async () => {
    await launchApp();
    await changeAppState('active');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('an open editor postpones the reload', async () => {
    await launchApp({ path: '/tags/new' });
    setSystemTimeZone('America/Los_Angeles');
    await changeAppState('active');
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await pressElement(screen.getByRole('button', { name: 'Close' }));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('widgets', () => {
  const widgets = { publishTimeline: jest.fn() };
  const getFirstEntry = () => widgets.publishTimeline.mock.lastCall[0][0];
  let currentTime;

  beforeEach(() => {
    widgets.publishTimeline.mockClear();
    currentTime = toInstant('2027-01-11');
    return launchApp({ services: { widgets, getCurrentTime: () => currentTime } });
  });

  test('follow a tick', async () => {
    await pressElement(screen.getByRole('checkbox', { name: 'Piano' }));
    await waitForJobs();
    expect(getFirstEntry().content.balance.amount).toBe('5');
  });

  test('follow the active member', async () => {
    await pressElement(screen.getByLabelText('Mia, 0 points'));
    await waitForJobs();
    expect(getFirstEntry().content.plans.title).toBe('🦊 Mia');
  });

  test('follow the theme', async () => {
    await pressElement(screen.getByText('Dark mode', { includeHiddenElements: true }));
    await waitForJobs();
    expect(getFirstEntry().content.palettes.light.background).toBe('#1A1A2E');
  });

  test('start from the new day after midnight', async () => {
    currentTime = toInstant('2027-01-12', '00:00');
    await changeAppState('active');
    await waitForJobs();
    expect(getFirstEntry().date).toBe('2027-01-12');
  });

  test('are not published again when nothing changed', async () => {
    await changeAppState('background');
    expect(widgets.publishTimeline).toHaveBeenCalledTimes(1);
  });
});
