import { CloseButton, TextInput, type TextInputProps } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { type Ref, useState } from 'react';

import { Icon } from './Icon';

const DEBOUNCE_DELAY_MS = 250;

interface SearchInputProps extends Omit<TextInputProps, 'label' | 'value' | 'onChange'> {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  /** Called once typing pauses or the field loses focus. */
  onSearch: (text: string) => void;
  ref?: Ref<HTMLInputElement>;
}

export function SearchInput({
  label,
  value,
  onSearch,
  rightSection,
  ...inputProps
}: SearchInputProps) {
  // Holds the typed text until `value` catches up with it.
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === value) setPendingText(null);
  const debouncedSearch = useDebouncedCallback(onSearch, DEBOUNCE_DELAY_MS);
  const text = pendingText ?? value;

  function changeText(newText: string) {
    setPendingText(newText);
    debouncedSearch(newText);
  }

  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoComplete="off"
      value={text}
      onChange={(event) => changeText(event.currentTarget.value)}
      onBlur={debouncedSearch.flush}
      leftSection={<Icon path={mdiMagnify} />}
      rightSection={
        text ? (
          <CloseButton aria-label="Clear search" onClick={() => changeText('')} />
        ) : (
          rightSection
        )
      }
      rightSectionPointerEvents={text ? 'all' : 'none'}
      {...inputProps}
    />
  );
}
