const numberFormat = new Intl.NumberFormat('en');

/** "12,345" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 tip-off" or "1,200 tip-offs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Counts as the server does: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns a Mantine form rule for a text of `minLength` to `maxLength` characters. */
export function validateLength(minLength: number, maxLength: number) {
  return (text: string): string | null => {
    const characterCount = countCharacters(text);
    if (characterCount > maxLength) return `Use at most ${formatNumber(maxLength)} characters.`;
    if (characterCount >= minLength) return null;
    return minLength === 1 ? 'Fill this in.' : `Use at least ${minLength} characters.`;
  };
}
