import * as z from 'zod/mini';

export const REF_LENGTH = 8;
export const PIN_LENGTH = 6;
export const MAX_RECOVERY_ATTEMPT_COUNT = 5;

/** Accepts a code as people write it down: in any letter case, with spaces or dashes. */
function createCodeSchema(pattern: RegExp, length: number) {
  return z.string().check(
    z.overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()),
    z.length(length, 'invalid'),
    z.regex(pattern, 'invalid'),
  );
}

export const recoverySchema = z.object({
  reference: createCodeSchema(/^[TC]P[A-Z\d]+$/, REF_LENGTH),
  pin: createCodeSchema(/^\d+$/, PIN_LENGTH),
});
