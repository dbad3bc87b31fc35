import { greatest, max } from 'd3-array';
import { evenSteps, mix } from '../../geometry';
import { INSIDE, valueAt, type Mask } from '../../raster';
import type { Draped } from '../drape/draped';
import type { Worn } from '../outfit';
import { solidPlacement } from '../solid/placement';
import type { Wearer } from '../wearer';

/** What becomes of the clothes in the photo. */
export interface Plan {
  /** `under` keeps only what shows through an open front; `tucked` goes into new bottoms. */
  top: 'off' | 'under' | 'tucked' | 'kept';
  bottom: 'off' | 'kept';
  shoes: 'off' | 'kept';
  hat: 'off' | 'kept';
  /** The longest new piece that hangs from the shoulders, and any that hangs from the waist. */
  upper: Draped | undefined;
  lower: Draped | undefined;
  /** The share of the arms that new sleeves cover. */
  sleeves: number;
  /** The y where the longest new piece ends. */
  hemY: number;
}

export function planChange(outfit: Worn[], { body, oldClothes }: Wearer, covered: Mask): Plan {
  const { levels, flanks } = body;
  const garments = outfit.map(({ piece, draped }) => ({ ...piece.garment, draped }));
  const torsos = garments.filter(({ shape }) => shape.kind === 'torso');
  const upper = greatest(
    torsos.flatMap(({ draped }) => draped ?? []),
    ({ hem }) => hem,
  );
  const lower =
    garments.find(({ shape, draped }) => draped && shape.kind !== 'torso')?.draped ?? undefined;

  // Nobody is shown barer than the new clothes are meant to leave them. A dress is worn alone
  // however deep its neckline, unless it is open below the waist too.
  const sleeves = max(torsos, ({ draped }) => draped?.sleeves) ?? 0;
  const hasDress = torsos.some(({ category }) => category === 'dress');
  const deepest = hasDress ? 1 : sleeves > 0.7 ? -0.1 : 0.3;
  const midriff = evenSteps(deepest, deepest + 0.25, 4).map(down =>
    mix(levels.chest, levels.waist, down),
  );
  const hasGapAt = (y: number) =>
    evenSteps(0.3, 0.7, 11).some(
      across => valueAt(covered, mix(flanks.left(y), flanks.right(y), across), y) < INSIDE,
    );
  const hangsOpen = (upper?.hem ?? 0) > levels.waist && midriff.every(hasGapAt);
  const replacesTop = !hangsOpen && torsos.some(({ category }) => category !== 'jacket');
  const longDress = torsos.some(
    ({ category, draped }) => category === 'dress' && (draped?.hem ?? 0) > levels.crotch,
  );
  const shod = garments.some(
    garment => garment.category === 'shoes' && solidPlacement(garment) === 'onBody',
  );

  return {
    top: replacesTop ? 'off' : upper ? 'under' : lower && !oldClothes.wornOut ? 'tucked' : 'kept',
    bottom: lower || longDress ? 'off' : 'kept',
    shoes: shod ? 'off' : 'kept',
    hat: garments.some(({ subtype }) => subtype === 'hat') ? 'off' : 'kept',
    upper,
    lower,
    sleeves,
    hemY: Math.max(lower?.hem ?? 0, upper?.hem ?? 0),
  };
}
