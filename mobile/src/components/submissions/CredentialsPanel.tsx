import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { IconButton, Skeleton, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles, radius, spacing, useTheme } from '@/theme';

const DIGIT_HEIGHT = 56;

interface CredentialsPanelProps {
  reference: string;
  /** Undefined while it is being read. */
  pin?: string;
}

export function CredentialsPanel({ reference, pin }: CredentialsPanelProps) {
  const { t } = useTranslation('submissions');
  const { colors } = useTheme();
  const styles = useStyles();
  const [isCopied, setIsCopied] = useState(false);
  const copiedMessage = isCopied ? t('receipt.referenceCopied') : undefined;
  useAnnouncement(copiedMessage);

  return (
    <View style={styles.panel}>
      <View style={styles.referenceRow}>
        <View
          accessible
          role="img"
          aria-label={`${t('receipt.reference')} ${[...reference].join(', ')}`}
          style={styles.reference}
        >
          <Text variant="label">{t('receipt.reference')}</Text>
          <Text
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {reference}
          </Text>
        </View>
        {/* The PIN is not copied: keyboards keep a clipboard history that the app cannot erase. */}
        <IconButton
          icon={isCopied ? 'check' : 'content-copy'}
          label={t('receipt.copyReference')}
          variant="tonal"
          onPress={() => void Clipboard.setStringAsync(reference).then(setIsCopied)}
        />
      </View>
      {copiedMessage && (
        <Text variant="captionStrong" color="green">
          {copiedMessage}
        </Text>
      )}
      <Svg width="100%" height={2} aria-hidden>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <View style={styles.pin}>
        <Text variant="label">{t('receipt.pin')}</Text>
        {pin ? (
          <View
            accessible
            role="img"
            aria-label={`${t('receipt.pin')} ${[...pin].join(' ')}`}
            style={styles.digits}
          >
            {[...pin].map((digit, index) => (
              <View key={index} style={styles.digit}>
                <Text variant="display" maxFontSizeMultiplier={1.2}>
                  {digit}
                </Text>
              </View>
            ))}
          </View>
        ) : (
          <Skeleton height={DIGIT_HEIGHT} borderRadius={radius.box} />
        )}
      </View>
      <Text variant="secondary">{t('receipt.advice')}</Text>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  panel: { gap: spacing.lg },
  referenceRow: { flexDirection: 'row', alignItems: 'center' },
  reference: { flex: 1, gap: 2 },
  code: { letterSpacing: 1 },
  pin: { gap: spacing.sm },
  digits: { flexDirection: 'row', gap: 6 },
  digit: {
    flex: 1,
    height: DIGIT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
    backgroundColor: tints.grey.fill,
  },
}));
