import type { Alert } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';

import { getAlertAppearance } from '@/config/alertTypes';
import { useFormatters } from '@/hooks/useFormatters';

/** The icon, tint, type, region and age with which an alert or an EHW page is listed. */
export function useAlertSummary(alert: Alert) {
  const { t } = useTranslation(['alerts', 'common']);
  const { formatRelativeTime } = useFormatters();
  return {
    ...getAlertAppearance(alert),
    typeName: alert.module === 'ehw' ? t('ehw.title') : t(`types.${alert.type}`),
    regionName: alert.province ? t(`common:provinces.${alert.province}`) : t('nationwide'),
    relativeTime: formatRelativeTime(alert.publishedAt),
  };
}
