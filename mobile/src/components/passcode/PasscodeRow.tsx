import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { usePasscodeStatus } from '@/hooks/submissions/useSubmissionSession';

export function PasscodeRow() {
  const { t } = useTranslation('passcode');
  const navigation = useNavigation();
  const hasPasscode = usePasscodeStatus() !== 'disabled';
  return (
    <ListRow
      icon="lock-outline"
      tint={hasPasscode ? 'green' : 'grey'}
      title={t('title')}
      subtitle={t(hasPasscode ? 'statusOn' : 'statusOff')}
      onPress={() => navigation.navigate('Passcode')}
    />
  );
}
