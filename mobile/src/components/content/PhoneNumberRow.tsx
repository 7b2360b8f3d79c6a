import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { formatPhoneNumber } from '@/utils/formatPhoneNumber';
import { callNumber } from '@/utils/links';

interface PhoneNumberRowProps {
  /** In E.164. */
  phoneNumber: string;
}

export function PhoneNumberRow({ phoneNumber }: PhoneNumberRowProps) {
  const { t } = useTranslation();
  const number = formatPhoneNumber(phoneNumber);
  return (
    <ListRow
      icon="phone-outline"
      tint="green"
      title={number}
      accessibilityLabel={t('callNumber', { number })}
      onPress={() => callNumber(phoneNumber)}
    />
  );
}
