import type { Placement } from '@hemline/domain';
import { middleOf, SIDES, type Pair, type Point } from '../geometry';
import { solidPlacement } from '../render/solid/placement';
import type { ClothShape } from './parts/vocabulary';
import type { GarmentReading } from './reading';
import type { Size } from '../raster';

/** Whether the key points come in the order of a garment's, with room for cloth between them. */
function isWearable(shape: ClothShape, { width, height }: Size): boolean {
  const spans = ({ left, right }: Pair<Point>, share: number) =>
    right.x - left.x > Math.max(share * width, Math.abs(right.y - left.y));
  const drops = (from: Point, to: Point, share: number) => to.y - from.y > share * height;

  switch (shape.kind) {
    case 'torso':
      return (
        spans(shape.neck, 0.04) &&
        spans(shape.armpit, 0.15) &&
        spans(shape.hem, 0.05) &&
        (shape.hangsFrom === 'bust' || drops(middleOf(shape.neck), middleOf(shape.armpit), 0.04)) &&
        SIDES.every(side => drops(shape.armpit[side], shape.hem[side], 0.06))
      );
    case 'trousers':
      return (
        spans(shape.waist, 0.2) &&
        drops(middleOf(shape.waist), shape.crotch, 0.08) &&
        shape.cuffs.left.outer.x < shape.cuffs.right.outer.x &&
        SIDES.every(side => drops(shape.crotch, shape.cuffs[side].inner, -0.02))
      );
    case 'skirt':
      return (
        spans(shape.waist, 0.12) &&
        spans(shape.hem, 0.2) &&
        drops(middleOf(shape.waist), middleOf(shape.hem), 0.2)
      );
  }
}

export function placementOf(reading: GarmentReading): Placement {
  const { category, shape, cutout } = reading;
  if (category === 'shoes' || category === 'accessory') return solidPlacement(reading);
  return shape.kind !== 'solid' && isWearable(shape, cutout) ? 'onBody' : 'undrawable';
}
