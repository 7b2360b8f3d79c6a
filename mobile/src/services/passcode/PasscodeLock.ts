import { createStore } from 'zustand/vanilla';

import type { PrivateStorage } from '@/services/storage/PrivateStorage';
import { Mutex } from '@/utils/mutex';

export const PASSCODE_LENGTH = 6;

const DOCUMENT_NAME = 'passcode';
const FAILURE_COUNT_OF_FIRST_DELAY = 5;
const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;

interface PasscodeDocument {
  passcode: string;
  failureCount: number;
}

export interface PasscodeState {
  status: 'disabled' | 'locked' | 'unlocked';
  /** The `performance.now()` value before which attempts are refused. */
  blockedUntil: number;
}

/**
 * The optional passcode. Delays use the monotonic clock and start again at each launch, so neither
 * changing the phone's time nor restarting the app shortens them.
 */
export class PasscodeLock {
  readonly store = createStore<PasscodeState>(() => ({ status: 'disabled', blockedUntil: 0 }));
  private readonly mutex = new Mutex();
  private document?: PasscodeDocument;

  constructor(private readonly storage: PrivateStorage) {}

  async loadPasscode(): Promise<void> {
    this.document = await this.storage.readDocument<PasscodeDocument>(DOCUMENT_NAME);
    if (!this.document) return;
    const blockedUntil = getBlockedUntil(this.document.failureCount);
    this.store.setState({ status: 'locked', blockedUntil });
  }

  lockAccess(): void {
    const setLocked = async () => {
      if (this.document) this.store.setState({ status: 'locked' });
    };
    void setLocked();
    // Repeated after any write in flight, which would otherwise unlock the app in the background.
    void this.mutex.runExclusive(setLocked);
  }

  /** Resolves to whether `passcode` was accepted. */
  unlockAccess(passcode: string): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (!this.document || performance.now() < this.store.getState().blockedUntil) return false;
      const isCorrect = passcode === this.document.passcode;
      const failureCount = isCorrect ? 0 : this.document.failureCount + 1;
      // Saved before the result shows, so that killing the app does not undo a failed attempt.
      await this.saveDocument({ ...this.document, failureCount });
      this.store.setState({
        status: isCorrect ? 'unlocked' : 'locked',
        blockedUntil: getBlockedUntil(failureCount),
      });
      return isCorrect;
    });
  }

  setPasscode(passcode: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.saveDocument({ passcode, failureCount: 0 });
      this.store.setState({ status: 'unlocked' });
    });
  }

  async removePasscode(): Promise<void> {
    await this.storage.removeDocument(DOCUMENT_NAME);
    this.document = undefined;
    this.store.setState({ status: 'disabled' });
  }

  private async saveDocument(document: PasscodeDocument): Promise<void> {
    await this.storage.writeDocument(DOCUMENT_NAME, document);
    this.document = document;
  }
}

function getBlockedUntil(failureCount: number): number {
  if (failureCount < FAILURE_COUNT_OF_FIRST_DELAY) return 0;
  const delayMs = INITIAL_DELAY_MS * 2 ** (failureCount - FAILURE_COUNT_OF_FIRST_DELAY);
  return performance.now() + Math.min(delayMs, MAX_DELAY_MS);
}
