import { readFile } from 'node:fs/promises';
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

/** The box alone, on a margin of its own paper, so that no neighbour or rule is read with it. */
async function lineOf(picture: Picture, box: Box) {
  const patch = cropPicture(picture, box);
  const { margin } = LINE;
  const height = LINE.height - 2 * margin;
  const width = Math.min(
    LINE.maxWidth,
    Math.ceil((LINE.stretch * box.width * height) / box.height),
  );
  const [r, g, b] = patch.data;
  const margins = { top: margin, bottom: margin, left: margin, right: margin + LINE.tail };
  const line = await toPicture(
    toSharp(patch)
      .resize(width, height, { fit: 'fill' })
      .extend({ ...margins, background: { r, g, b } }),
  );
  for (let end = line.width; end <= line.width * line.height; end += line.width) {
    line.data.fill(128, 4 * (end - LINE.tail), 4 * end);
  }
  return {
    line,
    toPictureX: (share: number) =>
      box.left + ((share * line.width - margins.left) * box.width) / width,
  };
}

/** Reads the ink in a tight box as one line, using only the letters that `allowed` matches. */
export async function recognise(picture: Picture, ink: Box, allowed = /./): Promise<Letter[]> {
  const { line, toPictureX } = await lineOf(
    picture,
    padBox(ink, Math.max(1.5, 0.06 * ink.height), picture),
  );
  const [{ data, dims }, classes] = await Promise.all([reader(toPlanes(line)), alphabet()]);
  const choices = classes.filter(({ letter }) => letter === '' || allowed.test(letter));
  const [, steps, stride] = dims;

  const letters: Letter[] = [];
  let previous = choices[0];
  for (let step = 0; step < steps; step++) {
    const chances = data.subarray(step * stride);
    const best = choices.reduce((most, next) =>
      chances[next.index] > chances[most.index] ? next : most,
    );
    if (best !== previous && best.letter !== '') {
      letters.push({
        letter: best.letter,
        x: toPictureX((step + 0.5) / steps),
        confidence: chances[best.index],
      });
    }
    previous = best;
  }
  return letters;
}
