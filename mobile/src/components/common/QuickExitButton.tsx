import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsSupportFlow } from '@/hooks/useIsSupportFlow';
import { useServices } from '@/hooks/useServices';
import { createStyles, fonts, radius, sizes, spacing } from '@/theme';
import { hideToast } from '@/utils/toast';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Replaces the whole stack with Home. Renders nothing outside the support flow. */
export function QuickExitButton() {
  const { t } = useTranslation();
  const { navigationRef } = useServices();
  const styles = useStyles();
  if (!useIsSupportFlow()) return null;

  function exitToHome() {
    navigationRef.reset({ index: 0, routes: [{ name: 'Home' }] });
    Keyboard.dismiss();
    hideToast();
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }

  return (
    <Touchable label={t('actions.quickExit')} onPress={exitToHome} style={styles.button}>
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
