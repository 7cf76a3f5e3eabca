import { AndroidImportance } from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { NATIVE_PERMISSIONS, notificationSystem } from '../testing/nativeNotifications';
import { createNotifier } from './notifier';

const CONTENT = { title: 'Lee: Piano', body: 'Planned for today.', planRef: { id: 'plan' } };

/** Returns a spy on the alarms that are set afterwards. */
async function scheduleAndSpyOnAlarms(notifier) {
  await notifier.schedule('plan', '2027-01-11T23:00:00.000Z', CONTENT);
  return jest.spyOn(notificationSystem.requestsById, 'set');
}

const setApiLevel = (level) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T17:00:00Z'));
  setApiLevel(34);
});

test('a first refusal counts as denied, although Android could prompt again', async () => {
  notificationSystem.promptResult = NATIVE_PERMISSIONS.deniedOnce;
  expect(await createNotifier().requestPermission()).toBe('denied');
});

test('a blocked channel counts as denied', async () => {
  notificationSystem.channelsById.set('reminders', { importance: AndroidImportance.NONE });
  expect(await createNotifier().getPermission()).toBe('denied');
});

test('stored alarms are set again once after a launch', async () => {
  const setAlarm = await scheduleAndSpyOnAlarms(createNotifier());
  const relaunchedNotifier = createNotifier();
  await relaunchedNotifier.listPending();
  await relaunchedNotifier.listPending();
  expect(setAlarm).toHaveBeenCalledTimes(1);
});

test('alarms are set again on return from the exact-alarm settings', async () => {
  const notifier = createNotifier();
  await notifier.listPending();
  const setAlarm = await scheduleAndSpyOnAlarms(notifier);

  await notifier.openExactAlarmSettings();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  await notifier.listPending();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(setAlarm).toHaveBeenCalledTimes(1);
});

test('Android 11 has no exact-alarm settings', () => {
  setApiLevel(30);
  expect(createNotifier().openExactAlarmSettings).toBeUndefined();
});
