import type { WornPiece } from '@hemline/domain';
import { smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, blur, boundsOf, cropMask, cropPicture, erode, fillFrom } from '../../raster';
import { islandsOf, lumaAt, maskWhere, padBox, type Mask, type Picture } from '../../raster';
import { moveShape } from '../moveShape';
import { Part, type GarmentReading } from '../reading';
import { laySkirt, layTrousers } from './bottoms';
import type { Wearer } from './findWearer';
import { layoutOver, type Layout } from './layout';
import { hasTwoLegs } from './pieces';
import { layTorso } from './torso';
import { uprightOf } from './upright';

export interface LiftedPiece extends Omit<GarmentReading, 'category' | 'subtype'> {
  /** Where the piece shows in the wearer's photo. */
  mask: Mask;
}

const CLOTH: Record<WornPiece, Region[]> = {
  top: [Region.upper],
  jacket: [Region.upper],
  dress: [Region.upper, Region.lower],
  bottom: [Region.lower],
};

/** Takes a piece off its wearer: upright, sleeves straightened, and whole where it was hidden. */
export function liftPiece(wearer: Wearer, piece: WornPiece): LiftedPiece {
  const upright = uprightOf(wearer, CLOTH[piece]);
  const layout = layoutOver(upright);
  const lay = piece !== 'bottom' ? layTorso : hasTwoLegs(wearer) ? layTrousers : laySkirt;
  const shape = lay(layout, upright);

  const laid = maskWhere(layout.parts, pixel => layout.parts.data[pixel] !== Part.none);
  const box = padBox(boundsOf(laid) ?? { ...laid, left: 0, top: 0 }, 2, laid);
  const [cutout, parts] = [cropPicture(layout.picture, box), cropMask(layout.parts, box)];
  mend({ picture: cutout, parts, seen: cropMask(layout.seen, box) }, upright.cm);
  const { regions } = wearer;
  return {
    cutout,
    parts,
    shape: moveShape(shape, ({ x, y }) => ({ x: x - box.left, y: y - box.top })),
    worn: { pixelsPerCm: upright.cm },
    mask: maskWhere(regions, pixel => CLOTH[piece].includes(regions.data[pixel] as Region)),
  };
}

/** Drops loose scraps, closes holes, smooths the outline, and makes up the cloth that was not seen. */
function mend({ picture, parts, seen }: Layout, cm: number): void {
  const whole = blankMask(parts);
  const [main = []] = islandsOf(maskWhere(parts, pixel => parts.data[pixel] !== Part.none));
  for (const pixel of main) whole.data[pixel] = 255;
  for (const gap of islandsOf(maskWhere(parts, pixel => whole.data[pixel] === 0))) {
    if (gap[0] > 0 && gap.length < 30 * cm ** 2) for (const pixel of gap) whole.data[pixel] = 255;
  }

  const soft = blur(whole, 0.6 * cm).data;
  const wanted = blankMask(parts);
  for (let pixel = 0; pixel < soft.length; pixel++) {
    picture.data[pixel * 4 + 3] = 255 * smoothstep(110, 170, soft[pixel]);
    const shows = picture.data[pixel * 4 + 3] > 0;
    const above = parts.data[pixel - parts.width] || parts.data[pixel - 1] || Part.body;
    parts.data[pixel] = shows ? parts.data[pixel] || above : Part.none;
    if (shows) wanted.data[pixel] = 255;
  }
  // The rim of what was seen is tinged with skin, hair or backdrop.
  const known = erode(seen, 0.4 * cm);
  fillFrom(picture, picture, { known, wanted, along: grainOf(picture, known), grain: 1.5 * cm });
}

/** The direction in which the cloth changes least, as along its stripes. */
function grainOf(picture: Picture, { width, data }: Mask): 'rows' | 'columns' {
  let balance = 0;
  for (let pixel = 0; pixel < data.length - 2 * width; pixel += 7) {
    if (!data[pixel] || !data[pixel + 2] || !data[pixel + 2 * width]) continue;
    const stepTo = (other: number) => Math.abs(lumaAt(picture, other) - lumaAt(picture, pixel));
    balance += stepTo(pixel + 2) - stepTo(pixel + 2 * width);
  }
  return balance > 0 ? 'columns' : 'rows';
}
