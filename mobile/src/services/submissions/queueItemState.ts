import type { DeliveryState, QueuedPhoto, QueueItem, SendProgress } from '@/types/submissions';

export function isSendable(item: QueueItem): boolean {
  return item.status === 'waiting' || item.status === 'frozen';
}

export function getDeliveryState(item: QueueItem, progress?: SendProgress): DeliveryState {
  if (!isSendable(item)) return 'notSent';
  // Automatic retries stay `waiting`, so that the screen and its Retry button do not alternate.
  return progress?.failureCount ? 'waiting' : 'sending';
}

/** Lists the photos that the user can leave out to get `item` sent. */
export function listFailedPhotos(item: QueueItem, progress?: SendProgress): QueuedPhoto[] {
  const pendingPhotos = item.photos.filter((photo) => !photo.photoId);
  // Photos upload in order, so a refused photo is the first pending one.
  if (item.rejection?.reason === 'photo') return pendingPhotos.slice(0, 1);
  return item.status === 'waiting' && progress?.hasUploadFailed ? pendingPhotos : [];
}
