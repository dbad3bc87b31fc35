// As much of the Firebase SDK as the app calls, backed by `server`.
import { internals, server } from './server';

const { documentsOf, store, watchers, answers } = internals;

export const initializeApp = () => ({});
export const initializeFirestore = () => ({});
export const setLogLevel = () => undefined;
export const enableNetwork = async () => undefined;
export const disableNetwork = async () => undefined;
export const getFunctions = () => ({});
export const getReactNativePersistence = () => ({});

export const initializeAuth = () => ({
  get currentUser() {
    return server.user;
  },
  authStateReady: async () => undefined,
  signOut: async () => void (server.user = null),
});

async function signIn(_auth, email = null) {
  if (server.signInError) throw Object.assign(new Error(), { code: server.signInError });
  server.user = { uid: server.signInAuthId, email };
  return { user: server.user };
}
export const createUserWithEmailAndPassword = signIn;
export const signInWithEmailAndPassword = signIn;
export const signInAnonymously = signIn;
export const EmailAuthProvider = { credential: email => email };
export const linkWithCredential = signIn;
export const sendPasswordResetEmail = jest.fn(async () => undefined);

export function onAuthStateChanged(_auth, listener) {
  listener(server.user);
  return () => undefined;
}

export const httpsCallableFromURL = (_functions, url) => async request => {
  const answer = answers.get(url.split('/').at(-1));
  if (!answer) throw Object.assign(new Error(), { code: 'functions/unavailable' });
  return { data: await answer(request) };
};

const OPERATORS = {
  '==': (stored, value) => stored === value,
  '>': (stored, value) => stored > value,
  '>=': (stored, value) => stored >= value,
  in: (stored, values) => values.includes(stored),
};

export const serverTimestamp = () => Date.now();
export const doc = (_firestore, name, id) => ({ name, id });
export const collection = (_firestore, name) => ({ name });
export const where = (field, operator, value) => stored =>
  OPERATORS[operator](stored[field], value);
export const orderBy = () => () => true;
export const limit = () => () => true;
export const query = ({ name }, ...filters) => ({ name, filters });

export const setDoc = async ({ name, id }, fields) => store(name, id, fields);
export const deleteDoc = async ({ name, id }) => store(name, id, null);
export const updateDoc = async ({ name, id }, changes) =>
  store(name, id, { ...documentsOf(name).get(id), ...changes });

export function onSnapshot({ name, id, filters }, _options, { next }) {
  const metadata = { fromCache: false, hasPendingWrites: false };
  const change = (type, [id, stored]) => ({ type, doc: { id, metadata, data: () => stored } });
  let known = new Map();

  function notify() {
    if (!watchers.has(notify)) return;
    if (id) return next({ metadata, data: () => documentsOf(name).get(id) });
    const matching = new Map(
      [...documentsOf(name)].filter(([, stored]) => filters.every(passes => passes(stored))),
    );
    const changes = [
      ...[...known].filter(([id]) => !matching.has(id)).map(gone => change('removed', gone)),
      ...[...matching]
        .filter(([id, stored]) => known.get(id) !== stored)
        .map(fresh => change('modified', fresh)),
    ];
    known = matching;
    next({ metadata, empty: matching.size === 0, docChanges: () => changes });
  }

  watchers.add(notify);
  void Promise.resolve().then(notify);
  return () => watchers.delete(notify);
}
