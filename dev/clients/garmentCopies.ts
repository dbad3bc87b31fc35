import { randomUUID } from 'node:crypto';
import { type Garment, garments } from '@hemline/domain';
import { range } from 'd3-array';
import { FieldValue } from 'firebase-admin/firestore';
import type { Admin } from './admin';

const BATCH_SIZE = 250;

const generateColour = (seed: number) =>
  `#${((seed * 0x9e3779) % 2 ** 24).toString(16).padStart(6, '0')}`;

/** Copies of `original` in many colours. They share its pictures, and one `updatedAt` per batch. */
export async function insertGarmentCopies(
  { firestore }: Admin,
  original: Garment,
  count: number,
): Promise<void> {
  for (const start of range(0, count, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const index of range(start, Math.min(count, start + BATCH_SIZE))) {
      const id = randomUUID();
      const colours = [generateColour(index), generateColour(count + index)];
      batch.set(firestore.collection(garments.name).doc(id), {
        ...garments.write({ ...original, id, colours }),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}
