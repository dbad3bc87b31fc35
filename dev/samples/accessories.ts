import { isSubtypeOf } from '@hemline/domain';
import { paintAccessory, type Accessory } from '@hemline/engine/accessoryDrawing';
import { toSharp, type Picture } from '@hemline/engine/raster';

/** Each seed picks a good-looking design. */
const SAMPLES: Record<Accessory, { colour: string; seed: number }> = {
  shoes: { colour: '#6b3f26', seed: 0.5 },
  trainers: { colour: '#51667a', seed: 0.5 },
  boots: { colour: '#3a2c25', seed: 0.8 },
  heels: { colour: '#9c1f2e', seed: 0.5 },
  sandals: { colour: '#8a5632', seed: 0.5 },
  bag: { colour: '#a8703f', seed: 0.81 },
  hat: { colour: '#c9ad7f', seed: 0.5 },
  glasses: { colour: '#3b2a20', seed: 0.6 },
  necklace: { colour: '#1f6b5a', seed: 0.5 },
  tie: { colour: '#6e1f33', seed: 0.81 },
  belt: { colour: '#5a3622', seed: 0.211 },
  scarf: { colour: '#b5552f', seed: 0.81 },
};

export const ACCESSORY_NAMES = Object.keys(SAMPLES) as Accessory[];

/** Drawn shoes or an accessory, on transparency. */
export function accessoryCutout(name: Accessory, colour = SAMPLES[name].colour): Picture {
  const isPair = isSubtypeOf('shoes', name) && name !== 'sandals';
  return paintAccessory(name, { fabric: { colour }, seed: SAMPLES[name].seed, side: 900, isPair });
}

/** The same as a shop's JPEG. */
export function sampleAccessory(name: Accessory, colour?: string): Promise<Buffer> {
  return toSharp(accessoryCutout(name, colour))
    .flatten({ background: '#f6f6f4' })
    .jpeg({ quality: 92 })
    .toBuffer();
}
