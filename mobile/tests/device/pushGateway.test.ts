import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from '@/adapters/pushGateway';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => {
  const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first-token' })),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addPushTokenListener: createListenerMock(),
    addNotificationReceivedListener: createListenerMock(),
    addNotificationResponseReceivedListener: createListenerMock(),
  };
});

const notification = { request: { content: { data: { alertId: 'alert-1' } } } };

function emitNativeEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

function subscribeToNotifications() {
  const handler = jest.fn();
  createPushGateway().onReceive(handler);
  return handler;
}

test('the token is the native token of this platform', async () => {
  expect(await createPushGateway().getToken()).toEqual({
    value: 'first-token',
    platform: Platform.OS,
  });
});

test('Android gets one channel per topic, with the topic as its id', async () => {
  await createPushGateway().createChannels({ protest: 'Protest action', wanted: 'Wanted persons' });

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['protest', 'wanted'], ios: [] }));
});

test('only a token that differs from the registered one is reported, once', async () => {
  const gateway = createPushGateway();
  const handler = jest.fn();
  gateway.onTokenChange(handler);
  await gateway.register(await gateway.getToken());

  for (const data of ['first-token', 'second-token', 'second-token']) {
    emitNativeEvent(Notifications.addPushTokenListener, { data });
  }

  expect(handler.mock.calls).toEqual([[{ value: 'second-token', platform: Platform.OS }]]);
});

test('unsubscribing from every topic clears the delivered notifications', async () => {
  await createPushGateway().setTopics([]);

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('an arrival and a tap are distinguished', () => {
  const handler = subscribeToNotifications();

  emitNativeEvent(Notifications.addNotificationReceivedListener, notification);
  emitNativeEvent(Notifications.addNotificationResponseReceivedListener, { notification });

  expect(handler.mock.calls.map(([event]) => event.action)).toEqual(['received', 'opened']);
});

test('the tap that launched the app is delivered and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  const handler = subscribeToNotifications();

  expect(handler).toHaveBeenCalledWith({ alertId: 'alert-1', action: 'opened' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([null, {}, { alertId: 7 }])('a notification with the data %j is ignored', (data) => {
  const handler = subscribeToNotifications();

  emitNativeEvent(Notifications.addNotificationReceivedListener, {
    request: { content: { data } },
  });

  expect(handler).not.toHaveBeenCalled();
});
