import { randomUUID } from 'node:crypto';
import { type Garment, garments } from '@hemline/domain';
import { range } from 'd3-array';
import type { Admin } from './admin';

const BATCH_SIZE = 250;

const generateColour = (seed: number) =>
  `#${((seed * 0x9e3779) % 2 ** 24).toString(16).padStart(6, '0')}`;

/** Copies of `original` in many colours. They share its pictures, and one `updatedAt` per batch. */
export async function insertGarmentCopies(
  admin: Admin,
  original: Garment,
  count: number,
): Promise<void> {
  for (const start of range(0, count, BATCH_SIZE)) {
    const copies = range(start, Math.min(count, start + BATCH_SIZE)).map(index => ({
      ...original,
      id: randomUUID(),
      colours: [generateColour(index), generateColour(count + index)],
    }));
    await admin.setAll(garments, copies);
  }
}
