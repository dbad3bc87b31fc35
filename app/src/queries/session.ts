import { createProfileCall, type Profile } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { onAuthStateChanged, type User } from 'firebase/auth';
import { getTimeZone, usesMetricSystem } from 'react-native-localize';
import { requireOnline } from '../services/connection';
import { call } from '../services/firebase/call';
import { auth } from '../services/firebase/client';
import {
  createAccount,
  type Credentials,
  linkEmail,
  sendPasswordReset,
  signInAsGuest,
  signInWithEmail,
} from '../services/firebase/signIn';
import { type Session, useSessionStore } from './cache/account';
import { eraseCache, openCache, rememberAccount, rememberedAccount } from './cache/storage';
import { hasTravelled, showProfile } from './profile';

const SIGNED_OUT: Session = { status: 'signedOut', account: null };

export function useSession(): Session {
  return useSessionStore();
}

export function useIsGuest(): boolean {
  return useSessionStore(({ account }) => account?.email === null);
}

/** Opens the last account's cache without waiting for Firebase, which first asks the network. */
async function restore(): Promise<Session> {
  const account = await rememberedAccount();
  if (!account) return SIGNED_OUT;
  await openCache(account);
  return { status: 'signedIn', account };
}

function requestProfile(): Promise<Profile> {
  const units = usesMetricSystem() ? 'cm' : 'in';
  return call(createProfileCall, { timeZone: getTimeZone(), units });
}

async function adoptEmail({ email }: User): Promise<void> {
  const { status, account: known } = useSessionStore.getState();
  if (!known || known.email === email) return;
  const account = { ...known, email };
  useSessionStore.setState({ status, account });
  await rememberAccount(account);
}

function followLogin(user: User | null): void {
  const { account } = useSessionStore.getState();
  if (!account) return;
  if (account.authId !== user?.uid) {
    useSessionStore.setState({ status: 'lapsed', account });
  } else {
    // Nobody is waiting for these, and the next start tries again.
    adoptEmail(user).catch(() => undefined);
    if (hasTravelled(account.profileId)) requestProfile().catch(() => undefined);
  }
}

export function resumeSession(): () => void {
  const watching = restore()
    .catch(() => SIGNED_OUT)
    .then(session => {
      useSessionStore.setState(session);
      return onAuthStateChanged(auth, followLogin);
    });
  return () => void watching.then(stop => stop());
}

/** The session changes only once the profile exists, so a failure leaves everything as it was. */
async function startSession(signIn: () => Promise<User>): Promise<void> {
  requireOnline();
  const { uid, email } = await signIn();
  const profile = await requestProfile();
  const account = { authId: uid, profileId: profile.id, email };
  const previousAccount = useSessionStore.getState().account;
  if (previousAccount && previousAccount.profileId !== account.profileId) {
    await eraseCache(previousAccount);
  }
  await openCache(account);
  showProfile(profile);
  useSessionStore.setState({ status: 'signedIn', account });
}

async function leave(): Promise<void> {
  const { account } = useSessionStore.getState();
  useSessionStore.setState(SIGNED_OUT);
  await Promise.all([account && eraseCache(account), auth.signOut()]);
}

export function useSignIn() {
  return useMutation({
    mutationFn: (given: Credentials) => startSession(() => signInWithEmail(given)),
  });
}

export function useCreateAccount() {
  return useMutation({
    mutationFn: (given: Credentials) => startSession(() => createAccount(given)),
  });
}

export function useGuestSignIn() {
  return useMutation({ mutationFn: () => startSession(signInAsGuest) });
}

export function useLinkEmail(onSuccess: () => void) {
  return useMutation({
    mutationFn: async (given: Credentials) => {
      requireOnline();
      await adoptEmail(await linkEmail(given));
    },
    onSuccess,
  });
}

export function usePasswordReset() {
  return useMutation({ mutationFn: sendPasswordReset });
}

export function useSignOut() {
  return useMutation({ mutationFn: leave });
}
