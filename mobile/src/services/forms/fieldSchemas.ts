import * as z from 'zod/mini';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MIN_DESCRIPTION_LENGTH,
} from '@/config/submissionLimits';
import { normalizePhoneNumber } from '@/utils/phoneNumber';
import { countCharacters } from '@/utils/text';

// Messages are the server's field error codes, so one translation serves both kinds of error.

export function createTextSchema(minLength: number, maxLength: number) {
  return z.string().check(
    z.trim(),
    z.refine((text) => countCharacters(text) >= minLength, minLength > 1 ? 'tooShort' : 'required'),
    z.refine((text) => countCharacters(text) <= maxLength, 'tooLong'),
  );
}

/** A required choice, which is null until the user makes it. */
export function createChoiceSchema<Value extends string>() {
  return z.pipe(
    z.custom<Value | null>(),
    z.custom<Value>((value) => value !== null, 'required') as z.ZodMiniType<Value, Value | null>,
  );
}

export const descriptionSchema = createTextSchema(MIN_DESCRIPTION_LENGTH, MAX_DESCRIPTION_LENGTH);

export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);

export const phoneSchema = z.pipe(
  z.pipe(z.string().check(z.trim(), z.minLength(1, 'required')), z.transform(normalizePhoneNumber)),
  z.string('invalid'),
);
