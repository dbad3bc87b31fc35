import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { forgetPictures } from '../../services/media/offlineCopy';
import { type Account, accountSchema } from './account';
import { queryClient } from './client';
import { isLiveKey, stopWatching } from './live';
import { splitStorage } from './splitStorage';

/** Raise it with any cached collection's format: an older copy is dropped and fetched afresh. */
const CACHE_VERSION = '1';

const ACCOUNT_KEY = 'hemline.account.v1';
const cacheKey = ({ profileId }: Account) => `hemline.cache.${profileId}`;

let stopSaving: (() => void) | undefined;

export async function rememberedAccount(): Promise<Account | null> {
  const stored = await AsyncStorage.getItem(ACCOUNT_KEY);
  return stored === null ? null : accountSchema.parse(JSON.parse(stored));
}

export function rememberAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** Loads an account's cache in place of any other, and keeps it saved. */
export async function openCache(account: Account): Promise<void> {
  closeCache();
  let open = true;
  const storage = {
    ...splitStorage,
    // Saves are throttled, and one that is still due must not undo a sign-out.
    setItem: (key: string, value: string) => open && splitStorage.setItem(key, value),
  };
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: cacheKey(account) }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        isLiveKey(queryKey) && state.data !== undefined,
    },
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
  // An unreadable copy has been thrown away by now, and the server still has all of it.
  await restored.catch(() => undefined);
  await rememberAccount(account);
}

function closeCache(): void {
  stopSaving?.();
  stopWatching();
  queryClient.getQueryCache().clear();
}

/** Removes all that this device has cached for an account. */
export async function eraseCache(account: Account): Promise<void> {
  closeCache();
  await AsyncStorage.removeItem(ACCOUNT_KEY);
  await splitStorage.removeItem(cacheKey(account));
  await forgetPictures(account.profileId);
}
