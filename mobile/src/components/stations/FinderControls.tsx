import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChip, IconButton } from '@/components/common';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { DebouncedSearchField } from '@/components/content/DebouncedSearchField';
import { useIsSupportFlow } from '@/hooks/useIsSupportFlow';
import { GUTTER, spacing } from '@/theme';
import type { StationFilter } from '@/utils/stations/stationResults';

interface FinderControlsProps {
  filter: StationFilter;
  onFilterChange: (filter: StationFilter) => void;
  onSearch: (searchText: string) => void;
  onSearchFocus: () => void;
}

const FILTERS: StationFilter[] = ['all', 'station', 'victimSupport', 'satellite'];

/** The search pill and facility filters that float over the map. */
export function FinderControls({
  filter,
  onFilterChange,
  onSearch,
  onSearchFocus,
}: FinderControlsProps) {
  const { t } = useTranslation(['stations', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSupportFlow = useIsSupportFlow();
  const backButton = (
    <IconButton icon="arrow-left" label={t('common:actions.back')} onPress={navigation.goBack} />
  );

  return (
    <View style={!isSupportFlow && { paddingTop: insets.top }}>
      {/* The shared header keeps Quick exit where it is on every other screen of the flow. */}
      {isSupportFlow && <ScreenHeader title={t('title')} />}
      <DebouncedSearchField
        label={t('search')}
        leading={isSupportFlow ? undefined : backButton}
        onSearch={onSearch}
        onFocus={onSearchFocus}
        isFloating
        style={styles.search}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('filterLabel')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filters}
      >
        {FILTERS.map((option) => (
          <FilterChip
            key={option}
            label={t(`filters.${option}`)}
            isSelected={option === filter}
            onPress={() => onFilterChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: spacing.md, marginHorizontal: GUTTER },
  filters: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
