import type { AlertType, Province } from '@qapha/api-types';

import type { PermissionAdapter, PushEvent, PushGateway, PushToken } from '@/types/adapters';

export interface FakePushGateway extends PushGateway {
  registrations: PushToken[];
  subscriptions: { topics: AlertType[]; province?: Province }[];
  /** A tap fired before the app subscribes is delivered on subscription, as on a cold start. */
  fireNotification(event: PushEvent): void;
  rotateToken(value: string): void;
}

export function createFakePushGateway(
  permission: PermissionAdapter,
  tokenValue: string,
): FakePushGateway {
  let token: PushToken = { value: tokenValue, platform: 'ios' };
  const undeliveredEvents: PushEvent[] = [];
  const eventHandlers = new Set<(event: PushEvent) => void>();
  const tokenHandlers = new Set<(token: PushToken) => void>();

  const gateway: FakePushGateway = {
    ...permission,
    registrations: [],
    subscriptions: [],
    createChannels: async () => {},
    getToken: async () => token,
    async register(registeredToken) {
      gateway.registrations.push(registeredToken);
    },
    async setTopics(topics, province) {
      gateway.subscriptions.push({ topics, province });
    },
    onTokenChange(handler) {
      tokenHandlers.add(handler);
      return () => void tokenHandlers.delete(handler);
    },
    onReceive(handler) {
      eventHandlers.add(handler);
      undeliveredEvents.splice(0).forEach((event) => handler(event));
      return () => void eventHandlers.delete(handler);
    },
    fireNotification(event) {
      if (eventHandlers.size === 0) undeliveredEvents.push(event);
      eventHandlers.forEach((handler) => handler(event));
    },
    rotateToken(value) {
      token = { ...token, value };
      tokenHandlers.forEach((handler) => handler(token));
    },
  };
  return gateway;
}
