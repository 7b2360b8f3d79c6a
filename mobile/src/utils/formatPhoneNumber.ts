/** Formats a South African E.164 number as "011 555 0101". Other numbers are unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+27(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
