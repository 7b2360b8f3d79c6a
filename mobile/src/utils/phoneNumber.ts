const SEPARATORS = /[\s().\u2010-\u2015\u202a-\u202e-]/g;
const SOUTH_AFRICAN_NUMBER = /^(?:(?:\+|00)?270?|0)([1-8]\d{8})$/;
const FOREIGN_NUMBER = /^(?:\+|00)(?!27)([1-9]\d{7,14})$/;

/** Returns the E.164 form of `text`, or null. A number without a country code is South African. */
export function normalizePhoneNumber(text: string): string | null {
  const compactText = text.replace(/(\d\s*)\(0\)/, '$1').replace(SEPARATORS, '');
  const nationalNumber = SOUTH_AFRICAN_NUMBER.exec(compactText)?.[1];
  if (nationalNumber) return `+27${nationalNumber}`;
  const foreignNumber = FOREIGN_NUMBER.exec(compactText)?.[1];
  return foreignNumber ? `+${foreignNumber}` : null;
}
