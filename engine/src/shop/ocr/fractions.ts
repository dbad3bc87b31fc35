import { least } from 'd3-array';
import { cropPicture, padBox, type Box, type Picture } from '../../raster';
import { centreOf, overlapOf, rightOf, splitAtGaps, unionOf } from './ink';
import { recognise, type Letter } from './recognise';

const GLYPHS: Partial<Record<string, string>> = {
  12: '½',
  14: '¼',
  34: '¾',
  18: '⅛',
  38: '⅜',
  58: '⅝',
  78: '⅞',
};

/** One corner of a fraction, with the slash and the other figure painted over. */
async function figureAt(
  picture: Picture,
  fraction: Box,
  side: -1 | 1,
  allowed: RegExp,
): Promise<string> {
  const patch = cropPicture(picture, padBox(fraction, 1, picture));
  const { width, height, data } = patch;
  const paper = data.slice(0, 4);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = [
      (pixel % width) + 0.5 - width / 2,
      Math.floor(pixel / width) + 0.5 - height / 2,
    ];
    if (side * (x + 0.62 * y) < 0.1 * height) data.set(paper, pixel * 4);
  }
  const corner = { width: 0.5 * width, height: 0.58 * height };
  const origin =
    side < 0 ? { left: 0, top: 0 } : { left: width - corner.width, top: height - corner.height };
  return (await recognise(patch, [{ ...corner, ...origin }], allowed)).flat().at(0)?.letter ?? '';
}

/** The network knows no ½ and reads it as %, so the two small figures are read on their own. */
export async function withFractions(
  picture: Picture,
  letters: Letter[],
  marks: Box[],
): Promise<Letter[]> {
  const glyphs = splitAtGaps(marks, 0).map(unionOf);
  const { height } = unionOf(marks);
  let mended = letters;
  for (const sign of letters.filter(({ letter }) => letter === '%')) {
    const slash =
      least(glyphs, glyph => Math.abs(centreOf(glyph).x - sign.x) - glyph.width / 2) ?? glyphs[0];
    const isFigure = (glyph: Box) =>
      glyph.height < 0.7 * height &&
      glyph.height > 0.45 * height &&
      overlapOf(glyph, slash) > -0.2 * height;
    const touching = unionOf([slash, ...glyphs.filter(isFigure)]);
    // In small print a fraction runs into the digits beside it.
    const fraction =
      touching.width < 1.6 * height
        ? touching
        : { ...touching, left: sign.x - 0.55 * height, width: 1.15 * height };
    const [above, below] = await Promise.all([
      figureAt(picture, fraction, -1, /[1357]/),
      figureAt(picture, fraction, 1, /[248]/),
    ]);
    const letter = GLYPHS[(above || '1') + below] ?? (above === '3' ? '¾' : '½');
    mended = mended.flatMap(other => {
      if (other === sign) return [{ ...sign, letter }];
      return other.x > fraction.left && other.x < rightOf(fraction) ? [] : [other];
    });
  }
  return mended;
}
