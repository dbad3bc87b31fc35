import { type Garment, garmentDeletions, garments, LIMITS } from '@hemline/domain';
import type { WardrobeItem } from '@hemline/engine/stylist';
import { LRUCache } from 'lru-cache';
import { findAll, ownedBy } from '../platform';

type Item = WardrobeItem & Pick<Garment, 'owned'>;

interface Remembered {
  items: Map<string, Item>;
  readAt: Date;
}

/** A write is stamped a moment before it can be read. */
const STAMP_LAG_MS = 2000;

const recent = new LRUCache<string, Remembered>({
  maxSize: LIMITS.garments * 10,
  sizeCalculation: ({ items }) => items.size + 1,
  ttl: 10 * 60_000,
  noUpdateTTL: true,
});

function toItem(garment: Garment): Item {
  const { id, name, category, subtype, material, colours, seasons, occasions, brand } = garment;
  const { owned, lastWornOn } = garment;
  const described = { name, category, subtype, material, colours, seasons, occasions, brand };
  return { ...described, id, owned, lastWornOn };
}

/** A chat asks many times in a row, so after the first only what has changed is read. */
export async function wardrobeOf(profileId: string): Promise<Item[]> {
  const known = recent.get(profileId);
  const since = known?.readAt ?? new Date(0);
  const [changed, deleted] = await Promise.all([
    ownedBy(garments, profileId).where('updatedAt', '>=', since).get(),
    known ? findAll(ownedBy(garmentDeletions, profileId).where('updatedAt', '>=', since)) : [],
  ]);
  const items = new Map(known?.items);
  for (const { id } of deleted) items.delete(id);
  for (const snapshot of changed.docs) items.set(snapshot.id, toItem(snapshot.data()));
  recent.set(profileId, { items, readAt: new Date(changed.readTime.toMillis() - STAMP_LAG_MS) });
  return [...items.values()];
}
