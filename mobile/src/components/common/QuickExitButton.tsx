import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useIsSupportFlow } from '@/hooks/useIsSupportFlow';
import { useQuickExit } from '@/hooks/useQuickExit';
import { createStyles, fonts, radius, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Renders nothing outside the support flow. */
export function QuickExitButton() {
  return useIsSupportFlow() ? <ExitButton /> : null;
}

function ExitButton() {
  const { t } = useTranslation();
  const exitToHome = useQuickExit();
  const styles = useStyles();

  function handlePress() {
    exitToHome();
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }

  return (
    <Touchable label={t('actions.quickExit')} onPress={handlePress} style={styles.button}>
      <Icon name="exit-run" size={18} color="onInverse" />
      <Text variant="control" color="onInverse" maxFontSizeMultiplier={1.2} style={styles.label}>
        {t('actions.quickExit')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
  label: { flexShrink: 1, fontFamily: fonts.bold },
}));
