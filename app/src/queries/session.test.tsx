import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { onAuthStateChanged } from 'firebase/auth';
import { call } from '../services/firebase/call';
import { watchChanges } from '../services/firebase/documents';
import { signInWithEmail } from '../services/firebase/signIn';
import { forgetPictures } from '../services/media/offlineCopy';
import { useSessionStore } from './cache/account';
import { DataProvider } from './DataProvider';
import { useGarments, useGarmentSyncProgress } from './garments';
import { useSession, useSignIn, useSignOut } from './session';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(() => jest.fn()) }));
jest.mock('../services/firebase/call', () => ({ call: jest.fn() }));
jest.mock('../services/firebase/client', () => ({ auth: { signOut: jest.fn() } }));
jest.mock('../services/firebase/documents', () => ({
  countDocuments: async () => 3,
  watchChanges: jest.fn(() => jest.fn()),
}));
jest.mock('../services/firebase/signIn', () => ({ signInWithEmail: jest.fn() }));
jest.mock('../services/media/offlineCopy', () => ({ forgetPictures: jest.fn() }));
jest.mock('../services/media/upload', () => ({}));
jest.useFakeTimers();

const garment = (id, updatedAt, name = id) => ({ id, name, updatedAt, createdAt: id.length });
const settle = () => act(() => jest.advanceTimersByTimeAsync(3000));

/** The latest watch on a collection, as the server would see it. */
function watchOn(collection) {
  const [, , since, watcher] = watchChanges.mock.calls.findLast(
    ([{ name }]) => name === collection,
  );
  const send = async (documents, { hasMore = false } = {}) => {
    act(() => watcher.next({ documents, hasMore }));
    await settle();
  };
  return { since, send, watcher };
}

let running;

async function startApp() {
  running?.unmount();
  useSessionStore.setState(useSessionStore.getInitialState());
  running = renderHook(
    () => ({
      session: useSession(),
      names: useGarments().data?.map(({ name }) => name),
      progress: useGarmentSyncProgress(),
      signIn: useSignIn().mutateAsync,
      signOut: useSignOut().mutateAsync,
    }),
    { wrapper: DataProvider },
  );
  await waitFor(() => expect(running.result.current.session.status).not.toBe('starting'));
  await settle();
  return running.result;
}

async function signInAs(app, name) {
  signInWithEmail.mockResolvedValue({ uid: name, email: `${name}@hemline.test` });
  call.mockResolvedValue({ id: `${name}-profile` });
  await act(() => app.current.signIn({}));
  await settle();
}

afterEach(async () => {
  await act(() => running.result.current.signOut());
  await AsyncStorage.clear();
});

async function withWardrobe() {
  const app = await startApp();
  await signInAs(app, 'ann');
  await watchOn('garments').send([garment('tee', 10), garment('coat', 20)]);
  return app;
}

test('after a restart the wardrobe is there at once, and only changes are asked for', async () => {
  await withWardrobe();
  const app = await startApp();
  expect(app.current.names).toEqual(['coat', 'tee']);
  expect(watchOn('garments').since).toBe(20);

  await watchOn('garments').send([garment('tee', 30, 'renamed'), garment('jeans', 31)]);
  await watchOn('garmentDeletions').send([{ id: 'coat', updatedAt: 32 }]);
  expect(app.current.names).toEqual(['jeans', 'renamed']);
});

describe('an unfinished first sync', () => {
  async function receiveFirstPage() {
    const app = await startApp();
    await signInAs(app, 'ann');
    await watchOn('garments').send([garment('tee', 10), garment('coat', 20)], { hasMore: true });
    await settle();
    return app;
  }

  test('does not publish a partial list', async () => {
    const app = await receiveFirstPage();
    expect(app.current.names).toBeUndefined();
  });

  test('reports its progress', async () => {
    const app = await receiveFirstPage();
    expect(app.current.progress).toEqual({ loadedCount: 2, totalCount: 3 });
  });

  test('resumes from its last page after a restart', async () => {
    await receiveFirstPage();
    const app = await startApp();
    expect(watchOn('garments').since).toBe(20);

    await watchOn('garments').send([garment('jeans', 30)]);
    expect(app.current.names).toEqual(['jeans', 'coat', 'tee']);
  });

  test('drops a garment that is deleted after its page arrived', async () => {
    const app = await receiveFirstPage();
    await watchOn('garmentDeletions').send([{ id: 'coat', updatedAt: 25 }]);
    await watchOn('garments').send([garment('jeans', 30)]);
    expect(app.current.names).toEqual(['jeans', 'tee']);
  });
});

test('a refused login and a failed sign-in leave the cache readable', async () => {
  await withWardrobe();
  const app = await startApp();
  act(() => onAuthStateChanged.mock.lastCall[1](null));
  signInWithEmail.mockRejectedValue({ code: 'auth/network-request-failed' });
  await act(() => app.current.signIn({}).catch(() => undefined));

  expect(app.current.session.status).toBe('lapsed');
  expect(app.current.names).toEqual(['coat', 'tee']);
});

test('another account starts with nothing', async () => {
  const app = await withWardrobe();
  await signInAs(app, 'bob');
  expect(app.current.names).toBeUndefined();
  expect(watchOn('garments').since).toBe(0);
});

test('signing out leaves nothing on the device, even with a save still due', async () => {
  const app = await withWardrobe();
  act(() => watchOn('garments').watcher.next({ documents: [garment('hat', 40)], hasMore: false }));
  await act(() => app.current.signOut());
  await settle();

  expect(app.current.session.status).toBe('signedOut');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(forgetPictures).toHaveBeenCalledWith('ann-profile');
});
