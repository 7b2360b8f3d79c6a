import type { PushGateway } from '@/types/adapters';

import { createStoredPermission } from './browserStorage';
import { createFakePushGateway } from './fakePushGateway';
import { showSystemBanner } from './systemBanner';

/** A notification for iOS in the relay's format. */
interface RelayEvent {
  title: string;
  message: string;
  data: { body: { alertId: string } };
}

const TOKEN_KEY = 'push-token';

/** Shows each notification that the fake relay receives for this browser's token. */
export function createRelayPushGateway(): PushGateway {
  const tokenValue = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID().replaceAll('-', '');
  localStorage.setItem(TOKEN_KEY, tokenValue);
  const gateway = createFakePushGateway(createStoredPermission('push'), tokenValue);

  new EventSource(`/relay/events?token=${tokenValue}`).onmessage = (event) => {
    const { title, message, data }: RelayEvent = JSON.parse(event.data);
    gateway.fireNotification({ ...data.body, action: 'received' });
    showSystemBanner('push-notification', title, message, () =>
      gateway.fireNotification({ ...data.body, action: 'opened' }),
    );
  };
  return gateway;
}
