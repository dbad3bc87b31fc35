import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { lengthUnitSchema } from '../body/lengths';
import { periodSchema } from '../calendar/period';
import { defineCollection, instantSchema, ownedFields } from '../documents/collection';
import { defineCall } from '../documents/contract';

const PROFILE_NAMESPACE = '6f1d1c0e-8a54-4b0b-9d0c-3e5b7a2c91f4';

export function profileIdFor(authId: string): string {
  return uuidFromName(authId, PROFILE_NAMESPACE);
}

const planSchema = z.enum(['free', 'premium']);
export type Plan = z.infer<typeof planSchema>;

export const themeChoiceSchema = z.enum(['system', 'light', 'dark']);

export const profileSchema = z.object({
  ...ownedFields,
  authId: z.string(),
  plan: planSchema,
  premiumUntil: instantSchema.nullable(),
  credits: z.int().min(0),
  /** The videos paid for on the last day on which any was. */
  adsRewarded: periodSchema.extend({ count: z.int() }).nullable().default(null),
  city: z.object({ name: z.string(), lat: z.number(), lon: z.number() }).nullable(),
  theme: themeChoiceSchema,
  units: lengthUnitSchema,
  timeZone: z.string(),
  /** When the owner agreed to the server processing their photo; null before, or once withdrawn. */
  photoConsentAt: instantSchema.nullable(),
  /** Set as the account's deletion begins. Rules and functions then refuse it everything. */
  closing: z.boolean(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
export const profiles = defineCollection('profiles', profileSchema);

/** All of a profile that its owner may write. */
export type Preferences = Pick<Profile, 'theme' | 'units' | 'city'>;

/** Premium lapses at its expiry, whether or not the document has been rewritten since. */
export function planAt(profile: Pick<Profile, 'plan' | 'premiumUntil'>, now: number): Plan {
  return profile.plan === 'premium' && (profile.premiumUntil ?? 0) > now ? 'premium' : 'free';
}

/** Makes the caller's profile unless it exists, and returns it either way. */
export const createProfileCall = defineCall(
  'createProfile',
  z.strictObject({ timeZone: z.string().max(64), units: lengthUnitSchema }),
  profileSchema,
);

export const setPhotoConsentCall = defineCall(
  'setPhotoConsent',
  z.strictObject({ granted: z.boolean() }),
  profileSchema.pick({ photoConsentAt: true }),
);
