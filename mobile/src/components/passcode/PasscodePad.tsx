import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { PASSCODE_LENGTH } from '@/services/passcode/PasscodeLock';
import { createStyles, radius, spacing, typography } from '@/theme';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_WIDTH = 80;
const KEY_HEIGHT = 62;

interface PasscodePadProps {
  title: string;
  hint: string;
  error?: string;
  isDisabled?: boolean;
  onComplete: (passcode: string) => void;
}

/** The app's own keypad, so that a third-party keyboard never receives the passcode. */
export function PasscodePad({ title, hint, error, isDisabled, onComplete }: PasscodePadProps) {
  const { t } = useTranslation('passcode');
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const visibleError = digits === '' ? error : undefined;
  useAnnouncement(visibleError ?? title);

  function appendDigit(digit: string): void {
    const passcode = digits + digit;
    const isComplete = passcode.length === PASSCODE_LENGTH;
    setDigits(isComplete ? '' : passcode);
    if (isComplete) onComplete(passcode);
  }

  return (
    <View style={styles.container}>
      <Text role="heading" variant="header" isCentered>
        {title}
      </Text>
      <Text color={visibleError ? 'red' : 'textSecondary'} isCentered style={styles.message}>
        {visibleError ?? hint}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('progress', { enteredCount: digits.length, length: PASSCODE_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            label={digit}
            disabled={isDisabled}
            onPress={() => appendDigit(digit)}
            style={[styles.key, styles.digitKey]}
          >
            <Text variant="display" style={styles.digit}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          label={t('deleteDigit')}
          disabled={digits === ''}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  // Two lines, so that the keys do not move when the first digit clears an error.
  message: { minHeight: 2 * typography.body.lineHeight },
  dots: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  filledDot: { borderColor: colors.focus, backgroundColor: colors.focus },
  keys: {
    // One spare point, so that rounding to physical pixels cannot wrap the third key.
    width: 3 * KEY_WIDTH + 2 * spacing.md + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  key: { width: KEY_WIDTH, height: KEY_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: radius.card, backgroundColor: colors.card, ...shadows.card },
  digit: { fontSize: 24 },
}));
