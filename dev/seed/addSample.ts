import { type GarmentDetails, garments, rereadGarmentCall } from '@hemline/domain';
import type { Admin, Shopper } from '../clients';
import type { SampleGarment } from '../samples/garments';

/** Adds a drawn garment through the real analysis, then corrects it as its owner would. */
export async function addSample(
  shopper: Shopper,
  admin: Admin,
  { photo, reading: { category, subtype } }: SampleGarment,
  details: Partial<GarmentDetails>,
): Promise<void> {
  const added = await shopper.addGarment(photo);
  await admin.update(garments, added.id, { category, subtype, ...details });
  if (added.subtype !== subtype) {
    await shopper.call(rereadGarmentCall, { garmentId: added.id, corrections: null });
  }
}
