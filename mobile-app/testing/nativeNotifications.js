// Stands in for the native modules of expo-notifications. The library's JavaScript runs unchanged
// above them, so it validates and converts the app's arguments.
import { DeviceEventEmitter } from 'react-native';

export const NATIVE_PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  deniedOnce: { status: 'denied', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
};

/** The system's state. Tests read and assign its properties. */
export const notificationSystem = {};

export function resetNotificationSystem() {
  Object.assign(notificationSystem, {
    requestsById: new Map(),
    channelsById: new Map(),
    permission: NATIVE_PERMISSIONS.granted,
    promptResult: NATIVE_PERMISSIONS.granted,
    prompts: [],
    lastResponse: null,
  });
}

export function tapNotification(request) {
  notificationSystem.lastResponse = { notification: { request } };
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', notificationSystem.lastResponse);
}

export const NATIVE_NOTIFICATION_MODULES = {
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...notificationSystem.requestsById.values()],
    async scheduleNotificationAsync(identifier, content, trigger) {
      notificationSystem.requestsById.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    async cancelScheduledNotificationAsync(identifier) {
      notificationSystem.requestsById.delete(identifier);
    },
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => notificationSystem.permission,
    async requestPermissionsAsync(options) {
      const channelIds = [...notificationSystem.channelsById.keys()];
      notificationSystem.prompts.push({ options, channelIds });
      notificationSystem.permission = notificationSystem.promptResult;
      return notificationSystem.permission;
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    async setNotificationChannelAsync(id, channel) {
      const { importance } = notificationSystem.channelsById.get(id) ?? channel;
      notificationSystem.channelsById.set(id, { ...channel, importance });
      return notificationSystem.channelsById.get(id);
    },
  },
  ExpoNotificationsEmitter: {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => notificationSystem.lastResponse,
    clearLastNotificationResponse() {
      notificationSystem.lastResponse = null;
    },
  },
};
