import type { TipOffCategory } from '@qapha/api-types';
import * as z from 'zod/mini';

import { MAX_SUSPECT_INFO_LENGTH } from '@/config/submissionLimits';
import type { Coordinates } from '@/types/adapters';
import type {
  PhotoAttachment,
  QueueContent,
  TipOffFields,
  TipOffFormValues,
} from '@/types/submissions';

import {
  createChoiceSchema,
  createTextSchema,
  descriptionSchema,
  nameSchema,
  phoneSchema,
} from './fieldSchemas';

const reportShape = {
  category: createChoiceSchema<TipOffCategory>(),
  description: descriptionSchema,
  incidentAt: z.nullable(
    z.string().check(z.refine((time) => Date.parse(time) <= Date.now(), 'inFuture')),
  ),
  location: z.custom<Coordinates | null>(),
  suspectInfo: createTextSchema(0, MAX_SUSPECT_INFO_LENGTH),
  personOfInterestId: z.nullable(z.string()),
  photos: z.custom<PhotoAttachment[]>(),
};

export const tipOffSchema = z.pipe(
  // The anonymous variant has no contact fields, so parsing drops them.
  z.discriminatedUnion('anonymous', [
    z.object({ anonymous: z.literal(true), ...reportShape }),
    z.object({
      anonymous: z.literal(false),
      reporterName: nameSchema,
      reporterPhone: phoneSchema,
      ...reportShape,
    }),
  ]),
  z.transform(({ location, photos, ...values }): QueueContent => {
    const fields = {
      ...values,
      lat: location?.lat,
      lng: location?.lng,
      incidentAt: values.incidentAt ?? undefined,
      suspectInfo: values.suspectInfo || undefined,
      personOfInterestId: values.personOfInterestId ?? undefined,
    };
    return { payload: { kind: 'tip', fields }, photos };
  }),
);

export function createTipOffValues(
  fields: Partial<TipOffFields>,
  photos: PhotoAttachment[] = [],
): TipOffFormValues {
  const { lat, lng } = fields;
  return {
    anonymous: fields.anonymous ?? true,
    category: fields.category ?? null,
    description: fields.description ?? '',
    incidentAt: fields.incidentAt ?? null,
    location: typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null,
    suspectInfo: fields.suspectInfo ?? '',
    reporterName: fields.reporterName ?? '',
    reporterPhone: fields.reporterPhone ?? '',
    personOfInterestId: fields.personOfInterestId ?? null,
    photos,
  };
}
