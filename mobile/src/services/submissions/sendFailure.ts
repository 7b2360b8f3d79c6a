import { ApiError } from '@/services/api/ApiError';
import type { QueueItem, Rejection } from '@/types/submissions';

import { UnusablePhotoError } from './sendQueueItem';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** Spreads out the retries of all phones after an outage. */
const MAX_JITTER_FRACTION = 0.25;

/** Returns the changes that `error` makes to `item`, or undefined to retry it unchanged. */
export function getFailureChanges(item: QueueItem, error: unknown): Partial<QueueItem> | undefined {
  if (error instanceof UnusablePhotoError) return createRejection({ reason: 'photo' });
  // A response without a problem code came from a proxy and says nothing about the item.
  if (!(error instanceof ApiError) || error.isRetryable || !error.code) return undefined;

  const { fieldErrors } = error;
  if ('photoIds' in fieldErrors || 'photoId' in fieldErrors) {
    // The server deleted uploads that stayed unattached, so they are uploaded again.
    return { status: 'waiting', photos: item.photos.map(({ fileName }) => ({ fileName })) };
  }
  return createRejection({ reason: 'invalid', fieldErrors });
}

export function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  return Math.max(backoffMs, retryAfterMs) * (1 + Math.random() * MAX_JITTER_FRACTION);
}

function createRejection(rejection: Rejection): Partial<QueueItem> {
  return { status: 'rejected', rejection };
}
