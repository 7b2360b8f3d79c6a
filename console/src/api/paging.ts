import type { InfiniteData } from '@tanstack/react-query';

interface CursorPage {
  nextCursor?: string | null;
}

/** `useInfiniteQuery` options for a list of the form `{items, nextCursor}`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: CursorPage) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
