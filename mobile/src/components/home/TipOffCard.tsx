import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconBox, Text } from '@/components/common';
import { useIsCompactLayout, useIsNarrowLayout } from '@/hooks/useIsCompactLayout';
import { createStyles, spacing } from '@/theme';

interface TipOffCardProps {
  onPress: () => void;
}

export function TipOffCard({ onPress }: TipOffCardProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const hasArrow = !useIsNarrowLayout();
  return (
    <Card label={t('tipOff.title')} onPress={onPress} style={styles.card}>
      {!isCompactLayout && <IconBox icon="shield-lock-outline" tint="brand" size={56} />}
      <View style={styles.text}>
        <Text variant="header">{t('tipOff.title')}</Text>
        <Text variant="secondary">{t('tipOff.subtitle')}</Text>
      </View>
      {hasArrow && <IconBox icon="arrow-right" isRound />}
    </Card>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 18,
    ...shadows.floating,
  },
  text: { flex: 1 },
}));
