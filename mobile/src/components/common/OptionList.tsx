import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import type { RenderListItemPropsInterface } from 'react-native-dropdown-picker';

import { spacing } from '@/theme';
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

const SelectHandlerContext = createContext<((value: string) => void) | null>(null);

function ignoreStateChange(): void {}

// The picker uses this as a component type. An inline function would remount every row on each
// render and lose a press in progress.
function PickerRow({ item, label, value, isSelected }: RenderListItemPropsInterface<string>) {
  const selectValue = useContext(SelectHandlerContext);
  return (
    <OptionRow
      {...item}
      label={label}
      isSelected={isSelected}
      onPress={() => selectValue?.(value)}
    />
  );
}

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

  function selectValue(selectedValue: string) {
    const selectedOption = options.find((option) => option.value === selectedValue);
    if (selectedOption) onSelect(selectedOption.value);
  }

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
        <SelectHandlerContext value={selectValue}>
          <DropDownPicker<string>
            open
            setOpen={ignoreStateChange}
            value={value}
            setValue={ignoreStateChange}
            items={matches}
            listMode="FLATLIST"
            dropDownDirection="BOTTOM"
            props={{ style: styles.trigger }}
            containerStyle={styles.container}
            dropDownContainerStyle={styles.listContainer}
            flatListProps={{
              role: 'radiogroup',
              'aria-label': label,
              keyboardShouldPersistTaps: 'handled',
              initialNumToRender: 20,
              style: styles.shrinkable,
            }}
            renderListItem={PickerRow}
          />
        </SelectHandlerContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { display: 'none' },
  shrinkable: { flexShrink: 1 },
  // Offsets the rows' padding, which aligns their text with the sheet's title.
  container: { flexShrink: 1, width: 'auto', marginHorizontal: -spacing.md },
  listContainer: {
    position: 'relative',
    top: 0,
    flexShrink: 1,
    maxHeight: '100%',
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
