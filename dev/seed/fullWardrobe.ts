import type { Admin, Shopper } from '../clients';
import { ACCESSORY_NAMES, sampleAccessory } from '../samples/accessories';
import { type GarmentName, sampleGarment } from '../samples/garments';
import { addSample } from './addSample';

const CLOTHES: [name: string, GarmentName, colour: string, brand?: string][] = [
  ['Beige shorts', 'shorts', '#c9b58f'],
  ['White vest', 'vest', '#efe9dd'],
  ['Black jeans', 'jeans', '#26282e', 'Tolland'],
  ['Grey hoodie', 'hoodie', '#8d9096'],
  ['Black floral dress', 'dress', '#1d1d20', 'Marlowe & Finch'],
  ['Black tee', 'tee', '#1b1b1d', 'Common Thread'],
  ['Blue jacket', 'jacket', '#3f5a7d', 'Tolland'],
  ['Burgundy skirt', 'skirt', '#6d1f30'],
  ['Pink shirt', 'shirt', '#e3b7b4'],
  ['Navy graphic tee', 'letteredTee', '#22415c'],
  ['Light blue jeans', 'jeans', '#7f9cbd', 'Tolland'],
  ['Mustard vest', 'vest', '#d9a441'],
  ['Navy coat', 'coat', '#2c3445'],
  ['Green hoodie', 'hoodie', '#47604f', 'Common Thread'],
  ['White tee', 'tee', '#f4f2ee', 'Common Thread'],
  ['Tan skirt', 'skirt', '#b98a4e', 'Marlowe & Finch'],
  ['Olive jacket', 'jacket', '#5d6142'],
  ['Light blue shirt', 'shirt', '#a9c4e0', 'Marlowe & Finch'],
  ['Red floral dress', 'dress', '#a63d32'],
  ['Tan coat', 'coat', '#b78f62', 'Marlowe & Finch'],
  ['Red tee', 'tee', '#c8553d', 'Common Thread'],
];

/** Drawn pieces of every category, each through the real analysis. */
export async function giveFullWardrobe(shopper: Shopper, admin: Admin): Promise<void> {
  for (const name of ACCESSORY_NAMES) await shopper.addGarment(await sampleAccessory(name));
  for (const [name, style, colour, brand = null] of CLOTHES) {
    const sample = await sampleGarment(style, colour, { backdrop: '#dcdfe2' });
    await addSample(shopper, admin, sample, { name, brand });
  }
}
