import type { Province } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';

import type { SelectOption } from '@/components/common';
import { PROVINCES } from '@/config/provinces';

/** The nine provinces, after an `all` option labelled `allLabel`. */
export function useProvinceOptions(allLabel: string): SelectOption<Province | 'all'>[] {
  const { t } = useTranslation();
  return [
    { value: 'all', label: allLabel },
    ...PROVINCES.map((province) => ({ value: province, label: t(`provinces.${province}`) })),
  ];
}
