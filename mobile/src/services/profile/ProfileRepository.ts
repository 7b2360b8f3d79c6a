import type { ProfileInput } from '@qapha/api-types';
import { createStore } from 'zustand/vanilla';

import { ALERT_TYPES } from '@/config/alertTypes';
import { ApiError } from '@/services/api/ApiError';
import { putProfile } from '@/services/api/profile';
import type { AppServices } from '@/services/appServices';
import type { PrivateStorage } from '@/services/storage/PrivateStorage';
import { Mutex } from '@/utils/mutex';

import { PendingDeletions } from './PendingDeletions';

interface ProfileDocument {
  profile: ProfileInput;
  /** `detailsRejected`: the server holds the settings but refused the name or the phone number. */
  syncStatus: 'synced' | 'pending' | 'detailsRejected';
  /** Epoch milliseconds of the last upload; 0 while there is none of this version. */
  uploadedAt: number;
}

export interface ProfileState extends ProfileDocument {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Consecutive failures of `syncWithServer`. */
  failureCount: number;
}

/** Returns the fields to change, or `undefined` to change nothing. */
export type ProfileUpdate = (profile: ProfileInput) => Partial<ProfileInput> | undefined;

const DOCUMENT_NAME = 'profile';
/** The server can lose a valid push token, through a relay's false report or a restored backup. */
const RENEWAL_INTERVAL_MS = 7 * 24 * 60 * 60_000;

// `synced`, because the server holds no profile until the user saves one.
const DEFAULT_DOCUMENT: ProfileDocument = {
  profile: { notificationsOn: false, topics: ALERT_TYPES },
  syncStatus: 'synced',
  uploadedAt: 0,
};

/** The phone's copy of the profile is authoritative: a change is stored first and sent after. */
export class ProfileRepository {
  readonly store = createStore<ProfileState>(() => ({
    ...DEFAULT_DOCUMENT,
    loadStatus: 'loading',
    failureCount: 0,
  }));

  private readonly storageMutex = new Mutex();
  /** Orders the requests, so that a PUT in flight cannot recreate a deleted profile. */
  private readonly networkMutex = new Mutex();
  private readonly pendingDeletions: PendingDeletions;

  constructor(
    private readonly services: Pick<AppServices, 'adapters' | 'deviceSession' | 'http'>,
    private readonly storage: PrivateStorage,
  ) {
    this.pendingDeletions = new PendingDeletions(services.adapters.secureStorage, services.http);
  }

  loadProfile(): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (this.store.getState().loadStatus === 'loaded') return;
      try {
        const document = await this.storage.readDocument<ProfileDocument>(DOCUMENT_NAME);
        this.store.setState({ ...document, loadStatus: 'loaded' });
      } catch (error) {
        this.services.adapters.crashReporter.reportError(error);
        this.store.setState({ loadStatus: 'failed' });
      }
    });
  }

  /** Resolves once the change is stored on the phone. Requires a loaded profile. */
  updateProfile(update: ProfileUpdate): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      const { profile } = this.store.getState();
      const changes = update(profile);
      if (!changes) return;
      await this.writeDocument({
        profile: { ...profile, ...changes },
        syncStatus: 'pending',
        uploadedAt: 0,
      });
      void this.syncWithServer();
    });
  }

  /** Erases the local copy and queues the server's. Call it before the device token is cleared. */
  eraseProfile(): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      // Reset first, so that an upload that is still waiting for its token is abandoned.
      this.store.setState({ ...DEFAULT_DOCUMENT, loadStatus: 'loaded' });
      const token = await this.services.deviceSession.getStoredToken();
      if (token) await this.pendingDeletions.addToken(token);
      await this.storage.removeDocument(DOCUMENT_NAME);
      void this.syncWithServer();
    });
  }

  /**
   * Sends pending deletions and changes, and with `canRenew` a push token that is due for renewal.
   * Never rejects; a failure increments `failureCount`.
   */
  syncWithServer({ canRenew = false } = {}): Promise<void> {
    return this.networkMutex.runExclusive(async () => {
      try {
        await this.pendingDeletions.sendRequests();
        await this.uploadPendingProfile(canRenew);
        this.store.setState({ failureCount: 0 });
      } catch (error) {
        if (!(error instanceof ApiError)) this.services.adapters.crashReporter.reportError(error);
        this.store.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
      }
    });
  }

  private async uploadPendingProfile(canRenew: boolean): Promise<void> {
    const { profile, syncStatus, uploadedAt } = this.store.getState();
    const isRenewalDue = profile.notificationsOn && Date.now() - uploadedAt > RENEWAL_INTERVAL_MS;
    if (syncStatus !== 'pending' && !(canRenew && isRenewalDue)) return;
    const isSuperseded = () => this.store.getState().profile !== profile;

    const token = await this.services.deviceSession.reserveToken();
    if (isSuperseded()) return;
    const uploadStatus = await this.uploadProfile(token, profile);
    await this.storageMutex.runExclusive(async () => {
      if (isSuperseded()) return;
      await this.writeDocument({ profile, syncStatus: uploadStatus, uploadedAt: Date.now() });
    });
  }

  private async uploadProfile(
    token: string,
    profile: ProfileInput,
  ): Promise<ProfileDocument['syncStatus']> {
    const { http } = this.services;
    try {
      await putProfile(http, token, profile);
      return 'synced';
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (!error.fieldErrors.phone && !error.fieldErrors.displayName) throw error;
      // A refused number must not hold back a setting such as notifications switched off.
      await putProfile(http, token, { ...profile, displayName: undefined, phone: undefined });
      return 'detailsRejected';
    }
  }

  private async writeDocument(document: ProfileDocument): Promise<void> {
    await this.storage.writeDocument(DOCUMENT_NAME, document);
    this.store.setState(document);
  }
}
