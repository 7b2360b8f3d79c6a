import type { TipOffCategory } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ListRow, Sheet } from '@/components/common';
import { SUPPORT_TIMEOUT_MINUTES } from '@/config/supportContent';

interface ReportSheetProps {
  isVisible: boolean;
  onSelect: (category: TipOffCategory) => void;
  onClose: () => void;
}

const CATEGORIES = [
  { category: 'familyViolence', icon: 'home-alert-outline' },
  { category: 'sexualOffence', icon: 'hand-back-left-outline' },
  { category: 'childAbuse', icon: 'human-child' },
] as const;

export function ReportSheet({ isVisible, onSelect, onClose }: ReportSheetProps) {
  const { t } = useTranslation('support');
  return (
    <Sheet isVisible={isVisible} title={t('reportSheet.title')} onClose={onClose}>
      <View>
        {CATEGORIES.map(({ category, icon }) => (
          <ListRow
            key={category}
            title={t(`reportSheet.${category}`)}
            icon={icon}
            tint="violet"
            onPress={() => onSelect(category)}
          />
        ))}
      </View>
      <Banner
        tint="green"
        icon="incognito"
        message={t('reportSheet.notSaved', { timeoutMinutes: SUPPORT_TIMEOUT_MINUTES })}
      />
    </Sheet>
  );
}
