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

/** Turns `logits` into probabilities, in place. */
function applySoftmax(logits: Float32Array): Float32Array {
  let [top, total] = [-Infinity, 0];
  for (let i = 0; i < logits.length; i++) top = Math.max(top, logits[i]);
  for (let i = 0; i < logits.length; i++) {
    logits[i] = Math.exp(logits[i] - top);
    total += logits[i];
  }
  for (let i = 0; i < logits.length; i++) logits[i] /= total;
  return logits;
}

/** The mean of `channel` for the view, and of `twin` at the same place in its mirror image. */
function readLogit(output: Float32Array, channel: number, twin: number, x: number, y: number) {
  const mirrored = output[output.length / 2 + (twin * CELLS + y) * CELLS + CELLS - 1 - x];
  return (output[(channel * CELLS + y) * CELLS + x] + mirrored) / 2;
}

function decodeLabels(output: Float32Array): Field[] {
  const labels = range(LABEL_COUNT).map(() =>
    blankField({ width: LABEL_SIDE, height: LABEL_SIDE }),
  );
  const logits = new Float32Array(LABEL_COUNT);
  for (let y = 0, pixel = 0; y < LABEL_SIDE; y++) {
    for (let x = 0; x < LABEL_SIDE; x++, pixel++) {
      const corner = 2 * (y % 2) + (x % 2);
      for (let label = 0; label < LABEL_COUNT; label++) {
        const twin = 4 * MIRRORED_LABELS[label] + (corner ^ 1);
        logits[label] = readLogit(output, 4 * label + corner, twin, x >> 1, y >> 1);
      }
      applySoftmax(logits);
      for (let label = 0; label < LABEL_COUNT; label++) labels[label].data[pixel] = logits[label];
    }
  }
  return labels;
}

function decodeLandmark(output: Float32Array, index: number): Field {
  const field = blankField({ width: CELLS, height: CELLS });
  const twin = FIRST_LANDMARK + MIRRORED_LANDMARKS[index];
  for (let y = 0, cell = 0; y < CELLS; y++) {
    for (let x = 0; x < CELLS; x++, cell++)
      field.data[cell] = readLogit(output, FIRST_LANDMARK + index, twin, x, y);
  }
  applySoftmax(field.data);
  return field;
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
  const labels = decodeLabels(data);
  const landmarks = LANDMARKS.map((_, index) => decodeLandmark(data, index));
  const chances = applySoftmax(
    Float32Array.from(FORMS, (_, i) => readLogit(data, FIRST_FORM + i, FIRST_FORM + i, 0, 0)),
  );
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
