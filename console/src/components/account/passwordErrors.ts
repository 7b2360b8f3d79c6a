import { getFieldErrors } from '@/api/problem';

/** Like `getFieldErrors`, with a specific message for a rejected `currentPassword`. */
export function getPasswordFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = getFieldErrors(error);
  if (fieldErrors.currentPassword) fieldErrors.currentPassword = 'This password is not right.';
  return fieldErrors;
}
