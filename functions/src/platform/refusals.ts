import { RateRefusal, Refusal, type RefusalCode } from '@hemline/domain';
import * as logger from 'firebase-functions/logger';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';

const STATUSES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  too_many_requests: 'resource-exhausted',
};

/** A refusal keeps its code and message. Anything else is logged, and the caller learns nothing. */
export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof Refusal) {
    const status = STATUSES[error.code] ?? 'failed-precondition';
    const limit = error instanceof RateRefusal && { rate: error.rate };
    return new HttpsError(status, error.message, { refusal: error.code, ...limit });
  }
  logger.error(error);
  return new HttpsError('internal', 'Something went wrong on the server.');
}

/** Why a job failed: its refusal's code, or else `otherwise`, with the error logged. */
export function causeOf(error: unknown, otherwise: RefusalCode): RefusalCode {
  if (error instanceof Refusal) return error.code;
  logger.error(error);
  return otherwise;
}

export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw new Refusal('invalid_request', z.prettifyError(parsed.error));
  return parsed.data;
}
