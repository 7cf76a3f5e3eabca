// Local notifications on iOS and Android. No push token is ever requested.
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import { getNotificationId } from '../services/notifier';

const CHANNEL_ID = 'reminders';
const EXACT_ALARM_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Creates or renames Android's channel, and resolves to it. The user's own choices are kept. */
function upsertChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleNotification({ id, time, content: { title, body, planRef } }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a date trigger as an interval without its start, so `data` repeats the time.
    content: { title, body, sound: true, data: { planRef, time } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(time),
      channelId: CHANNEL_ID,
    },
  });
}

function toPendingNotification({ identifier, content: { title, body, data } }) {
  return { id: identifier, time: data.time, content: { title, body, planRef: data.planRef } };
}

async function cancelNotifications(ids) {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

function subscribeToTaps(onTap) {
  function handleResponse(response) {
    const planRef = response?.notification.request.content.data?.planRef;
    if (!planRef) return;
    Notifications.clearLastNotificationResponse();
    onTap(planRef);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** @returns {import('../services/notifier.js').Notifier} */
export function createNotifier() {
  const isAndroid = Platform.OS === 'android';
  const hasExactAlarmSetting = isAndroid && Platform.Version >= EXACT_ALARM_API_LEVEL;
  // A force stop deletes an Android app's alarms, while the library still lists them as scheduled.
  let areAlarmsStale = isAndroid;
  // Android reports the same values before the first prompt and after the first refusal.
  let hasPrompted = false;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const notifications = requests.map(toPendingNotification);
    if (areAlarmsStale) {
      const futureNotifications = notifications.filter(({ time }) => Date.parse(time) > Date.now());
      const results = await Promise.allSettled(futureNotifications.map(scheduleNotification));
      areAlarmsStale = results.some(({ status }) => status === 'rejected');
    }
    return notifications;
  }

  async function getPermission() {
    const channel = isAndroid ? await upsertChannel() : null;
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  async function requestPermission() {
    // Android shows no prompt until a channel exists.
    if (isAndroid) await upsertChannel();
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
    hasPrompted = true;
    return getPermission();
  }

  async function openExactAlarmSettings() {
    // An alarm that was set before the permission was granted stays inexact until it is set again.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      areAlarmsStale = true;
      subscription.remove();
    });
    await Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION);
  }

  return {
    schedule: (planId, time, content) =>
      scheduleNotification({ id: getNotificationId(planId, time), time, content }),
    cancel: cancelNotifications,
    listPending,
    getPermission,
    requestPermission,
    subscribeToTaps,
    openSettings: () => Linking.openSettings(),
    ...(hasExactAlarmSetting && { openExactAlarmSettings }),
  };
}
