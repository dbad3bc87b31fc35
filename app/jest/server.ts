import { AUTH_ID } from './documents';
import { JPEG } from './phone';

const collections = new Map();
const watchers = new Set();
const answers = new Map();

function documentsOf(name) {
  if (!collections.has(name)) collections.set(name, new Map());
  return collections.get(name);
}

function store(name, id, fields) {
  if (fields) documentsOf(name).set(id, JSON.parse(JSON.stringify(fields)));
  else documentsOf(name).delete(id);
  for (const notify of watchers) void Promise.resolve().then(notify);
}

/** Stands in for Firebase behind the screens. It has no rules and no functions of its own. */
export const server = {
  user: null,
  /** The uid that the next sign-in returns. */
  signInAuthId: AUTH_ID,
  /** The Firebase error code that signing in fails with. */
  signInError: null,
  /** The kind of each file uploaded. */
  uploads: [],

  put(collection, document) {
    const stored = JSON.parse(JSON.stringify(collection.write(document)));
    // Read once, so that a test's invalid document fails here and not inside a listener.
    collection.read(stored);
    store(collection.name, document.id, stored);
    return document;
  },
  get: (collection, id) => collection.read(documentsOf(collection.name).get(id)),
  list: collection => [...documentsOf(collection.name).values()].map(collection.read),
  remove: (collection, id) => store(collection.name, id, null),

  /** Gives a function its behaviour. Returns a mock of it, which sees only valid requests. */
  answer(contract, respond) {
    const handler = jest.fn(respond);
    answers.set(contract.name, request => handler(contract.request.parse(request)));
    return handler;
  },

  async transfer({ method, query }) {
    if (method === 'PUT') server.uploads.push(query.kind);
    return JPEG;
  },

  reset() {
    for (const kept of [collections, watchers, answers]) kept.clear();
    Object.assign(server, { user: null, signInAuthId: AUTH_ID, signInError: null, uploads: [] });
  },
};

/** What the stand-in for the SDK is built on. */
export const internals = { documentsOf, store, watchers, answers };
