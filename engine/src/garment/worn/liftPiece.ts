import type { WornPiece } from '@hemline/domain';
import { subtract } from '../../geometry';
import { Region } from '../../person/reading';
import { maskWhere, type Mask } from '../../raster';
import { moveShape } from '../moveShape';
import type { GarmentReading } from '../reading';
import { hideEdgeBands } from '../repair/edgeBands';
import { flattenSkirt, flattenTrousers } from './bottoms';
import type { Wearer } from './findWearer';
import { eraseOpenFront } from './openFront';
import { rasterisePanels } from './rasterisePanels';
import { restoreCloth } from './restoreCloth';
import { flattenTorso } from './torso';
import { uprightOf } from './upright';

export interface LiftedPiece extends Omit<GarmentReading, 'category' | 'subtype'> {
  /** Where the piece shows in the wearer's photo. */
  mask: Mask;
  isOpenJacket: boolean;
}

const CLOTH: Record<WornPiece, Region[]> = {
  top: [Region.upper],
  jacket: [Region.upper],
  dress: [Region.upper, Region.lower],
  bottom: [Region.lower],
};

/**
 * Extracts `piece` from its wearer: frontal, symmetric, and inpainted where it was occluded. With
 * `mayBeJacket`, a top that shows through an open front is left behind.
 */
export function liftPiece(
  wearer: Wearer,
  piece: WornPiece,
  mayBeJacket = piece === 'jacket',
): LiftedPiece {
  const upright = uprightOf(wearer, CLOTH[piece]);
  const flattenBottom = wearer.hasTrousers ? flattenTrousers : flattenSkirt;
  const flat = piece === 'bottom' ? flattenBottom(upright) : flattenTorso(upright);
  const raster = rasterisePanels(flat.panels, upright);
  const shape = moveShape(flat.shape, point => subtract(point, raster.origin));
  const isOpenJacket =
    mayBeJacket &&
    shape.kind === 'torso' &&
    shape.hangsFrom === 'shoulders' &&
    eraseOpenFront(raster, shape, upright.cm, piece === 'jacket');
  restoreCloth(raster, shape, upright.cm);
  hideEdgeBands({ ...raster, shape }, false);
  const { regions } = wearer;
  return {
    cutout: raster.cutout,
    parts: raster.parts,
    shape,
    isOpenJacket,
    worn: { pixelsPerCm: upright.cm },
    mask: maskWhere(regions, pixel => CLOTH[piece].includes(regions.data[pixel] as Region)),
  };
}
