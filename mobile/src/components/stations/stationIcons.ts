import type { StationKind } from '@qapha/api-types';

import type { IconName } from '@/types/icons';

export const STATION_ICONS: Record<StationKind, IconName> = {
  station: 'shield-home',
  victimSupport: 'hand-heart',
  satellite: 'office-building',
};
