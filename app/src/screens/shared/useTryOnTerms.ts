import { tryOnTerms } from '@hemline/domain';
import { useProfile } from '@/queries/profile';
import { useNow } from './clock';

/** The balance, and what a try-on would cost. Undefined until the profile has loaded. */
export function useTryOnTerms() {
  const profile = useProfile().data;
  const now = useNow();
  return profile ? { ...tryOnTerms(profile, now), credits: profile.credits } : undefined;
}
