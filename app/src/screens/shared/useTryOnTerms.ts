import { tryOnTerms } from '@hemline/domain';
import { useState } from 'react';
import { useProfile } from '@/queries/profile';

/** The balance, and what a try-on would cost. Undefined until the profile has loaded. */
export function useTryOnTerms() {
  const profile = useProfile().data;
  const [openedAt] = useState(Date.now);
  return profile ? { ...tryOnTerms(profile, openedAt), credits: profile.credits } : undefined;
}
