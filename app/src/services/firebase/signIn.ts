import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  linkWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';
import { Failure, failureOf } from '../failure';
import { auth } from './client';

export interface Credentials {
  email: string;
  password: string;
}

export async function signInWithEmail({ email, password }: Credentials): Promise<User> {
  return (await signInWithEmailAndPassword(auth, email.trim(), password)).user;
}

export async function createAccount(credentials: Credentials): Promise<User> {
  const email = credentials.email.trim();
  // A retry, after the account was made but its profile was not.
  if (auth.currentUser?.email === email.toLowerCase()) return signInWithEmail(credentials);
  return (await createUserWithEmailAndPassword(auth, email, credentials.password)).user;
}

export async function signInAsGuest(): Promise<User> {
  return (await signInAnonymously(auth)).user;
}

/** Gives the signed-in guest an e-mail and a password. Its id, and so its data, stay the same. */
export async function linkEmail({ email, password }: Credentials): Promise<User> {
  const guest = auth.currentUser;
  if (!guest) throw new Failure('signed_out');
  const credential = EmailAuthProvider.credential(email.trim(), password);
  return (await linkWithCredential(guest, credential)).user;
}

/** Succeeds for an unknown address too, so that it does not reveal who has an account. */
export async function sendPasswordReset(email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email.trim());
  } catch (error) {
    if (failureOf(error).kind !== 'wrong_credentials') throw error;
  }
}
