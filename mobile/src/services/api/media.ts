import type { UploadedPhoto } from '@qapha/api-types';
import type { AxiosInstance } from 'axios';

import { createBearerHeaders } from './auth';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import type { SubmissionRequestOptions } from './submissions';

/** 50 kbit/s. */
const MIN_BYTES_PER_MS = 6.25;

interface UploadOptions extends SubmissionRequestOptions {
  onProgress: (fraction: number) => void;
}

/** Has no total timeout: it is cancelled after `REQUEST_TIMEOUT_MS` without progress. */
export async function uploadPhoto(
  http: AxiosInstance,
  filePart: Blob,
  { token, signal, onProgress }: UploadOptions,
): Promise<UploadedPhoto> {
  const form = new FormData();
  form.append('file', filePart);

  const controller = new AbortController();
  let timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  function abortUpload(): void {
    clearTimeout(timer);
    controller.abort();
  }
  if (signal?.aborted) abortUpload();
  signal?.addEventListener('abort', abortUpload);

  const startedAt = Date.now();
  try {
    const response = await http.post<UploadedPhoto>('/media', form, {
      headers: { ...createBearerHeaders(token), 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ loaded, progress = 0 }) => {
        // `loaded` counts bytes written to the socket buffer, which can hold a whole photo. On a
        // slow link those bytes are still in transit long after the last progress event.
        const remainingTransitMs = startedAt + loaded / MIN_BYTES_PER_MS - Date.now();
        clearTimeout(timer);
        timer = setTimeout(abortUpload, Math.max(REQUEST_TIMEOUT_MS, remainingTransitMs));
        onProgress(progress);
      },
    });
    return response.data;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
