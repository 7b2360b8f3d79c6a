import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeliveryState } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';
import { hideToast, showToast } from '@/utils/toast';

import { useSubmissionSession } from './useSubmissionSession';

/**
 * Returns the Retry action of a queue item, and shows a notice when that retry fails. The notice
 * closes with the caller, so that it never reveals a report on another screen.
 */
export function useManualRetry(itemId: string, deliveryState: DeliveryState): () => void {
  const { t } = useTranslation(['submissions', 'common']);
  const { queue } = useSubmissionSession();
  const [retryCount, setRetryCount] = useState(0);
  const retryItem = useCallback(() => {
    queue.retryItem(itemId).then(() => setRetryCount((count) => count + 1), showSaveError);
  }, [queue, itemId]);

  useEffect(() => {
    if (retryCount === 0 || deliveryState !== 'waiting') return;
    const action = { label: t('common:actions.retry'), onPress: retryItem };
    showToast({ type: 'error', message: t('pending.retryFailed'), action });
    return hideToast;
  }, [retryCount, deliveryState, retryItem, t]);

  return retryItem;
}
