import type { Station } from '@qapha/api-types';

/** RFC 2426, section 4. An unescaped line break would start a new property. */
function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** Uses version 3.0, which the contacts apps of both platforms import. */
export function createStationVCard(station: Station, contactName: string): string {
  const name = escapeText(contactName);
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:;;;;',
    `FN:${name}`,
    `ORG:${name}`,
    ...station.phones.map((phone) => `TEL;TYPE=WORK,VOICE:${escapeText(phone)}`),
    ...(station.address ? [`ADR;TYPE=WORK:;;${escapeText(station.address)};;;;`] : []),
    `GEO:${station.lat};${station.lng}`,
    ...(station.hours ? [`NOTE:${escapeText(station.hours)}`] : []),
    'END:VCARD',
    '',
  ].join('\r\n');
}
