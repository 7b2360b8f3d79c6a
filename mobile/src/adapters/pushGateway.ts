import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushEvent, PushGateway, PushToken } from '@/types/adapters';
import { runWithTimeout } from '@/utils/timeout';

import { createPermissionAdapter } from './permissions';

// Without a connection to APNs, iOS neither returns a token nor reports a failure.
const TOKEN_TIMEOUT_MS = 15_000;

function convertToken({ data }: Notifications.DevicePushToken): PushToken {
  return { value: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

export function createPushGateway(): PushGateway {
  let registeredToken: PushToken | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  return {
    ...createPermissionAdapter(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),

    async createChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      for (const [topic, name] of Object.entries(channelNames)) {
        await Notifications.setNotificationChannelAsync(topic, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },

    async getToken() {
      return convertToken(
        await runWithTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS),
      );
    },

    async register(token) {
      registeredToken = token;
    },

    async setTopics(topics) {
      if (topics.length === 0) await Notifications.dismissAllNotificationsAsync();
    },

    onTokenChange(handler) {
      // Expo Go has no remote notifications on Android, and adding the listener throws there.
      if (isRunningInExpoGo()) return () => {};
      const subscription = Notifications.addPushTokenListener((deviceToken) => {
        // The event also fires for every `getToken`, so an unchanged token must not be reported.
        const token = convertToken(deviceToken);
        if (registeredToken && token.value !== registeredToken.value) {
          registeredToken = token;
          handler(token);
        }
      });
      return () => subscription.remove();
    },

    onReceive(handler) {
      function emitEvent({ request }: Notifications.Notification, action: PushEvent['action']) {
        const alertId = request.content.data?.alertId;
        if (typeof alertId === 'string') handler({ alertId, action });
      }

      function handleTap({ notification }: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would open the same alert again.
        Notifications.clearLastNotificationResponse();
        emitEvent(notification, 'opened');
      }

      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          emitEvent(notification, 'received'),
        ),
        Notifications.addNotificationResponseReceivedListener(handleTap),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleTap(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
