import { i18n } from '@/i18n';

import { ApiError } from './ApiError';

/** Describes a failure in the user's language. Screens handle their own problem codes first. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    if (error.kind === 'network') return i18n.t('errors.network');
    if (error.kind === 'timeout') return i18n.t('errors.timeout');
    if (error.status === 429) return i18n.t('errors.rateLimited');
  }
  return i18n.t('errors.unexpected');
}
