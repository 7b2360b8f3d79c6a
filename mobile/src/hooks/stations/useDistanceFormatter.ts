import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

const MAX_FRACTIONAL_DISTANCE_KM = 99.95;

/** Returns a function that formats kilometres as "1.3 km" or "1,262 km". */
export function useDistanceFormatter(): (distanceKm: number) => string {
  const { t } = useTranslation('stations');
  const { formatNumber } = useFormatters();
  return (distanceKm) => {
    const fractionDigits = distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0;
    return t('distance', { distance: formatNumber(distanceKm, fractionDigits) });
  };
}
