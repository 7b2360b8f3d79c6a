import type { FormValidateInput, UseFormReturnType } from '@mantine/form';
import type { AlertInput, AlertModule, AlertType, Province, StaffAlert } from '@qapha/api-types';

import type { Audience } from '@/api/alerts';
import type { VersionedValues } from '@/components/content/useContentEditor';
import { parseDateTimeInput, toDateTimeInput } from '@/utils/dates';
import { validateLength } from '@/utils/text';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;
/** The lookahead refuses "-26,20", which is one number with a decimal comma. */
const COORDINATES_PATTERN = /^(?!-?\d+,\d+$)(-?\d+(?:\.\d+)?)\s*[, ]\s*(-?\d+(?:\.\d+)?)$/;

export type AlertValues = VersionedValues & {
  module: AlertModule;
  type: AlertType;
  title: string;
  body: string;
  province: Province | '';
  /** The value of a `datetime-local` input, which has no seconds. */
  expiresAt: string;
  storedExpiresAt?: string;
  imageId: string;
  /** "latitude, longitude", as map applications copy it. */
  location: string;
  hasTipOffForm: boolean;
  notify: boolean;
};

export type AlertForm = UseFormReturnType<AlertValues>;

export function createAlertValues(module: AlertModule): AlertValues {
  return {
    module,
    type: 'general',
    title: '',
    body: '',
    province: '',
    expiresAt: '',
    imageId: '',
    location: '',
    hasTipOffForm: false,
    notify: module === 'alert',
  };
}

export function toAlertValues(alert: StaffAlert): AlertValues {
  return {
    version: alert.version,
    module: alert.module,
    type: alert.type,
    title: alert.title,
    body: alert.body,
    province: alert.province ?? '',
    expiresAt: alert.expiresAt ? toDateTimeInput(alert.expiresAt) : '',
    storedExpiresAt: alert.expiresAt,
    imageId: alert.imageId ?? '',
    location: alert.lat === undefined ? '' : `${alert.lat}, ${alert.lng}`,
    hasTipOffForm: alert.hasTipOffForm,
    notify: false,
  };
}

export function toAlertInput(values: AlertValues): AlertInput {
  const { version, module, type, title, body, hasTipOffForm, notify } = values;
  return {
    version,
    module,
    type,
    title,
    body,
    hasTipOffForm,
    notify,
    province: values.province || undefined,
    expiresAt: getExpiryTime(values),
    imageId: values.imageId || undefined,
    ...parseLocation(values.location),
  };
}

export const ALERT_RULES: FormValidateInput<AlertValues> = {
  title: validateLength(1, MAX_TITLE_LENGTH),
  body: validateLength(1, MAX_BODY_LENGTH),
  location: (text) =>
    !text.trim() || parseLocation(text)
      ? null
      : 'Enter the latitude and longitude, such as -26.2041, 28.0473.',
  expiresAt: (_text, values) => {
    const time = getExpiryTime(values);
    const isNewPastTime = time && time !== values.storedExpiresAt && new Date(time) <= new Date();
    return isNewPastTime ? 'Choose a time in the future.' : null;
  },
};

/** Returns the stored time, seconds included, unless the field was changed. */
function getExpiryTime({ expiresAt, storedExpiresAt }: AlertValues): string | undefined {
  if (!expiresAt) return undefined;
  const isUnchanged = storedExpiresAt && expiresAt === toDateTimeInput(storedExpiresAt);
  return isUnchanged ? storedExpiresAt : parseDateTimeInput(expiresAt);
}

export function parseLocation(text: string): { lat: number; lng: number } | undefined {
  const match = COORDINATES_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [lat, lng] = [Number(match[1]), Number(match[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export function toAudience({ type, province }: AlertValues): Audience {
  return { topic: type, province: province || undefined };
}
