import type { PersonKind, Province } from '@qapha/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  EmptyState,
  Screen,
  SegmentedTabs,
  Select,
  SkeletonList,
  StaleDataBanner,
} from '@/components/common';
import { DebouncedSearchField } from '@/components/content/DebouncedSearchField';
import { PagedList } from '@/components/content/PagedList';
import { PersonCard } from '@/components/people/PersonCard';
import { usePeople } from '@/hooks/people/usePeople';
import { useProvinceOptions } from '@/hooks/useProvinceOptions';
import type { ScreenProps } from '@/navigation/types';
import { PERSON_KINDS } from '@/services/api/people';
import { spacing } from '@/theme';

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const { t } = useTranslation(['people', 'common']);
  const [kind, setKind] = useState<PersonKind>('missing');
  const [searchText, setSearchText] = useState('');
  const [province, setProvince] = useState<Province>();
  const provinceOptions = useProvinceOptions(t('allProvinces'));
  const query = usePeople({ kind, searchText, province });
  const isFiltered = Boolean(searchText || province);

  const filters = (
    <View style={styles.filters}>
      <SegmentedTabs
        label={t('title')}
        options={PERSON_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <View style={styles.searchRow}>
        <DebouncedSearchField label={t('search')} onSearch={setSearchText} style={styles.search} />
        <Select
          label={t('province')}
          isLabelHidden
          options={provinceOptions}
          value={province ?? 'all'}
          onChange={(value) => setProvince(value === 'all' ? undefined : value)}
          style={styles.province}
        />
      </View>
    </View>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="account-search-outline"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={province && { label: t('noMatches.action'), onPress: () => setProvince(undefined) }}
    />
  ) : (
    <EmptyState
      icon="account-check-outline"
      title={t(`empty.${kind}`)}
      message={t('empty.message')}
      action={{ label: t('common:actions.checkAgain'), onPress: query.refetch }}
    />
  );

  return (
    <Screen title={t('title')} banner={<StaleDataBanner query={query} />} isScrollable={false}>
      <PagedList
        query={query}
        header={filters}
        renderItem={(person) => (
          <PersonCard
            person={person}
            isPhotoPersisted={!isFiltered}
            onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
          />
        )}
        skeleton={<SkeletonList rowCount={3} imageSize={96} />}
        emptyState={emptyState}
        footer={kind === 'missing' ? <Banner message={t('noWaitingPeriod')} /> : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The search field takes the spare width; the picker grows only on a line of its own.
  search: { flexGrow: 1000, flexBasis: 168 },
  province: { flexGrow: 1 },
});
