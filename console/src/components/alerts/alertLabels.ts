import {
  mdiAccountSearchOutline,
  mdiBellOutline,
  mdiBullhornOutline,
  mdiCalendarStar,
  mdiShieldCheckOutline,
} from '@mdi/js';
import type { AlertType, Province } from '@qapha/api-types';

import type { Tint } from '@/theme/colors';
import { PROVINCE_LABELS } from '@/utils/labels';

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  general: 'General alert',
  protest: 'Protest action',
  event: 'Event',
  mission: 'Mission',
  wanted: 'Wanted person',
};

export const ALERT_TYPE_STYLES: Record<AlertType, { icon: string; tint: Tint }> = {
  general: { icon: mdiBellOutline, tint: 'amber' },
  protest: { icon: mdiBullhornOutline, tint: 'amber' },
  event: { icon: mdiCalendarStar, tint: 'green' },
  mission: { icon: mdiShieldCheckOutline, tint: 'blue' },
  wanted: { icon: mdiAccountSearchOutline, tint: 'violet' },
};

export function formatRegion(province?: Province | ''): string {
  return province ? PROVINCE_LABELS[province] : 'Nationwide';
}
