import { readFile } from 'node:fs/promises';
import { bisect, cumsum, group, range, sum } from 'd3-array';
import { loadOnce } from '../../models/once';
import { onnxNetwork, type Tensor } from '../../models/onnx';
import { modelPath } from '../../models/paths';
import { cropPicture, padBox, toPicture, toSharp, type Box, type Picture } from '../../raster';
import { toPlanes } from './findText';

export interface Letter {
  letter: string;
  /** Where it stands in the picture. */
  x: number;
  confidence: number;
}

const reader = onnxNetwork('text-reader.onnx');
/** The network learnt on lines that end in grey, and misreads short ones without that tail. */
const LINE = { height: 48, margin: 7, tail: 32, stretch: 1.1, maxWidth: 1600 };
/** Wider inputs no longer fit the CPU's cache, and cost more per pixel. */
const STRIP_WIDTH = 640;
/** A line that shared a strip and has a letter below this confidence is read again alone. */
const MIN_STRIP_CONFIDENCE = 0.9;

/** The network's classes, of which only those that European shops print are considered. */
const alphabet = loadOnce(async () => {
  const listed = (await readFile(modelPath('text-characters.txt'), 'utf8')).split('\n');
  return ['', ...listed, ' ']
    .map((letter, index) => ({ letter: letter.replace('（', '(').replace('）', ')'), index }))
    .filter(({ letter }) => /^[ -~À-ž’”″]?$/u.test(letter));
});

type Alphabet = Awaited<ReturnType<typeof alphabet>>;

/** The ink alone, on a margin of its own paper, so that no neighbour or rule is read with it. */
async function lineOf(picture: Picture, ink: Box) {
  const box = padBox(ink, Math.max(1.5, 0.06 * ink.height), picture);
  const patch = cropPicture(picture, box);
  const { margin } = LINE;
  const height = LINE.height - 2 * margin;
  const width = Math.min(
    LINE.maxWidth,
    Math.ceil((LINE.stretch * box.width * height) / box.height),
  );
  const [r, g, b] = patch.data;
  const margins = {
    top: margin,
    bottom: margin,
    left: margin,
    right: margin,
    background: { r, g, b },
  };
  const line = await toPicture(
    toSharp(patch).resize(width, height, { fit: 'fill' }).extend(margins),
  );
  return { ...line, toPictureX: (x: number) => box.left + ((x - margin) * box.width) / width };
}
type Line = Awaited<ReturnType<typeof lineOf>>;

/** Groups lines into strips of at most `STRIP_WIDTH`. A wider line gets a strip of its own. */
function packStrips(lines: Line[]): Line[][] {
  const strips: Line[][] = [];
  for (const line of lines) {
    const strip = strips.at(-1);
    if (strip && sum([...strip, line], ({ width }) => width) <= STRIP_WIDTH) strip.push(line);
    else strips.push([line]);
  }
  return strips;
}

/** Greedy CTC decoding. Each letter's `x` is in pixels of the input, which is `width` wide. */
function decodeLetters({ data, dims }: Tensor, width: number, choices: Alphabet): Letter[] {
  const [, stepCount, classCount] = dims;
  return range(stepCount)
    .map(step => {
      const probabilities = data.subarray(step * classCount);
      const { letter, index } = choices.reduce((best, next) =>
        probabilities[next.index] > probabilities[best.index] ? next : best,
      );
      return { letter, x: ((step + 0.5) * width) / stepCount, confidence: probabilities[index] };
    })
    .filter(
      ({ letter }, step, all) => letter !== '' && (step === 0 || letter !== all[step - 1].letter),
    );
}

/** Runs lines end to end through the network: its cost is per pixel, and they share one tail. */
async function readStrip(lines: Line[], choices: Alphabet): Promise<Letter[][]> {
  // Neighbours share one margin.
  const offsets = cumsum([0, ...lines.map(line => line.width - LINE.margin)]);
  const width = offsets[lines.length] + LINE.margin + LINE.tail;
  const rowCount = 3 * LINE.height;
  const input = new Float32Array(rowCount * width);
  for (const [index, line] of lines.entries()) {
    const { data } = toPlanes(line);
    for (let row = 0; row < rowCount; row++) {
      const pixels = data.subarray(row * line.width, (row + 1) * line.width);
      input.set(pixels, row * width + offsets[index]);
    }
  }
  const output = await reader({ data: input, dims: [1, 3, LINE.height, width] });
  const letters = decodeLetters(output, width, choices);

  const boundaries = offsets.subarray(1, -1).map(offset => offset + LINE.margin / 2);
  const lettersByLine = group(letters, ({ x }) => bisect(boundaries, x));
  return lines.map((line, index) =>
    (lettersByLine.get(index) ?? [])
      // The margin between two lines may be read as a space.
      .filter(({ letter }, at, all) => letter !== ' ' || (at > 0 && at < all.length - 1))
      .map(letter => ({ ...letter, x: line.toPictureX(letter.x - offsets[index]) })),
  );
}

/** Reads the ink in each tight box as one line, using only the letters that `allowed` matches. */
export async function recognise(picture: Picture, inks: Box[], allowed = /./): Promise<Letter[][]> {
  const lines = await Promise.all(inks.map(ink => lineOf(picture, ink)));
  const choices = (await alphabet()).filter(({ letter }) => letter === '' || allowed.test(letter));
  const results: Letter[][] = [];
  for (const strip of packStrips(lines)) {
    for (const [index, letters] of (await readStrip(strip, choices)).entries()) {
      const needsRetry =
        strip.length > 1 && letters.some(({ confidence }) => confidence < MIN_STRIP_CONFIDENCE);
      results.push(needsRetry ? (await readStrip([strip[index]], choices))[0] : letters);
    }
  }
  return results;
}
