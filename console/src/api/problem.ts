import type { ErrorCode, FieldErrorCode, Problem } from '@qapha/api-types';

/** A response with an error status. `problem` is absent when a proxy answered instead of the API. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly problem?: Problem,
  ) {
    super(`API request failed with status ${status}, code ${problem?.code ?? 'none'}`);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasProblemCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.problem?.code === code;
}

const CODE_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalidCredentials: 'The e-mail address or password is not right.',
  invalidTotpCode: 'That code is not right, or it has been used already.',
  versionConflict:
    'Someone else changed this record first, so your change was not saved. Check it and try again.',
  idConflict:
    'This was already saved before your last change. Find it in the list and check it there.',
  submissionClosed: 'This record is closed. Reopen it first.',
  emailTaken: 'A staff member with this e-mail address already exists.',
  lastAdmin: 'This is the last active admin. Make someone else an admin first.',
  totpAlreadyEnrolled: 'Two-step sign-in is already set up for this account.',
};

const STATUS_MESSAGES: Record<number, string> = {
  401: 'Your session has ended. Sign in again.',
  403: 'Your role does not allow this.',
  404: 'This no longer exists, or your role may not see it.',
  409: 'Someone else changed this first. Check it and try again.',
  413: 'The file is too large.',
  415: 'This type of file is not supported.',
  422: 'Some details were not accepted. Check them and try again.',
  429: 'Too many attempts. Wait a few minutes and try again.',
};

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'The server could not be reached. Check the connection and try again.';
  }
  const code = error.problem?.code;
  return (
    (code && CODE_MESSAGES[code]) ??
    STATUS_MESSAGES[error.status] ??
    'Something went wrong on the server. Try again in a moment.'
  );
}

const FIELD_MESSAGES: Record<FieldErrorCode, string> = {
  required: 'Fill this in.',
  tooShort: 'This is too short.',
  tooLong: 'This is too long.',
  inFuture: 'This cannot be in the future.',
  inPast: 'This cannot be in the past.',
  tooMany: 'There are too many of these.',
  tooLarge: 'This is too large.',
  outOfRange: 'This is outside the allowed range.',
  duplicate: 'This is already in use.',
  notFound: 'This no longer exists. Choose it again.',
  invalid: 'This is not valid.',
};

/** Returns a message per rejected field, in the shape that Mantine's `form.setErrors` takes. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = error instanceof ApiError ? error.problem?.fieldErrors : undefined;
  return Object.fromEntries(
    Object.entries(fieldErrors ?? {}).map(([field, code]) => [field, FIELD_MESSAGES[code]]),
  );
}
