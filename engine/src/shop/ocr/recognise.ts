import { readFile } from 'node:fs/promises';
import { max, range, sort } from 'd3-array';
import { loadOnce } from '../../models/once';
import { onnxNetwork } from '../../models/onnx';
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

async function readTogether(lines: Line[], choices: Alphabet): Promise<Letter[][]> {
  const width = (max(lines, line => line.width) ?? 0) + LINE.tail;
  const rows = 3 * LINE.height;
  const input = new Float32Array(lines.length * rows * width);
  for (const [index, line] of lines.entries()) {
    const { data } = toPlanes(line);
    for (let row = 0; row < rows; row++) {
      input.set(
        data.subarray(row * line.width, (row + 1) * line.width),
        (index * rows + row) * width,
      );
    }
  }
  const { data, dims } = await reader({ data: input, dims: [lines.length, 3, LINE.height, width] });
  const [, steps, classes] = dims;

  return lines.map((line, index) =>
    range(steps)
      .map(step => {
        const chances = data.subarray((index * steps + step) * classes);
        const best = choices.reduce((most, next) =>
          chances[next.index] > chances[most.index] ? next : most,
        );
        return {
          letter: best.letter,
          x: line.toPictureX(((step + 0.5) * width) / steps),
          confidence: chances[best.index],
        };
      })
      // A letter is repeated for as long as it lasts, and a blank parts a double one.
      .filter(
        ({ letter }, step, all) => letter !== '' && (step === 0 || letter !== all[step - 1].letter),
      ),
  );
}

/** Reads the ink in each tight box as one line, using only the letters that `allowed` matches. */
export async function recognise(picture: Picture, inks: Box[], allowed = /./): Promise<Letter[][]> {
  const lines = await Promise.all(inks.map(ink => lineOf(picture, ink)));
  const choices = (await alphabet()).filter(({ letter }) => letter === '' || allowed.test(letter));
  const read = new Map<Line, Letter[]>();
  for (const waiting = sort(lines, ({ width }) => -width); waiting.length > 0;) {
    const { width } = waiting[0];
    const alike = waiting.filter(line => line.width > 0.7 * width).length;
    const batch = waiting.splice(
      0,
      Math.min(alike, Math.ceil(LINE.maxWidth / (width + LINE.tail))),
    );
    for (const [index, letters] of (await readTogether(batch, choices)).entries())
      read.set(batch[index], letters);
  }
  return lines.map(line => read.get(line) ?? []);
}
