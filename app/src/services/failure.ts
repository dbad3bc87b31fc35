import {
  type Rate,
  rateSchema,
  Refusal,
  type RefusalCode,
  refusalCodeSchema,
} from '@hemline/domain';
import { z } from 'zod';

/** Everything that can go wrong between a screen and the server. The app words each one. */
export type FailureKind =
  | RefusalCode
  | 'offline'
  | 'unavailable'
  | 'wrong_credentials'
  | 'email_taken'
  | 'invalid_email'
  | 'weak_password'
  | 'account_disabled'
  | 'photo_lost'
  | 'camera_denied'
  | 'camera_unavailable'
  | 'store_unavailable'
  | 'store_refused'
  | 'purchase_pending'
  | 'ad_unplayable'
  | 'unknown';

const TEMPORARY: readonly FailureKind[] = [
  'offline',
  'unavailable',
  'too_many_requests',
  'upload_missing',
  'garment_changed',
  'render_failed',
  'render_timed_out',
  'unknown',
];

export class Failure extends Error {
  override readonly name = 'Failure';

  /** True where trying the same thing again may work. */
  readonly temporary: boolean;
  /** The rate limit that was exceeded, if the server named it. */
  readonly rate?: Rate;

  constructor(
    readonly kind: FailureKind,
    options?: ErrorOptions & { rate?: Rate },
  ) {
    super(kind, options);
    this.temporary = TEMPORARY.includes(kind);
    this.rate = options?.rate;
  }
}

/** Firestore's codes have no prefix, and Functions uses the same ones behind its own. */
const FIREBASE_CODES: Record<string, FailureKind> = {
  'auth/email-already-in-use': 'email_taken',
  'auth/credential-already-in-use': 'email_taken',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/missing-email': 'invalid_email',
  'auth/missing-password': 'wrong_credentials',
  'auth/network-request-failed': 'unavailable',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'too_many_requests',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'wrong_credentials',
  'auth/user-token-expired': 'signed_out',
  'auth/weak-password': 'weak_password',
  'auth/wrong-password': 'wrong_credentials',
  'deadline-exceeded': 'unavailable',
  internal: 'unavailable',
  'permission-denied': 'invalid_request',
  'resource-exhausted': 'too_many_requests',
  unauthenticated: 'signed_out',
  unavailable: 'unavailable',
};

const refusedSchema = z.object({ details: z.object({ refusal: refusalCodeSchema }) });
const rateLimitedSchema = z.object({ details: z.object({ rate: rateSchema }) });
const codedSchema = z.object({ code: z.string() });

export function failureOf(error: unknown): Failure {
  if (error instanceof Failure) return error;
  const rate = rateLimitedSchema.safeParse(error).data?.details.rate;
  return new Failure(kindOf(error), { cause: error, rate });
}

export function isCameraFailure(error: unknown): boolean {
  const { kind } = failureOf(error);
  return kind === 'camera_denied' || kind === 'camera_unavailable';
}

function kindOf(error: unknown): FailureKind {
  if (error instanceof Refusal) return error.code;
  const refusal = refusedSchema.safeParse(error).data?.details.refusal;
  const code = codedSchema.safeParse(error).data?.code.replace('functions/', '');
  return refusal ?? FIREBASE_CODES[code ?? ''] ?? 'unknown';
}
