import { z } from 'zod';
import { create } from 'zustand';
import { Failure } from '../../services/failure';

export const accountSchema = z.object({
  authId: z.string(),
  profileId: z.string(),
  /** Null for a guest. */
  email: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export type Session =
  | { status: 'starting' | 'signedOut'; account: null }
  /** `lapsed`: the kept login was refused. What was cached can be read until the next sign-in. */
  | { status: 'signedIn' | 'lapsed'; account: Account };

export const useSessionStore = create<Session>(() => ({ status: 'starting', account: null }));

export function currentProfileId(): string {
  const { status, account } = useSessionStore.getState();
  if (status !== 'signedIn') throw new Failure('signed_out');
  return account.profileId;
}
