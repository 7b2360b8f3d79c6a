const NO_BREAK_SPACE = '\u00a0';

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Keeps a phone or case number on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Joins the non-empty `parts` with a middle dot that never starts a line. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}
