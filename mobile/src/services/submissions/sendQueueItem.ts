import type { AxiosInstance } from 'axios';

import { ApiError } from '@/services/api/ApiError';
import { createAnonymousSession } from '@/services/api/auth';
import { uploadPhoto } from '@/services/api/media';
import {
  createComplaint,
  createMessage,
  createTipOff,
  type SubmissionRequestOptions,
} from '@/services/api/submissions';
import type { Adapters } from '@/types/adapters';
import type { QueueItem, SendProgress } from '@/types/submissions';

import {
  completeSubmission,
  completeUpdate,
  findQueueItem,
  updateQueueItem,
} from './submissionData';
import type { SubmissionRepository } from './SubmissionRepository';

const PHOTO_REFUSAL_STATUSES = [413, 415, 422];

export interface QueueDependencies {
  http: AxiosInstance;
  repository: SubmissionRepository;
  adapters: Pick<Adapters, 'encryption' | 'files'>;
}

interface Attempt {
  signal: AbortSignal;
  onUploadChange: (upload: SendProgress['upload']) => void;
}

/** Repeating the upload cannot succeed: the server refused the photo, or its file is missing. */
export class UnusablePhotoError extends Error {}

/** Makes one attempt. Each step is persisted before the next, so any step can be repeated. */
export async function sendQueueItem(
  dependencies: QueueDependencies,
  item: QueueItem,
  attempt: Attempt,
): Promise<void> {
  const token = await getOrCreateToken(dependencies, item.submissionId);
  for (const { fileName, photoId } of item.photos) {
    if (!photoId) await uploadQueuedPhoto(dependencies, item.id, fileName, token, attempt);
  }
  attempt.onUploadChange(undefined);
  if (attempt.signal.aborted) return;

  // Frozen before the POST, because the app can be killed while the request is in flight.
  const data = await dependencies.repository.commitChange((data) =>
    updateQueueItem(data, item.id, ({ status }) => ({
      status: status === 'waiting' ? 'frozen' : status,
    })),
  );
  const currentItem = findQueueItem(data, item.id);
  if (currentItem?.status === 'frozen') {
    await postFrozenItem(dependencies, currentItem, { token, signal: attempt.signal });
  }
}

async function getOrCreateToken(
  { http, repository }: QueueDependencies,
  submissionId: string,
): Promise<string> {
  const credentials = await repository.readCredentials(submissionId);
  if (credentials) return credentials.token;
  const { token } = await createAnonymousSession(http);
  assertResponseField(token, 'token');
  await repository.commitChange((data) => data, { credentialsById: { [submissionId]: { token } } });
  return token;
}

async function uploadQueuedPhoto(
  { http, repository, adapters }: QueueDependencies,
  itemId: string,
  fileName: string,
  token: string,
  { signal, onUploadChange }: Attempt,
): Promise<void> {
  const onProgress = (fraction: number) => onUploadChange({ fileName, fraction });
  onProgress(0);
  const dataUri = await repository.readPhoto(fileName);
  if (!dataUri) throw new UnusablePhotoError('The file of a queued photo is missing');

  const filePart = await adapters.files.createUploadPart(dataUri);
  const { photoId } = await uploadPhoto(http, filePart, { token, signal, onProgress }).catch(
    (error: unknown) => {
      if (error instanceof ApiError && PHOTO_REFUSAL_STATUSES.includes(error.status ?? 0)) {
        throw new UnusablePhotoError(`POST /media answered with status ${error.status}`);
      }
      throw error;
    },
  );
  assertResponseField(photoId, 'photoId');
  await repository.commitChange((data) =>
    updateQueueItem(data, itemId, ({ photos }) => ({
      photos: photos.map((photo) => (photo.fileName === fileName ? { fileName, photoId } : photo)),
    })),
  );
}

async function postFrozenItem(
  { http, repository }: QueueDependencies,
  item: QueueItem,
  options: SubmissionRequestOptions,
): Promise<void> {
  const { id, submissionId, payload } = item;
  const photoIds = item.photos.flatMap((photo) => photo.photoId ?? []);

  if (payload.kind === 'update') {
    const newMessage = { id, ...payload.fields, photoId: photoIds[0] };
    const message = await createMessage(http, submissionId, newMessage, options);
    assertResponseField(message.id, 'id');
    await repository.commitChange((data) => completeUpdate(data, item, message));
    return;
  }

  const receipt =
    payload.kind === 'tip'
      ? await createTipOff(http, { id, ...payload.fields, photoIds }, options)
      : await createComplaint(http, { id, ...payload.fields }, options);
  assertResponseField(receipt.pin, 'pin');
  await repository.commitChange((data) => completeSubmission(data, item, receipt), {
    credentialsById: { [id]: { token: options.token, pin: receipt.pin } },
  });
}

/** A proxy can answer 200 with an empty body, which must not count as an acknowledgement. */
function assertResponseField(value: unknown, fieldName: string): void {
  if (typeof value !== 'string') throw new Error(`The response has no ${fieldName}`);
}
