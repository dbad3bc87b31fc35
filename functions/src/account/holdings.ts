import { FieldPath } from 'firebase-admin/firestore';
import { firestore } from '../platform';

/**
 * A query for an account's documents in each collection, by name. The database is asked which
 * collections there are, so that a new one cannot be left out of an export or a deletion.
 */
export async function holdingsOf(profileId: string) {
  const names = (await firestore.listCollections()).map(({ id }) => id).sort();
  return names.map(name => ({
    name,
    documents: firestore
      .collection(name)
      .where('profileId', '==', profileId)
      .orderBy(FieldPath.documentId()),
  }));
}
