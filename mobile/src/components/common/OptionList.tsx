import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { normalizeSearchText } from '@/utils/searchText';

import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { EmptyState } from './StateViews';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value extends string> {
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  isSearchable: boolean;
  onSelect: (value: Value) => void;
}

function ignoreStateChange(): void {}

/**
 * The picker's list, permanently open inside a `Sheet`. The picker's own modal is not used because
 * it has no slot for Quick exit and ignores Android's safe areas.
 */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  isSearchable,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const indexedOptions = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        searchText: normalizeSearchText(`${option.label} ${option.description ?? ''}`),
      })),
    [options],
  );
  const normalizedQuery = normalizeSearchText(query);
  const matches = indexedOptions.filter(({ searchText }) => searchText.includes(normalizedQuery));

  return (
    <>
      {isSearchable && (
        <SearchField label={t('actions.search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('states.noMatchesTitle')}
          message={t('states.noMatchesMessage')}
        />
      ) : (
        <DropDownPicker
          open
          setOpen={ignoreStateChange}
          value={value}
          setValue={ignoreStateChange}
          items={matches}
          listMode="FLATLIST"
          dropDownDirection="BOTTOM"
          props={{ style: styles.trigger }}
          containerStyle={styles.shrinkable}
          dropDownContainerStyle={styles.listContainer}
          flatListProps={{
            role: 'radiogroup',
            'aria-label': label,
            keyboardShouldPersistTaps: 'handled',
            initialNumToRender: 20,
            style: styles.shrinkable,
          }}
          renderListItem={(row) => (
            <OptionRow
              {...row.item}
              label={row.label}
              isSelected={row.isSelected}
              onPress={() => onSelect(row.value)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { display: 'none' },
  shrinkable: { flexShrink: 1 },
  listContainer: {
    position: 'relative',
    top: 0,
    flexShrink: 1,
    maxHeight: '100%',
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
