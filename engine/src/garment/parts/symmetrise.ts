import { mean, sum } from 'd3-array';
import { blur, fieldOf, sampleAt, type Field } from '../../raster';
import type { Survey } from './survey';
import { LANDMARKS, Label, type Landmark } from './vocabulary';

/** Each key point that mirrors another, or itself, on a symmetric garment. */
const MIRRORED_POINTS: Partial<Record<Landmark, Landmark>> = {
  'neck.left': 'neck.right',
  'neck.right': 'neck.left',
  'shoulder.left': 'shoulder.right',
  'shoulder.right': 'shoulder.left',
  'armpit.left': 'armpit.right',
  'armpit.right': 'armpit.left',
  neckline: 'neckline',
};

/** The fraction of the outline that its mirror image must cover. */
const MIN_SYMMETRY = 0.9;
/** In heatmap cells. */
const TOLERANCE_RADIUS = 2;

/** The x of the outline's axis of symmetry, from 0 to 1 across the view, or null if it has none. */
function findAxis({ labels }: Survey): number | null {
  const { width, data: backdrop } = labels[Label.none];
  const cells = [...backdrop.keys()].filter(cell => backdrop[cell] < 0.5);
  const axis = mean(cells, cell => cell % width) ?? 0;
  const isMirrored = (cell: number) =>
    backdrop[cell + Math.round(2 * (axis - (cell % width)))] < 0.5;
  return cells.filter(isMirrored).length > MIN_SYMMETRY * cells.length
    ? (axis + 0.5) / width
    : null;
}

/** `own` times the mirror image of `twin`, normalised to a sum of 1. */
function multiplyByMirror(own: Field, twin: Field, axis: number): Field {
  const { width } = own;
  const prior = blur(twin, TOLERANCE_RADIUS);
  const product = fieldOf(own, cell => {
    const mirroredX = 2 * axis * width - 1 - (cell % width);
    return own.data[cell] * Math.max(1e-9, sampleAt(prior, mirroredX, Math.floor(cell / width)));
  });
  const total = sum(product.data);
  return { ...product, data: product.data.map(value => value / total) };
}

/** A bold print can pull one key point astray. On a symmetric outline, each pair is located jointly. */
export function symmetriseLandmarks(survey: Survey): Survey {
  const axis = findAxis(survey);
  if (axis === null) return survey;
  const landmarks = survey.landmarks.map((field, i) => {
    const twin = MIRRORED_POINTS[LANDMARKS[i]];
    return twin ? multiplyByMirror(field, survey.landmarks[LANDMARKS.indexOf(twin)], axis) : field;
  });
  return { ...survey, landmarks };
}
