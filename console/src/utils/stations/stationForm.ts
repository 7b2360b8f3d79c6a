import type { Province, StaffStation, StationInput, StationKind } from '@qapha/api-types';

import { validateLength } from '@/utils/text';

export const STATION_KIND_LABELS: Record<StationKind, string> = {
  station: 'Police station',
  victimSupport: 'Victim support room',
  satellite: 'Satellite office',
};

export interface StationFormValues {
  name: string;
  kind: StationKind;
  province: Province | '';
  address: string;
  lat: string;
  lng: string;
  /** One number a line. */
  phones: string;
  hours: string;
  /** One service a line. */
  services: string;
  hasVictimSupport: boolean;
}

/** Formats a South African number in E.164 as "011 555 0100", and leaves others as they are. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+27(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}

function parseDegrees(text: string): number {
  return Number(text.replace('−', '-').replace(',', '.'));
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function validateDegrees(min: number, max: number) {
  return (text: string): string | null => {
    const degrees = parseDegrees(text);
    return degrees >= min && degrees <= max
      ? null
      : `In South Africa this is between ${min} and ${max}.`;
  };
}

export const STATION_RULES = {
  name: validateLength(1, 100),
  province: (province: string) => (province ? null : 'Choose a province.'),
  address: validateLength(0, 300),
  lat: validateDegrees(-35, -22),
  lng: validateDegrees(16, 33),
  hours: validateLength(0, 200),
};

export function toFormValues(station: StaffStation | undefined): StationFormValues {
  return {
    name: station?.name ?? '',
    kind: station?.kind ?? 'station',
    province: station?.province ?? '',
    address: station?.address ?? '',
    lat: station?.lat.toString() ?? '',
    lng: station?.lng.toString() ?? '',
    phones: station?.phones.map(formatPhoneNumber).join('\n') ?? '',
    hours: station?.hours ?? '',
    services: station?.services.join('\n') ?? '',
    hasVictimSupport: station?.hasVictimSupport ?? false,
  };
}

export function toStationInput(values: StationFormValues, province: Province): StationInput {
  return {
    ...values,
    province,
    lat: parseDegrees(values.lat),
    lng: parseDegrees(values.lng),
    phones: splitLines(values.phones.replaceAll(/[,;]/g, '\n')),
    services: splitLines(values.services),
  };
}
