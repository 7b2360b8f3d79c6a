import { i18n } from '@/i18n';

import { showToast } from './toast';

/** Reports a failed write to private storage. */
export function showSaveError(): void {
  showToast({ type: 'error', message: i18n.t('submissions:saveFailed') });
}
