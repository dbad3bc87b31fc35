import type { WornPiece } from '@hemline/domain';
import { Region } from '../../person/reading';
import { boundsOf, cropMask, cropPicture, maskWhere, padBox, type Mask } from '../../raster';
import { moveShape } from '../moveShape';
import { Part, type GarmentReading } from '../reading';
import { laySkirt, layTrousers } from './bottoms';
import type { Wearer } from './findWearer';
import { layoutOver } from './layout';
import { mend } from './mend';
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
