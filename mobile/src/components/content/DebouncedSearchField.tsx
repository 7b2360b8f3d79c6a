import { useEffect, useEffectEvent, useState } from 'react';
import type { ComponentProps } from 'react';

import { SearchField } from '@/components/common';

interface DebouncedSearchFieldProps extends Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> {
  onSearch: (searchText: string) => void;
}

const DEBOUNCE_DELAY_MS = 350;

/** Holds the typed text, so that a keystroke neither re-renders the screen nor sends a request. */
export function DebouncedSearchField({ onSearch, ...fieldProps }: DebouncedSearchFieldProps) {
  const [text, setText] = useState<string>();
  const searchText = text?.trim();
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (searchText === undefined) return undefined;
    const timeout = setTimeout(() => reportSearch(searchText), searchText ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timeout);
  }, [searchText]);

  return <SearchField {...fieldProps} value={text ?? ''} onChangeText={setText} />;
}
