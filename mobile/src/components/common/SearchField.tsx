import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStyles, radius, sizes, spacing, useTheme } from '@/theme';

import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The accessibility label, and the placeholder where it fits. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  /** An `IconButton` shown first; the search icon then moves to the end. */
  leading?: ReactNode;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  leading,
  isFloating,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const [isFocused, setIsFocused] = useState(false);
  const searchIcon = (
    <View style={styles.searchIcon}>
      <Icon name="magnify" color="textSecondary" />
    </View>
  );

  return (
    <View
      style={[
        inputStyles.frame,
        styles.row,
        isFloating && styles.floating,
        isFocused && inputStyles.focused,
        style,
      ]}
    >
      {leading ?? searchIcon}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isCompactLayout ? t('actions.search') : label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={[inputStyles.text, styles.input]}
      />
      {value ? (
        <IconButton
          icon="close"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : (
        leading && searchIcon
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  floating: { borderColor: colors.card, borderRadius: radius.pill, ...shadows.floating },
  searchIcon: { width: 40, alignItems: 'center' },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
}));
