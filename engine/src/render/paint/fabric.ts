import { Part, type GarmentReading } from '../../garment/reading';
import { alphaOf, blendPixels, buildColourGrid, copyPicture, findLabelRuns } from '../../raster';
import { RGB_BITS, samplePixel, SUBPIXELS, toPicture, toSharp, viewAsPacked } from '../../raster';
import { sampleColourGrid, type ColourGrid, type Mask, type PackedPicture } from '../../raster';

/** A garment's cloth, reduced to about the size it is drawn at so that fine patterns don't shimmer. */
export interface Fabric {
  /** Premultiplied, with a transparent border of one pixel. */
  texture: PackedPicture;
  /** Its pixels to each pixel of the cut-out. */
  scaleX: number;
  scaleY: number;
  parts: Mask;
  /** The colours that fill a hole. */
  smoothColours: ColourGrid;
}

export async function prepareFabric(
  { cutout, parts }: GarmentReading,
  scale: number,
  showsLining: boolean,
): Promise<Fabric> {
  const hiddenRuns = showsLining ? [] : findLabelRuns(parts, Part.innerBack);
  const shown = hiddenRuns.length > 0 ? copyPicture(cutout) : cutout;
  for (const { start, end } of hiddenRuns) shown.data.fill(0, start * 4, end * 4);
  const [width, height] = [cutout.width, cutout.height].map(length =>
    Math.max(2, Math.round(length * Math.min(1, scale))),
  );
  const border = { top: 1, bottom: 1, left: 1, right: 1, background: 'transparent' };
  const picture = await toPicture(
    toSharp(shown).resize(width, height, { fit: 'fill' }).extend(border),
  );
  const smoothColours = buildColourGrid(picture, alphaOf(picture), width / 40);
  const texture = viewAsPacked(picture);
  premultiply(texture);
  return {
    texture,
    scaleX: width / cutout.width,
    scaleY: height / cutout.height,
    parts,
    smoothColours,
  };
}

function premultiply({ data }: PackedPicture): void {
  for (let pixel = 0; pixel < data.length; pixel++) {
    const alpha = data[pixel] >>> 24;
    if (alpha < 255) data[pixel] = blendPixels(0, data[pixel] | ~RGB_BITS, alpha);
  }
}

/** The premultiplied, packed colour at a point of the cut-out. */
export function sampleFabric({ texture, scaleX, scaleY }: Fabric, u: number, v: number): number {
  return samplePixel(
    texture,
    (((u + 0.5) * scaleX + 0.5) * SUBPIXELS) | 0,
    (((v + 0.5) * scaleY + 0.5) * SUBPIXELS) | 0,
  );
}

export function sampleHoleColour(
  { smoothColours, scaleX, scaleY }: Fabric,
  u: number,
  v: number,
): number {
  return sampleColourGrid(smoothColours, u * scaleX, v * scaleY);
}
