import type { SizeRow } from '@hemline/domain';
import type { Admin, Shopper } from '../clients';
import { type GarmentName, sampleGarment } from '../samples/garments';
import { addSample } from './addSample';

const graded = (measure: (step: number) => Omit<SizeRow, 'size'>): SizeRow[] =>
  ['XS', 'S', 'M', 'L', 'XL'].map((size, step) => ({ size, ...measure(step) }));

const PIECES: [name: string, GarmentName, SizeRow[]][] = [
  [
    'Breton top',
    'stripedTop',
    graded(step => ({ chestCm: 86 + 6 * step, lengthCm: 57 + 3 * step })),
  ],
  ['Blue jeans', 'jeans', graded(step => ({ waistCm: 69 + 5 * step, hipsCm: 93 + 5 * step }))],
  [
    'Green floral dress',
    'dress',
    graded(step => ({ chestCm: 85 + 5 * step, lengthCm: 96 + 3 * step })),
  ],
];

/** Measurements and a few garments with size charts: enough for a first try-on. */
export async function giveStarterWardrobe(shopper: Shopper, admin: Admin): Promise<void> {
  await shopper.saveMeasurements();
  for (const [name, style, sizeChart] of PIECES) {
    await addSample(shopper, admin, await sampleGarment(style), { name, sizeChart });
  }
}
