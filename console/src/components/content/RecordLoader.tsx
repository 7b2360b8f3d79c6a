import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';

interface RecordLoaderProps<Item> {
  title: string;
  parent: { to: string; label: string };
  query: UseQueryResult<Item>;
  /** Renders a whole page. */
  children: (record: Item) => ReactNode;
}

/** Shows the loading or error state in a page of its own until the record is available. */
export function RecordLoader<Item>({ title, parent, query, children }: RecordLoaderProps<Item>) {
  if (query.data) return children(query.data);

  return (
    <Page title={title} parent={parent}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
