import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { settings } from '../settings';
import { keptLogin } from './keptLogin';

const app = initializeApp(settings.firebase);

export const auth = initializeAuth(app, { persistence: keptLogin });
export const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
export const functions = getFunctions(app);

export const functionUrl = (name: string) => `${settings.functionsUrl}/${name}`;

if (settings.emulators) {
  const { host, ...ports } = settings.emulators;
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
}
