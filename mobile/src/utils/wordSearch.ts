import { normalizeSearchText } from './searchText';

function splitWords(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Equal for texts that differ only in letter case, accents, spaces or punctuation. */
export function createSearchKey(text: string): string {
  return splitWords(text).join('');
}

/** Applies the server's search rule to cached data: a key must contain every word of `query`. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = splitWords(query);
  return (searchKey) => words.length > 0 && words.every((word) => searchKey.includes(word));
}
