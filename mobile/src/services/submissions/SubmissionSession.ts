import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import { PasscodeLock } from '@/services/passcode/PasscodeLock';
import type { PrivateStorage } from '@/services/storage/PrivateStorage';
import type { Adapters } from '@/types/adapters';

import { restorePickedPhotos } from './photoAttachments';
import { SubmissionQueue } from './SubmissionQueue';
import { SubmissionRepository } from './SubmissionRepository';

interface SessionState {
  loadStatus: 'loading' | 'ready' | 'failed';
}

/** The private state of one launch. Delete my data closes it and starts another. */
export class SubmissionSession {
  readonly store = createStore<SessionState>(() => ({ loadStatus: 'loading' }));
  readonly repository: SubmissionRepository;
  readonly queue: SubmissionQueue;
  readonly passcodeLock: PasscodeLock;
  private isClosed = false;

  constructor(
    http: AxiosInstance,
    private readonly adapters: Adapters,
    storage: PrivateStorage,
  ) {
    this.repository = new SubmissionRepository(storage);
    this.queue = new SubmissionQueue({ http, adapters, repository: this.repository });
    this.passcodeLock = new PasscodeLock(storage);
  }

  /** Never rejects. After `failed`, storage is unchanged and the call can be repeated. */
  async openSession(): Promise<void> {
    this.isClosed = false;
    this.store.setState({ loadStatus: 'loading' });
    try {
      // The lock is loaded first, so that private data is never in the store unguarded.
      await this.passcodeLock.loadPasscode();
      await this.repository.loadData();
    } catch (error) {
      this.adapters.crashReporter.reportError(error);
      this.store.setState({ loadStatus: 'failed' });
      return;
    }
    await restorePickedPhotos(this.adapters, this.repository).catch((error: unknown) =>
      this.adapters.crashReporter.reportError(error),
    );
    this.store.setState({ loadStatus: 'ready' });
    if (!this.isClosed) this.queue.startSending();
  }

  /** Once this resolves, the session sends and writes nothing. */
  closeSession(): Promise<void> {
    this.isClosed = true;
    this.queue.stopSending();
    return this.repository.closeRepository();
  }
}
