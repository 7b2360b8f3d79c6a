import { createStore } from 'zustand/vanilla';

import { i18n } from '@/i18n';
import type { PushGateway, PushToken } from '@/types/adapters';

import type { ProfileRepository } from './ProfileRepository';

export type PushFailure = 'permissionDenied' | 'tokenUnavailable';

// The server needs the push token only while notifications are on.
const NOTIFICATIONS_OFF = { notificationsOn: false, pushToken: undefined, pushPlatform: undefined };

/** Keeps the profile consistent with the system's notification permission and push token. */
export class PushRegistration {
  readonly store = createStore<{ failure?: PushFailure }>(() => ({}));

  constructor(
    private readonly gateway: PushGateway,
    private readonly repository: ProfileRepository,
  ) {}

  async enableNotifications(): Promise<void> {
    await this.createChannels();
    if ((await this.gateway.requestPermission()) !== 'granted') {
      this.store.setState({ failure: 'permissionDenied' });
      return;
    }
    this.store.setState({ failure: undefined });
    await this.repository.updateProfile(() => ({ notificationsOn: true }));
    await this.refreshToken();
  }

  async disableNotifications(): Promise<void> {
    await this.repository.updateProfile(({ notificationsOn }) =>
      notificationsOn ? NOTIFICATIONS_OFF : undefined,
    );
    this.store.setState({ failure: undefined });
  }

  /** Applies what changed while the app was not in use: the permission, token and language. */
  async refreshRegistration(): Promise<void> {
    const isGranted = (await this.gateway.getPermission()) === 'granted';
    if (!this.repository.store.getState().profile.notificationsOn) {
      if (isGranted) this.store.setState({ failure: undefined });
    } else if (isGranted) {
      await this.createChannels();
      await this.refreshToken();
    } else {
      await this.disableNotifications();
      this.store.setState({ failure: 'permissionDenied' });
    }
  }

  async saveToken(token: PushToken): Promise<void> {
    await this.repository.updateProfile(({ notificationsOn, pushToken }) =>
      notificationsOn && pushToken !== token.value
        ? { pushToken: token.value, pushPlatform: token.platform }
        : undefined,
    );
    await this.gateway.register(token);
    this.store.setState({ failure: undefined });
  }

  private async refreshToken(): Promise<void> {
    const token = await this.gateway.getToken().catch(() => undefined);
    if (token) await this.saveToken(token);
    else this.store.setState({ failure: 'tokenUnavailable' });
  }

  private createChannels(): Promise<void> {
    return this.gateway.createChannels(i18n.t('topics', { ns: 'profile', returnObjects: true }));
  }
}
