import { mean, median, pairs, sort } from 'd3-array';
import { decodeOpaquePicture, type Box, type Picture } from '../../raster';
import { tidy } from '../words';
import { withFractions } from './fractions';
import { centreOf, overlapOf, rightOf, runsIn, splitAtGaps, unionOf } from './ink';
import { recognise, type Letter } from './recognise';

/** A few words that stand together, in the box of their ink. */
export interface Phrase extends Box {
  text: string;
}

const READING_SIDE = 2560;
/** As a share of the text's height. */
const WORD_GAP = 0.24;
const MIN_HEIGHT = 5;
const MIN_CONFIDENCE = 0.35;
/** Enough for 40 sizes in a dozen columns. A page of prose is cut short. */
const MOST_PHRASES = 500;

export function decodeForReading(bytes: Uint8Array): Promise<Picture> {
  return decodeOpaquePicture(bytes, READING_SIDE);
}

/** The network often runs words together, so spaces are put back from the gaps in the ink. */
function spell(letters: Letter[], marks: Box[]): string {
  const glyphs = splitAtGaps(marks, 0).map(unionOf);
  const gaps = pairs(glyphs, (a, b) => ({
    x: (rightOf(a) + b.left) / 2,
    width: b.left - rightOf(a),
  }));
  const least = Math.max(
    WORD_GAP * unionOf(marks).height,
    1.8 * (median(gaps, gap => gap.width) ?? 0),
  );
  const spaces = gaps.filter(({ width }) => width > least);
  const spelt = letters.map(({ letter, x }, index) => {
    const before = letters[Math.max(0, index - 1)];
    const isWithinNumber = /^[\d.,/]{2}$/.test(before.letter + letter);
    return !isWithinNumber && spaces.some(space => space.x > before.x && space.x <= x)
      ? ` ${letter}`
      : letter;
  });
  return tidy(spelt.join(''));
}

/** Two boxes on one line may each reach the same marks. */
function joinOverlapping(runs: Box[][]) {
  let joined: { marks: Box[]; box: Box }[] = [];
  for (const run of runs) {
    const box = unionOf(run);
    const met = joined.filter(
      other =>
        overlapOf(other.box, box) > 0 &&
        Math.abs(centreOf(other.box).y - centreOf(box).y) < box.height / 2,
    );
    const marks = sort([...run, ...met.flatMap(other => other.marks)], ({ left }) => left);
    joined = [...joined.filter(other => !met.includes(other)), { marks, box: unionOf(marks) }];
  }
  return joined;
}

export async function readBoxes(picture: Picture, boxes: Box[]): Promise<Phrase[]> {
  const runs = boxes.slice(0, MOST_PHRASES).flatMap(box => runsIn(picture, box));
  const legible = joinOverlapping(runs.slice(0, MOST_PHRASES)).filter(
    ({ box }) => box.height >= MIN_HEIGHT,
  );
  const read = await recognise(
    picture,
    legible.map(({ box }) => box),
  );
  const phrases = legible
    .map((run, index) => ({ ...run, letters: read[index] }))
    .filter(({ letters }) => (mean(letters, ({ confidence }) => confidence) ?? 0) > MIN_CONFIDENCE)
    .map(async ({ box, marks, letters }) => ({
      ...box,
      text: spell(await withFractions(picture, letters, marks), marks),
    }));
  return Promise.all(phrases);
}

/** From top to bottom, and each from left to right. */
export function linesOf(phrases: Phrase[]): Phrase[][] {
  const lines: Phrase[][] = [];
  for (const phrase of sort(phrases, one => centreOf(one).y)) {
    const line = lines.at(-1) ?? [];
    const level = mean(line, one => centreOf(one).y) ?? -Infinity;
    if (centreOf(phrase).y - level < 0.6 * Math.min(phrase.height, line.at(0)?.height ?? 0) + 2)
      line.push(phrase);
    else lines.push([phrase]);
  }
  return lines.map(line => sort(line, ({ left }) => left));
}
