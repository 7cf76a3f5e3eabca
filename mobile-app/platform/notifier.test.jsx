import { Platform } from 'react-native';
import {
  NATIVE_PERMISSIONS,
  notificationSystem,
  tapNotification,
} from '../testing/nativeNotifications';
import { createNotifier } from './notifier';

const TIME = '2027-01-11T23:00:00.000Z';
const PLAN_REF = { id: 'plan', memberId: 'lee', homeMonth: '2027-01' };
const CONTENT = { title: 'Lee: Piano', body: 'Planned for today.', planRef: PLAN_REF };

async function scheduleReminder(notifier) {
  return notificationSystem.requestsById.get(await notifier.schedule('plan', TIME, CONTENT));
}

test('a reminder reaches the system as an audible notification with a date trigger', async () => {
  expect(await scheduleReminder(createNotifier())).toMatchObject({
    content: { title: 'Lee: Piano', body: 'Planned for today.', sound: true },
    trigger: { type: 'date', timestamp: Date.parse(TIME), channelId: 'reminders' },
  });
});

test('a reminder is listed after a restart', async () => {
  const id = await createNotifier().schedule('plan', TIME, CONTENT);
  expect(await createNotifier().listPending()).toEqual([{ id, time: TIME, content: CONTENT }]);
});

test('the same plan and time replace the earlier notification', async () => {
  const notifier = createNotifier();
  await scheduleReminder(notifier);
  await scheduleReminder(notifier);
  expect(notificationSystem.requestsById.size).toBe(1);
});

test('cancel removes only the given notifications', async () => {
  const notifier = createNotifier();
  const keptId = await notifier.schedule('other', TIME, CONTENT);
  await notifier.cancel([await notifier.schedule('plan', TIME, CONTENT)]);
  expect([...notificationSystem.requestsById.keys()]).toEqual([keptId]);
});

test.each(['granted', 'undetermined', 'denied'])('reports the permission %s', async (name) => {
  notificationSystem.permission = NATIVE_PERMISSIONS[name];
  expect(await createNotifier().getPermission()).toBe(name);
});

test('the prompt asks for alerts and sounds on iOS, and follows the channel on Android', async () => {
  await createNotifier().requestPermission();
  const expectedPrompt = Platform.select({
    ios: { options: { allowAlert: true, allowSound: true }, channelIds: [] },
    android: { options: {}, channelIds: ['reminders'] },
  });
  expect(notificationSystem.prompts).toEqual([expectedPrompt]);
});

test('a tap reports its plan', async () => {
  const notifier = createNotifier();
  const onTap = jest.fn();
  const unsubscribe = notifier.subscribeToTaps(onTap);
  tapNotification(await scheduleReminder(notifier));
  unsubscribe();
  expect(onTap.mock.calls).toEqual([[PLAN_REF]]);
});

test('the tap that launched the app is reported once', async () => {
  const notifier = createNotifier();
  tapNotification(await scheduleReminder(notifier));
  const onTap = jest.fn();
  const unsubscribers = [notifier.subscribeToTaps(onTap), notifier.subscribeToTaps(onTap)];
  unsubscribers.forEach((unsubscribe) => unsubscribe());
  expect(onTap.mock.calls).toEqual([[PLAN_REF]]);
});
