import { type Garment, garments } from '@hemline/domain';
import type { Admin, Shopper } from '../clients';
import { ACCESSORY_NAMES, sampleAccessory } from '../samples/accessories';
import { type GarmentName, sampleGarment } from '../samples/garments';

const CLOTHES: [GarmentName, colour: string, brand?: string][] = [
  ['shorts', '#c9b58f'],
  ['vest', '#efe9dd'],
  ['jeans', '#26282e', 'Tolland'],
  ['hoodie', '#8d9096'],
  ['dress', '#1d1d20', 'Marlowe & Finch'],
  ['tee', '#1b1b1d', 'Common Thread'],
  ['jacket', '#3f5a7d', 'Tolland'],
  ['skirt', '#6d1f30'],
  ['shirt', '#e3b7b4'],
  ['letteredTee', '#22415c'],
  ['jeans', '#7f9cbd', 'Tolland'],
  ['vest', '#d9a441'],
  ['coat', '#2c3445'],
  ['hoodie', '#47604f', 'Common Thread'],
  ['tee', '#f4f2ee', 'Common Thread'],
  ['skirt', '#b98a4e', 'Marlowe & Finch'],
  ['jacket', '#5d6142'],
  ['shirt', '#a9c4e0', 'Marlowe & Finch'],
  ['dress', '#a63d32'],
  ['coat', '#b78f62', 'Marlowe & Finch'],
  ['tee', '#c8553d', 'Common Thread'],
];

/** Drawn pieces of every category, each through the real analysis. */
export async function giveFullWardrobe(shopper: Shopper, admin: Admin): Promise<void> {
  async function add(photo: Buffer, brand: Garment['brand'] = null) {
    const { id } = await shopper.addGarment(photo);
    await admin.update(garments, id, { brand });
  }
  for (const name of ACCESSORY_NAMES) await add(await sampleAccessory(name));
  for (const [name, colour, brand] of CLOTHES) {
    await add((await sampleGarment(name, colour, { backdrop: '#dcdfe2' })).photo, brand);
  }
}
