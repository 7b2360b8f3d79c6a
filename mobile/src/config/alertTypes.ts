import type { Alert, AlertType } from '@qapha/api-types';

import type { Tint } from '@/theme';
import type { IconName } from '@/types/icons';

interface AlertAppearance {
  icon: IconName;
  tint: Tint;
}

/** Each alert type is also a notification topic. */
export const ALERT_TYPES: AlertType[] = ['protest', 'event', 'mission', 'wanted', 'general'];

export const ALERT_APPEARANCES: Record<AlertType, AlertAppearance> = {
  protest: { icon: 'bullhorn-outline', tint: 'amber' },
  event: { icon: 'calendar-star', tint: 'green' },
  mission: { icon: 'shield-check-outline', tint: 'blue' },
  wanted: { icon: 'account-search-outline', tint: 'violet' },
  general: { icon: 'bell-outline', tint: 'amber' },
};

export function getAlertAppearance({ module, type }: Alert): AlertAppearance {
  return module === 'ehw' ? { icon: 'heart-pulse', tint: 'green' } : ALERT_APPEARANCES[type];
}
