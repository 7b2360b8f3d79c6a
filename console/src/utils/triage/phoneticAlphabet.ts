const CODE_WORDS = (
  'Alpha Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliet Kilo Lima Mike November Oscar ' +
  'Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'
).split(' ');

/** "TP7K" becomes "Tango · Papa · 7 · Kilo". */
export function spellPhonetically(code: string): string {
  return [...code]
    .map((character) => CODE_WORDS.find((word) => word.startsWith(character)) ?? character)
    .join(' · ');
}
