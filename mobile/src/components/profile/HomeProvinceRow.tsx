import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet, Text } from '@/components/common';
import { OptionList } from '@/components/common/OptionList';
import { useProfile, useProfileActions } from '@/hooks/profile/useProfile';
import { useProvinceOptions } from '@/hooks/useProvinceOptions';

export function HomeProvinceRow() {
  const { t } = useTranslation('profile');
  const { updateProfile } = useProfileActions();
  const [isOpen, setIsOpen] = useState(false);
  const options = useProvinceOptions(t('province.all'));
  const selectedValue = useProfile().profile.province ?? 'all';

  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={t('province.title')}
        subtitle={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('province.title')}
        onClose={() => setIsOpen(false)}
        isScrollable={false}
      >
        <Text variant="secondary">{t('province.explanation')}</Text>
        <OptionList
          label={t('province.title')}
          options={options}
          value={selectedValue}
          isSearchable={false}
          onSelect={(value) => {
            setIsOpen(false);
            if (value === selectedValue) return;
            void updateProfile(() => ({ province: value === 'all' ? undefined : value }));
          }}
        />
      </Sheet>
    </>
  );
}
