import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSupportFlow } from '@/hooks/useIsSupportFlow';
import { createStyles, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { QuickExitButton } from './QuickExitButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  /** Without a title the header is only the top inset and, in the support flow, Quick exit. */
  title?: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSupportFlow = useIsSupportFlow();
  const styles = useStyles();
  const hasTitle = title !== undefined;

  return (
    <View style={[styles.header, hasTitle && styles.titledHeader, { paddingTop: insets.top }]}>
      {hasTitle && (
        <View style={styles.titleBar}>
          <IconButton icon="arrow-left" label={t('actions.back')} onPress={navigation.goBack} />
          <Text
            role="heading"
            variant="header"
            numberOfLines={2}
            // Beside Quick exit, a larger title would break inside a word.
            maxFontSizeMultiplier={isSupportFlow ? 1 : 1.3}
            isCentered={!isSupportFlow}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={!isSupportFlow && styles.action}>{action}</View>
        </View>
      )}
      {isSupportFlow && (
        <View style={styles.quickExit}>
          <QuickExitButton />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  titledHeader: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  titleBar: {
    flex: 1,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.xs },
  action: { minWidth: sizes.touchTarget },
  quickExit: { paddingVertical: spacing.xs, paddingRight: spacing.md },
}));
