import { AxiosError, CanceledError } from 'axios';

import { createHttpClient } from '@/services/api/httpClient';
import { uploadPhoto } from '@/services/api/media';
import { getRetryDelayMs } from '@/services/submissions/sendFailure';
import { ApiError } from '@/services/api/ApiError';

const PHOTO_BYTE_COUNT = 300_000;
/** 100 kbit/s. */
const BYTES_PER_SECOND = 12_500;

describe('an upload', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Starts an upload over a transport that the test drives. */
  async function startUpload() {
    const http = createHttpClient('', jest.fn());
    const upload = { outcome: 'pending' };
    http.defaults.adapter = (config) =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
        if (config.timeout) setTimeout(() => reject(new AxiosError()), config.timeout);
        upload.reportProgress = (loaded) => config.onUploadProgress({ loaded });
        upload.sendResponse = () =>
          resolve({ status: 201, data: '{"photoId":"id"}', headers: {}, config });
      });
    upload.completion = uploadPhoto(http, 'jpeg', { token: 'token', onProgress: jest.fn() }).then(
      () => (upload.outcome = 'completed'),
      () => (upload.outcome = 'failed'),
    );
    await jest.advanceTimersByTimeAsync(0);
    return upload;
  }

  it('of 300 KB at 100 kbit/s completes', async () => {
    const upload = await startUpload();

    for (let loaded = 0; loaded < PHOTO_BYTE_COUNT; loaded += BYTES_PER_SECOND) {
      upload.reportProgress(loaded);
      await jest.advanceTimersByTimeAsync(1000);
    }
    upload.sendResponse();

    expect(await upload.completion).toBe('completed');
  });

  it('of 300 KB at 100 kbit/s completes when the socket buffer accepts it all at once', async () => {
    const upload = await startUpload();

    upload.reportProgress(PHOTO_BYTE_COUNT);
    await jest.advanceTimersByTimeAsync((PHOTO_BYTE_COUNT / BYTES_PER_SECOND) * 1000);
    upload.sendResponse();

    expect(await upload.completion).toBe('completed');
  });

  it('fails after 15 s without progress', async () => {
    const upload = await startUpload();
    await jest.advanceTimersByTimeAsync(5000);
    upload.reportProgress(BYTES_PER_SECOND);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(upload.outcome).toBe('pending');
    await jest.advanceTimersByTimeAsync(1);
    expect(upload.outcome).toBe('failed');
  });
});

describe('the retry delay', () => {
  it.each([
    ['the first failure', 1, undefined, 2000],
    ['the third failure', 3, undefined, 8000],
    ['any number of failures', 5000, undefined, 300_000],
    ['Retry-After: 30', 1, 30, 30_000],
  ])('after %s', (_name, failureCount, retryAfterSeconds, expectedMs) => {
    const error = new ApiError('response', { status: 503, retryAfterSeconds });

    const delayMs = getRetryDelayMs(failureCount, error);

    expect(delayMs).toBeGreaterThanOrEqual(expectedMs);
    expect(delayMs).toBeLessThanOrEqual(expectedMs * 1.25);
  });
});
