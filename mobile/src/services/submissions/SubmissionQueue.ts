import { createStore } from 'zustand/vanilla';

import type {
  DraftKey,
  QueueContent,
  QueueItem,
  SendProgress,
  SubmissionData,
} from '@/types/submissions';

import { isSendable, listFailedPhotos } from './queueItemState';
import { getFailureChanges, getRetryDelayMs } from './sendFailure';
import { type QueueDependencies, sendQueueItem } from './sendQueueItem';
import {
  findQueueItem,
  omitPhotoData,
  removeDraft,
  removeQueueItem,
  updateQueueItem,
} from './submissionData';

const INITIAL_PROGRESS: SendProgress = {
  isSending: false,
  failureCount: 0,
  hasUploadFailed: false,
};

interface NewQueueItem extends QueueContent {
  /** The parent of an update. */
  submissionId?: string;
  /** The draft that the item replaces. */
  draftKey?: DraftKey;
  /** The edited item that it replaces. The new item shares neither its id nor its token. */
  replacedItemId?: string;
}

/**
 * Delivers every tip-off, complaint and update exactly once. Items of one submission are sent in
 * order; different submissions do not wait for each other. See docs/submission-queue.md.
 */
export class SubmissionQueue {
  readonly progressStore = createStore<Record<string, SendProgress | undefined>>(() => ({}));
  private readonly attempts = new Map<string, AbortController>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly changingItemIds = new Set<string>();
  private isRunning = false;

  constructor(private readonly dependencies: QueueDependencies) {}

  startSending(): void {
    this.isRunning = true;
    this.sendDueItems();
  }

  stopSending(): void {
    this.isRunning = false;
    this.attempts.forEach((attempt) => attempt.abort());
    this.clearRetryTimers();
  }

  /** Resolves to the item's id once it is persisted. */
  async enqueueItem(newItem: NewQueueItem): Promise<string> {
    const { payload, photos, draftKey, replacedItemId } = newItem;
    const id = this.dependencies.adapters.encryption.generateUuid();
    const item: QueueItem = {
      id,
      submissionId: newItem.submissionId ?? id,
      createdAt: new Date().toISOString(),
      payload,
      photos: omitPhotoData(photos),
      status: 'waiting',
    };
    await this.dependencies.repository.commitChange(
      (data) => ({
        ...(draftKey ? removeDraft(data, draftKey) : data),
        queue: [...removeQueueItem(data, replacedItemId).queue, item],
      }),
      { photos },
    );
    this.sendDueItems();
    return id;
  }

  /** Skips the backoff of every item. */
  retryWaitingItems(): void {
    this.clearRetryTimers();
    this.sendDueItems();
  }

  /** Sends the item now, also when it is paused or rejected. */
  async retryItem(id: string): Promise<void> {
    await this.changeItem(id, (data) => updateQueueItem(data, id, getResumeChanges));
  }

  async sendWithoutFailedPhotos(id: string): Promise<void> {
    const progress = this.progressStore.getState()[id];
    await this.changeItem(id, (data) =>
      updateQueueItem(data, id, (item) => {
        const failedPhotos = listFailedPhotos(item, progress);
        const photos = item.photos.filter((photo) => !failedPhotos.includes(photo));
        return { ...getResumeChanges(item), photos };
      }),
    );
  }

  /** Stops sending the item so that it can be edited. Resolves to false if it is frozen or sent. */
  async pauseItem(id: string): Promise<boolean> {
    const data = await this.changeItem(id, (data) =>
      updateQueueItem(data, id, ({ status }) => (status === 'waiting' ? { status: 'paused' } : {})),
    );
    const item = findQueueItem(data, id);
    return item !== undefined && !isSendable(item);
  }

  async discardItem(id: string): Promise<void> {
    await this.changeItem(id, (data) => removeQueueItem(data, id));
  }

  /** Cancels the attempt and the backoff of the item, and starts none until `transition` is saved. */
  private async changeItem(id: string, transition: (data: SubmissionData) => SubmissionData) {
    this.changingItemIds.add(id);
    this.attempts.get(id)?.abort();
    try {
      return await this.dependencies.repository.commitChange(transition);
    } finally {
      this.changingItemIds.delete(id);
      this.clearRetryTimer(id);
      this.setProgress(id, { failureCount: 0, hasUploadFailed: false });
      this.sendDueItems();
    }
  }

  private sendDueItems(): void {
    if (!this.isRunning) return;
    const sendableItems = this.dependencies.repository.getData().queue.filter(isSendable);
    for (const item of sendableItems) {
      const { id, submissionId } = item;
      const isNextInOrder =
        item === sendableItems.find((other) => other.submissionId === submissionId);
      const isBusy =
        this.attempts.has(id) || this.retryTimers.has(id) || this.changingItemIds.has(id);
      if (isNextInOrder && !isBusy) void this.runAttempt(item);
    }
  }

  private async runAttempt(item: QueueItem): Promise<void> {
    const attempt = new AbortController();
    this.attempts.set(item.id, attempt);
    this.setProgress(item.id, { isSending: true });
    try {
      await sendQueueItem(this.dependencies, item, {
        signal: attempt.signal,
        onUploadChange: (upload) => this.setProgress(item.id, { upload }),
      });
    } catch (error) {
      if (!attempt.signal.aborted) await this.saveFailure(item, error);
      if (!attempt.signal.aborted) this.scheduleRetry(item.id, error);
    }
    this.attempts.delete(item.id);
    this.setProgress(item.id, { isSending: false, upload: undefined });
    this.sendDueItems();
  }

  private async saveFailure(item: QueueItem, error: unknown): Promise<void> {
    const changes = getFailureChanges(item, error);
    if (!changes) return;
    await this.dependencies.repository
      .commitChange((data) => updateQueueItem(data, item.id, () => changes))
      // After a failed write the item is still sendable, and its retry gets the same answer.
      .catch(() => undefined);
  }

  private scheduleRetry(id: string, error: unknown): void {
    const progress = this.progressStore.getState()[id] ?? INITIAL_PROGRESS;
    const failureCount = progress.failureCount + 1;
    this.setProgress(id, { failureCount, hasUploadFailed: progress.upload !== undefined });
    const endBackoff = () => {
      this.clearRetryTimer(id);
      this.sendDueItems();
    };
    this.retryTimers.set(id, setTimeout(endBackoff, getRetryDelayMs(failureCount, error)));
  }

  private clearRetryTimer(id: string): void {
    clearTimeout(this.retryTimers.get(id));
    this.retryTimers.delete(id);
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach((_timer, id) => this.clearRetryTimer(id));
  }

  private setProgress(id: string, changes: Partial<SendProgress>): void {
    this.progressStore.setState((progressById) => ({
      [id]: { ...INITIAL_PROGRESS, ...progressById[id], ...changes },
    }));
  }
}

function getResumeChanges(item: QueueItem): Partial<QueueItem> {
  return isSendable(item) ? {} : { status: 'waiting', rejection: undefined };
}
