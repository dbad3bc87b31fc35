import { onlineManager } from '@tanstack/react-query';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore';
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

// On a phone Firestore cannot see the connection return, and would back off for up to a minute.
onlineManager.subscribe(online => void (online ? enableNetwork : disableNetwork)(firestore));
// It logs an unreachable server as an error. Watchers and writes report their own failures.
setLogLevel('silent');
