import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '@/utils/formatters';
import type { Formatters } from '@/utils/formatters';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
}
