import { type Preferences, type Profile, profiles, setPhotoConsentCall } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { getTimeZone } from 'react-native-localize';
import { call } from '../services/firebase/call';
import { changeDocument } from '../services/firebase/documents';
import { currentProfileId } from './cache/account';
import { amendLive, knownLive, liveDocument, useLive } from './cache/live';

const liveProfile = liveDocument(profiles);

export function useProfile() {
  return useLive(liveProfile);
}

export function showProfile(profile: Profile): void {
  amendLive(liveProfile, profile.id, () => profile);
}

export function amendProfile(profileId: string, changes: Partial<Profile>): void {
  amendLive(liveProfile, profileId, known => known && { ...known, ...changes });
}

/** True where the device has left the time zone that the profile's days are counted in. */
export function hasTravelled(profileId: string): boolean {
  const known = knownLive(liveProfile, profileId);
  return known ? known.timeZone !== getTimeZone() : false;
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (changes: Partial<Preferences>) =>
      changeDocument(profiles, currentProfileId(), changes),
  });
}

export function useSetPhotoConsent() {
  return useMutation({
    mutationFn: async (granted: boolean) => {
      const consent = await call(setPhotoConsentCall, { granted });
      amendProfile(currentProfileId(), consent);
    },
  });
}
