import type { ComplaintType } from '@qapha/api-types';
import * as z from 'zod/mini';

import { MAX_EMAIL_LENGTH } from '@/config/submissionLimits';
import type { ComplaintFields, ComplaintFormValues, QueueContent } from '@/types/submissions';
import { getCurrentCalendarDate } from '@/utils/calendarDate';

import {
  createChoiceSchema,
  createTextSchema,
  descriptionSchema,
  nameSchema,
  phoneSchema,
} from './fieldSchemas';

export const complaintSchema = z.pipe(
  z.object({
    stationId: createChoiceSchema<string>(),
    incidentDate: createChoiceSchema<string>().check(
      z.refine((date) => date <= getCurrentCalendarDate(), 'inFuture'),
    ),
    type: createChoiceSchema<ComplaintType>(),
    description: descriptionSchema,
    name: nameSchema,
    phone: phoneSchema,
    email: createTextSchema(0, MAX_EMAIL_LENGTH).check(
      z.refine((email) => email === '' || z.regexes.email.test(email), 'invalid'),
    ),
  }),
  z.transform((values): QueueContent => {
    const fields = { ...values, email: values.email || undefined };
    return { payload: { kind: 'complaint', fields }, photos: [] };
  }),
);

export function createComplaintValues(fields: Partial<ComplaintFields> = {}): ComplaintFormValues {
  return {
    stationId: fields.stationId ?? null,
    incidentDate: fields.incidentDate ?? null,
    type: fields.type ?? null,
    description: fields.description ?? '',
    name: fields.name ?? '',
    phone: fields.phone ?? '',
    email: fields.email ?? '',
  };
}
