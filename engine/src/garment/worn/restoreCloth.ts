import { median } from 'd3-array';
import { spanOf } from '../../geometry';
import { alphaOf, blankMask, cropPicture, distanceTo, erode, maskWhere } from '../../raster';
import { padBox, type Mask, type Picture } from '../../raster';
import type { ClothShape } from '../parts/vocabulary';
import { Part, type TorsoShape } from '../reading';
import { createColourTest } from '../repair/colourTest';
import { inpaintCloth } from '../repair/inpaint';
import { findSideFringes, listLimbStrips } from '../repair/sideFringes';
import type { PanelRaster } from './rasterisePanels';
import { pixelsOf } from './swatch';

/** This much of the visible cloth's border is tinted by skin, hair or the backdrop. */
const FRINGE_CM = 0.45;
/** The parser labels backdrop as cloth in gaps up to this wide, as between an arm and the waist. */
const ARM_GAP_CM = 3;
const COLLAR_WIDTH_CM = 5;
const PATCH_RADIUS_CM = 2.8;
/** The sum of the channel differences, in levels, within which a pixel has the base colour. */
const BASE_COLOUR_TOLERANCE = 90;
const MIN_BASE_COLOUR_FRACTION = 0.72;

/** On cloth of mostly one colour, selects that colour, so that a logo is not copied into gaps. */
function selectBaseCloth({ data }: Picture, cloth: Mask): Mask {
  const samples = pixelsOf(cloth, [255]).filter((_, i) => i % 16 === 0);
  const [red, green, blue] = [0, 1, 2].map(
    channel => median(samples, pixel => data[pixel * 4 + channel]) ?? 0,
  );
  const hasBaseColour = (pixel: number) =>
    Math.abs(data[pixel * 4] - red) +
      Math.abs(data[pixel * 4 + 1] - green) +
      Math.abs(data[pixel * 4 + 2] - blue) <
    BASE_COLOUR_TOLERANCE;
  if (samples.filter(hasBaseColour).length < MIN_BASE_COLOUR_FRACTION * samples.length)
    return cloth;
  return maskWhere(cloth, pixel => cloth.data[pixel] > 0 && hasBaseColour(pixel));
}

/** Fingers that the parser labelled as cloth: colours near a hand that the same rows lack elsewhere. */
function findFingers({ cutout, parts, visible, nearHands }: PanelRaster, shape: ClothShape): Mask {
  const suspects: number[] = [];
  const references: number[] = [];
  for (let rowStart = 0; rowStart < parts.data.length; rowStart += parts.width) {
    const rowEnd = rowStart + parts.width;
    if (!nearHands.data.subarray(rowStart, rowEnd).includes(255)) continue;
    for (let pixel = rowStart; pixel < rowEnd; pixel++) {
      // A cuff is always near a hand, and often has a colour of its own.
      const isSleeve = shape.kind === 'torso' && parts.data[pixel] !== Part.body;
      if (visible.data[pixel] && !isSleeve)
        (nearHands.data[pixel] ? suspects : references).push(pixel);
    }
  }
  const hasClothColour = createColourTest(cutout, references);
  const fingers = blankMask(parts);
  for (const pixel of suspects) if (!hasClothColour(pixel)) fingers.data[pixel] = 255;
  return fingers;
}

/** Copies, in place, a collar that hair covers on one side from the other, and adds it to `known`. */
function mirrorCollar(
  { cutout, parts }: PanelRaster,
  { neck, neckline }: TorsoShape,
  known: Mask,
  cm: number,
): void {
  const reach = COLLAR_WIDTH_CM * cm;
  const box = padBox(
    { left: neck.left.x, top: 0, width: spanOf(neck), height: neckline.y },
    reach,
    parts,
  );
  const depths = distanceTo(alphaOf(cropPicture(cutout, box)), 'outside').data;
  depths.forEach((depth, index) => {
    const [x, y] = [box.left + (index % box.width), box.top + Math.floor(index / box.width)];
    const [pixel, mirrored] = [x, Math.round(2 * neckline.x) - x].map(
      column => y * parts.width + column,
    );
    if (depth > reach || !parts.data[pixel] || known.data[pixel] || !known.data[mirrored]) return;
    cutout.data.copyWithin(pixel * 4, mirrored * 4, mirrored * 4 + 3);
    known.data[pixel] = 255;
  });
}

/** Inpaints, in place, the cloth that hair, arms or a bag occluded. `cm` is pixels a centimetre. */
export function restoreCloth(raster: PanelRaster, shape: ClothShape, cm: number): void {
  const { cutout, parts, visible } = raster;
  const maxWidth = ARM_GAP_CM * cm;
  // Above the armpits, a contrasting border is the trim of an armhole.
  const top = shape.kind === 'torso' ? shape.armpit.left.y - 2 * cm : 0;
  const strips = [
    { part: Part.body, top, bottom: parts.height, maxWidth },
    ...listLimbStrips(parts, maxWidth),
  ];
  const fringes = findSideFringes(cutout, { parts, visible, strips });
  const fingers = findFingers(raster, shape);
  const cloth = maskWhere(
    visible,
    pixel => visible.data[pixel] > 0 && !fringes.data[pixel] && !fingers.data[pixel],
  );
  const known = erode(cloth, Math.max(1.5, FRINGE_CM * cm));
  if (shape.kind === 'torso') mirrorCollar(raster, shape, known, cm);
  // Sleeves may have a colour of their own, so only the body is limited to its base colour.
  const baseCloth = selectBaseCloth(cutout, known);
  inpaintCloth(cutout, {
    region: parts,
    known,
    source: maskWhere(
      known,
      pixel => (parts.data[pixel] === Part.body ? baseCloth : known).data[pixel] > 0,
    ),
    patchRadius: PATCH_RADIUS_CM * cm,
  });
}
