import { waitFor } from '@testing-library/react-native';

import { createHttpClient } from '@/services/api/httpClient';
import { PrivateStorage } from '@/services/storage/PrivateStorage';
import { SubmissionSession } from '@/services/submissions/SubmissionSession';

import { createFakeDevice, SAMPLE_PHOTO } from '../../support/fakeDevice';
import { server } from './memoryServer';

export const DESCRIPTION = 'A white bakkie stops behind the taxi rank.';

const sessions = [];
afterEach(() => sessions.splice(0).forEach(({ queue }) => queue.stopSending()));

/** Creates the services of one app launch, without any screen. */
export function createSession({ adapters = createFakeDevice().adapters, httpAdapter } = {}) {
  const http = createHttpClient(server.url, () => Promise.reject(new Error('Device token used')));
  if (httpAdapter) http.defaults.adapter = httpAdapter;
  const session = new SubmissionSession(http, adapters, new PrivateStorage(adapters));
  sessions.push(session);
  return session;
}

export async function openSession(options) {
  const session = createSession(options);
  await session.openSession();
  return session;
}

export function createPhotos(photoCount) {
  return Array.from({ length: photoCount }, () => ({
    fileName: crypto.randomUUID(),
    dataUri: SAMPLE_PHOTO,
  }));
}

export function createTipOffContent({ photoCount = 0, description = DESCRIPTION } = {}) {
  const fields = { anonymous: true, category: 'drugs', description };
  return { payload: { kind: 'tip', fields }, photos: createPhotos(photoCount) };
}

export function createUpdateContent(submissionId, body, photoCount = 0) {
  return {
    submissionId,
    payload: { kind: 'update', fields: { body } },
    photos: createPhotos(photoCount),
  };
}

export function waitForEmptyQueue({ repository }) {
  return waitFor(() => expect(repository.getData().queue).toEqual([]));
}

/** Waits until an attempt has failed, and returns the item. */
export async function waitForFailure({ queue, repository }, id) {
  await waitFor(() => expect(queue.progressStore.getState()[id].failureCount).toBeGreaterThan(0));
  return repository.getData().queue.find((item) => item.id === id);
}

export async function deliverTipOff(session, options) {
  const id = await session.queue.enqueueItem(createTipOffContent(options));
  await waitForEmptyQueue(session);
  return id;
}
