import type { Problem } from '@qapha/api-types';
import { AxiosError, isCancel } from 'axios';

export type ApiErrorKind = 'network' | 'timeout' | 'cancelled' | 'response';

interface ApiErrorDetails extends Partial<Pick<Problem, 'status' | 'code' | 'fieldErrors'>> {
  retryAfterSeconds?: number;
}

/** A failed request. It holds no URL, token or body, so it is safe to cache and to report. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: Problem['code'];
  readonly fieldErrors: NonNullable<Problem['fieldErrors']>;
  readonly retryAfterSeconds?: number;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`API request failed: kind=${kind}, status=${details.status ?? 'none'}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.fieldErrors = details.fieldErrors ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    const { status } = this;
    return status === undefined || status === 408 || status === 429 || status >= 500;
  }
}

/** The body is partial because a proxy's error page is not a problem document. */
export function convertAxiosError(error: AxiosError<Partial<Problem> | undefined>): ApiError {
  const { response, code } = error;
  // A connection lost while the body streams leaves a response with a success status.
  if (response && response.status >= 300) {
    return new ApiError('response', {
      status: response.status,
      code: response.data?.code,
      fieldErrors: response.data?.fieldErrors,
      retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    });
  }
  if (isCancel(error)) return new ApiError('cancelled');
  // React Native on Android reports OkHttp's call timeout as a network error with this text.
  const isTimeout = code === AxiosError.ETIMEDOUT || error.request?.responseText === 'timeout';
  return new ApiError(isTimeout ? 'timeout' : 'network');
}
