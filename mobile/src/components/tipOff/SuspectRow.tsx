import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common';
import { FormTextField } from '@/components/forms/FormTextField';
import { MAX_SUSPECT_INFO_LENGTH } from '@/config/submissionLimits';
import { spacing } from '@/theme';
import type { TipOffFormValues } from '@/types/submissions';

export function SuspectRow() {
  const { t } = useTranslation('tipOff');
  const value = useWatch<TipOffFormValues, 'suspectInfo'>({ name: 'suspectInfo' });
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || value !== '';

  return (
    <View style={isExpanded && styles.expanded}>
      <ListRow
        icon="account-outline"
        tint={value ? 'green' : 'blue'}
        title={t('who.title')}
        subtitle={t('who.placeholder')}
        onPress={isExpanded ? undefined : () => setIsOpened(true)}
      />
      {isExpanded && (
        <FormTextField
          name="suspectInfo"
          label={t('who.placeholder')}
          isLabelHidden
          hint={t('who.hint')}
          characterLimit={MAX_SUSPECT_INFO_LENGTH}
          counterThreshold={0}
          autoFocus={isOpened}
          onFocus={() => setIsOpened(true)}
          multiline
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { gap: spacing.xs, paddingBottom: spacing.md },
});
