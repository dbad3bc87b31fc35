import { greatest, mode, range, sum } from 'd3-array';
import { dilate, erode, islandsOf, maskWhere, padBox, resizePicture } from '../../raster';
import type { Box, Mask, Picture } from '../../raster';
import { boxAround } from '../ocr/findText';
import { bottomOf, rightOf, unionOf } from '../ocr/ink';

/** Buttons and lettering blur away at this many pixels, and a photo does not. */
const GLANCE_PIXELS = 90_000;
/** A studio backdrop can be this close to a white page. */
const SAME_COLOUR = 3;
const HAIRLINE = 2;
const MARGIN = 0.07;

const scaled = ({ left, top, width, height }: Box, by: number): Box => ({
  left: left * by,
  top: top * by,
  width: width * by,
  height: height * by,
});

const holds = (box: Box, x: number, y: number) =>
  x >= box.left && x < rightOf(box) && y >= box.top && y < bottomOf(box);

function commonestColour({ data }: Picture, pixels: number[]): number[] {
  const packed = mode(
    pixels,
    pixel => (data[pixel * 4] << 16) | (data[pixel * 4 + 1] << 8) | data[pixel * 4 + 2],
  );
  return [packed >> 16, (packed >> 8) & 255, packed & 255];
}

const differs = ({ data }: Picture, pixel: number, colour: number[]) =>
  colour.some((level, channel) => Math.abs(data[pixel * 4 + channel] - level) > SAME_COLOUR);

function patchesOf(mask: Mask) {
  return islandsOf(mask).map(island => ({
    ...boxAround(island, mask.width),
    area: island.length,
  }));
}

/** Drops bars and banners that touch a photo above or below: bands of one colour with words on them. */
function withoutBars(picture: Picture, photo: Box, text: Box[]): Box {
  const edgeAt = (y: number) => y * picture.width + photo.left + 2;
  const colourAt = (pixel: number) => [...picture.data.subarray(pixel * 4, pixel * 4 + 3)];
  const isSeam = (y: number) =>
    range(0, photo.width - 4, 4).filter(x =>
      differs(picture, edgeAt(y + 1) + x, colourAt(edgeAt(y - 1) + x)),
    ).length >
    0.225 * photo.width;
  const seams = [
    photo.top,
    ...range(photo.top + 2, bottomOf(photo) - 2).filter(isSeam),
    bottomOf(photo),
  ];
  const bands = seams
    .slice(1)
    .map((bottom, index) => ({ ...photo, top: seams[index], height: bottom - seams[index] }));
  const isBar = (band: Box) =>
    band.height < 5 ||
    (band.height < 0.25 * photo.height &&
      text.some(box => holds(band, box.left, box.top + box.height / 2)));
  const kept = bands.filter(band => !isBar(band));
  return kept.length > 0 ? unionOf(kept) : photo;
}

/** On a plain backdrop, closes in on the product and so leaves out the buttons laid over the photo. */
function aroundSubject(picture: Picture, photo: Box): Box {
  const inner = padBox(photo, -2, picture);
  const sides = range(inner.top, bottomOf(inner)).flatMap(y =>
    [inner.left, rightOf(inner) - 1].map(x => y * picture.width + x),
  );
  const backdrop = commonestColour(picture, sides);
  if (sides.filter(pixel => differs(picture, pixel, backdrop)).length > 0.15 * sides.length)
    return inner;
  const patches = patchesOf(
    maskWhere(
      picture,
      pixel =>
        holds(inner, pixel % picture.width, Math.floor(pixel / picture.width)) &&
        differs(picture, pixel, backdrop),
    ),
  );
  const large = patches.filter(({ area }) => area > 0.15 * patches[0].area);
  // Too little stands out where the cloth is as pale as the backdrop.
  if (sum(large, ({ area }) => area) < 0.15 * inner.width * inner.height) return inner;
  const subject = unionOf(large);
  const framed = padBox(
    { ...subject, left: subject.left - inner.left, top: subject.top - inner.top },
    MARGIN * subject.height,
    inner,
  );
  return { ...framed, left: framed.left + inner.left, top: framed.top + inner.top };
}

/** The product's photo among the buttons and prices of a screenshot. */
export async function findPhoto(screenshot: Picture, detected: Box[]): Promise<Box> {
  // The flowers of a print pass for single letters.
  const text = detected.filter(({ width, height }) => width > 1.8 * height);
  const whole = { left: 0, top: 0, width: screenshot.width, height: screenshot.height };
  if (text.length < 3) return whole;
  const scale = Math.min(1, Math.sqrt(GLANCE_PIXELS / (whole.width * whole.height)));
  const picture = await resizePicture(screenshot, padBox(scaled(whole, scale), 0, whole));
  const words = text.map(box => padBox(scaled(box, scale), 0, picture));

  const corners = text.flatMap(box =>
    [box.top, bottomOf(box) - 1].map(y => y * whole.width + box.left),
  );
  const page = commonestColour(screenshot, corners);
  const offPage = maskWhere(picture, pixel => differs(picture, pixel, page));
  const patches = patchesOf(dilate(erode(offPage, HAIRLINE), HAIRLINE));
  const found = greatest(
    patches,
    ({ area, width, height }) => area * Math.min(1, (2 * height) / width),
  );
  if (!found || found.area < 0.02 * picture.width * picture.height) return whole;

  // A photo whose backdrop is the page's colour shows only its subject's outline.
  const isFramed = found.area > 0.9 * found.width * found.height;
  const photo = isFramed
    ? aroundSubject(picture, withoutBars(picture, found, words))
    : padBox(found, 0.5 * MARGIN * found.height, picture);
  return padBox(scaled(photo, 1 / scale), 0, whole);
}
