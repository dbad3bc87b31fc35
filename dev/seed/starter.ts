import { garments, type SizeRow } from '@hemline/domain';
import type { Admin, Shopper } from '../clients';
import { type GarmentName, sampleGarment } from '../samples/garments';

const graded = (measure: (step: number) => Omit<SizeRow, 'size'>): SizeRow[] =>
  ['XS', 'S', 'M', 'L', 'XL'].map((size, step) => ({ size, ...measure(step) }));

const PIECES: [GarmentName, SizeRow[]][] = [
  ['stripedTop', graded(step => ({ chestCm: 86 + 6 * step, lengthCm: 57 + 3 * step }))],
  ['jeans', graded(step => ({ waistCm: 69 + 5 * step, hipsCm: 93 + 5 * step }))],
  ['dress', graded(step => ({ chestCm: 85 + 5 * step, lengthCm: 96 + 3 * step }))],
];

/** Measurements and a few garments with size charts: enough for a first try-on. */
export async function giveStarterWardrobe(shopper: Shopper, admin: Admin): Promise<void> {
  await shopper.saveMeasurements();
  for (const [name, sizeChart] of PIECES) {
    const { id } = await shopper.addGarment((await sampleGarment(name)).photo);
    await admin.update(garments, id, { sizeChart });
  }
}
