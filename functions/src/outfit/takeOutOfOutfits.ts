import { outfits } from '@hemline/domain';
import { findAll, ownedBy, table, transact, update } from '../platform';

/** An outfit that is left with nothing goes too. */
export function takeOutOfOutfits(profileId: string, garmentId: string): Promise<void> {
  return transact(async transaction => {
    const wearing = ownedBy(outfits, profileId).where('itemIds', 'array-contains', garmentId);
    for (const outfit of await findAll(wearing, transaction)) {
      const itemIds = outfit.itemIds.filter(id => id !== garmentId);
      if (itemIds.length > 0) update(transaction, outfits, outfit.id, { itemIds });
      else transaction.delete(table(outfits).doc(outfit.id));
    }
  });
}
