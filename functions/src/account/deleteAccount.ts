import { deleteAccountCall, type Profile, profileIdFor, profiles } from '@hemline/domain';
import { getAuth } from 'firebase-admin/auth';
import {
  adapters,
  deleteAll,
  find,
  firebaseApp,
  loginCallable,
  RUNTIMES,
  table,
  transact,
  update,
} from '../platform';
import { holdingsOf } from './holdings';

async function eraseContents(profileId: string): Promise<void> {
  await adapters.mediaStore.deleteFolder(profileId);
  const holdings = (await holdingsOf(profileId)).filter(({ name }) => name !== profiles.name);
  await Promise.all(holdings.map(({ documents }) => deleteAll(documents)));
}

async function eraseLogin(authId: string): Promise<void> {
  try {
    await getAuth(firebaseApp).deleteUser(authId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** The profile goes last: its mark is how the sweeper finds a deletion that was cut short. */
export async function eraseAccount({ id, authId }: Pick<Profile, 'id' | 'authId'>): Promise<void> {
  await eraseContents(id);
  await eraseLogin(authId);
  // Again, for requests that were already under way when the profile was marked.
  await eraseContents(id);
  await table(profiles).doc(id).delete();
}

export const deleteAccount = loginCallable(
  deleteAccountCall,
  RUNTIMES.transfer,
  async (_, { auth }) => {
    const id = profileIdFor(auth.uid);
    await transact(async transaction => {
      if (await find(profiles, id, transaction))
        update(transaction, profiles, id, { closing: true });
    });
    await eraseAccount({ id, authId: auth.uid });
    return null;
  },
);
