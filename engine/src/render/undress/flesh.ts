import { blankField, blankMask, type Field, type Mask, type Size } from '../../raster';

/** Part of the bare body, pixel by pixel. */
export interface Flesh {
  /** Pixels inside its outline; negative just beyond, and `FAR_OUTSIDE` elsewhere. */
  inset: Field;
  /** These two are as on a `Vertex`. */
  across: Field;
  relief: Field;
  /** The share of the limb's length. */
  along: Field;
  /** On and just beyond each limb, its side's `SIDE_LABEL`. */
  sides: Mask;
}

export const SIDE_LABEL = { left: 1, right: 2 };

const FAR_OUTSIDE = -1000;

export function createFlesh(size: Size): Flesh {
  const inset = blankField(size);
  inset.data.fill(FAR_OUTSIDE);
  return {
    inset,
    across: blankField(size),
    relief: blankField(size),
    along: blankField(size),
    sides: blankMask(size),
  };
}
