import type { ErrorCode, FieldErrorCode, Problem } from '@qapha/api-types';
import type { ErrorRequestHandler, Request } from 'express';

import type { MemoryState } from './state';

export class ProblemError extends Error {
  problem: Problem;

  constructor(status: number, code: ErrorCode, fieldErrors?: Problem['fieldErrors']) {
    super(code);
    this.problem = { type: 'about:blank', title: code, detail: code, status, code, fieldErrors };
  }
}

export const sendProblem: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ProblemError)) return next(error);
  response.status(error.problem.status).type('application/problem+json').json(error.problem);
};

export function checkField(field: string, isValid: unknown, code: FieldErrorCode) {
  if (!isValid) throw new ProblemError(422, 'validationFailed', { [field]: code });
}

/** Returns the trimmed `text`. */
export function checkText(field: string, text: string, minLength: number, maxLength: number) {
  const { length } = [...text.trim()];
  checkField(field, length > 0, 'required');
  checkField(field, length >= minLength, 'tooShort');
  checkField(field, length <= maxLength, 'tooLong');
  return text.trim();
}

export function requireToken(state: MemoryState, request: Request): string {
  const token = request.get('authorization')?.replace('Bearer ', '') ?? '';
  if (!state.tokens.has(token)) throw new ProblemError(401, 'unauthorized');
  return token;
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ProblemError(404, 'notFound');
  return value;
}
