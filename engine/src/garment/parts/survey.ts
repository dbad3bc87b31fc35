import { range } from 'd3-array';
import type { Point } from '../../geometry';
import { onnxNetwork } from '../../models/onnx';
import { blankField, resizePicture, type Box, type Field, type Picture } from '../../raster';
import { FORMS, HINTS, Label, LABEL_COUNT, LANDMARKS, VIEW_SIDE } from './vocabulary';
import type { Form, Hint } from './vocabulary';

/** What the parts network makes of one view of a cut-out. All values are chances. */
export interface Survey {
  /** The part of the cut-out that the fields cover. */
  view: Box;
  labels: Field[];
  /** Each sums to 1, in the order of `LANDMARKS`. */
  landmarks: Field[];
  forms: Record<Form, number>;
}

const INPUTS = 5;
const CELLS = VIEW_SIDE / 4;
const LABEL_SIDE = VIEW_SIDE / 2;
const FIRST_LANDMARK = 4 * LABEL_COUNT;
const FIRST_FORM = FIRST_LANDMARK + LANDMARKS.length;

const MIRRORED_LABELS = [
  Label.none,
  Label.body,
  Label.rightLimb,
  Label.leftLimb,
  Label.innerBack,
  Label.hanger,
];
const MIRRORED_LANDMARKS = LANDMARKS.map((name, i) => (name.includes('.') ? i ^ 1 : i));

const network = onnxNetwork('garment-parts.onnx');

function softmax(logits: number[]): number[] {
  const top = Math.max(...logits);
  const odds = logits.map(logit => Math.exp(logit - top));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map(value => value / total);
}

/** The view and its mirror image as one batch. The view shifts a little, to fall on whole pixels. */
async function inputFor(cutout: Picture, wanted: Box, hint: Hint) {
  const width = Math.max(1, Math.round((cutout.width * VIEW_SIDE) / wanted.width));
  const height = Math.max(1, Math.round((cutout.height * VIEW_SIDE) / wanted.height));
  const [across, down] = [cutout.width / width, cutout.height / height];
  const [left, top] = [Math.round(wanted.left / across), Math.round(wanted.top / down)];
  const { data: pixels } = await resizePicture(cutout, { width, height });

  const area = VIEW_SIDE ** 2;
  const data = new Float32Array(2 * INPUTS * area);
  for (let y = Math.max(0, -top); y < Math.min(VIEW_SIDE, height - top); y++) {
    for (let x = Math.max(0, -left); x < Math.min(VIEW_SIDE, width - left); x++) {
      for (let channel = 0; channel < 4; channel++) {
        const row = channel * area + y * VIEW_SIDE;
        data[row + x] = pixels[((y + top) * width + x + left) * 4 + channel] / 255;
        data[INPUTS * area + row + VIEW_SIDE - 1 - x] = data[row + x];
      }
    }
  }
  for (const end of [INPUTS * area, data.length]) data.fill(HINTS.indexOf(hint), end - area, end);
  return {
    input: { data, dims: [2, INPUTS, VIEW_SIDE, VIEW_SIDE] },
    view: {
      left: left * across,
      top: top * down,
      width: VIEW_SIDE * across,
      height: VIEW_SIDE * down,
    },
  };
}

/** Averages the network's answers for the view and for its mirror image. */
export async function survey(cutout: Picture, wanted: Box, hint: Hint): Promise<Survey> {
  const { input, view } = await inputFor(cutout, wanted, hint);
  const { data } = await network(input);
  const logit = (channel: number, twin: number, x: number, y: number) =>
    (data[(channel * CELLS + y) * CELLS + x] +
      data[data.length / 2 + (twin * CELLS + y) * CELLS + CELLS - 1 - x]) /
    2;

  const labels = range(LABEL_COUNT).map(() =>
    blankField({ width: LABEL_SIDE, height: LABEL_SIDE }),
  );
  for (let pixel = 0; pixel < LABEL_SIDE ** 2; pixel++) {
    const [x, y] = [pixel % LABEL_SIDE, Math.floor(pixel / LABEL_SIDE)];
    const corner = 2 * (y % 2) + (x % 2);
    softmax(
      MIRRORED_LABELS.map((twin, label) =>
        logit(4 * label + corner, 4 * twin + (corner ^ 1), x >> 1, y >> 1),
      ),
    ).forEach((chance, label) => (labels[label].data[pixel] = chance));
  }
  const landmarks = MIRRORED_LANDMARKS.map((twin, i) => {
    const logits = range(CELLS ** 2).map(cell =>
      logit(FIRST_LANDMARK + i, FIRST_LANDMARK + twin, cell % CELLS, Math.floor(cell / CELLS)),
    );
    return { width: CELLS, height: CELLS, data: new Float32Array(softmax(logits)) };
  });
  const chances = softmax(FORMS.map((_, i) => logit(FIRST_FORM + i, FIRST_FORM + i, 0, 0)));
  const forms = Object.fromEntries(FORMS.map((form, i) => [form, chances[i]])) as Survey['forms'];
  return { view, labels, landmarks, forms };
}

/** From a place in one of a survey's fields to the cut-out's pixels. */
export function outOfField(view: Box, { width, height }: Field, { x, y }: Point): Point {
  return {
    x: view.left + ((x + 0.5) * view.width) / width - 0.5,
    y: view.top + ((y + 0.5) * view.height) / height - 0.5,
  };
}
