import { range, sum } from 'd3-array';
import { distance, rotate } from '../../geometry';
import { tintOf, type Shade } from './shades';

/**
 * The shares of a cosine. The constant one is what any two pieces have in common: it puts the line
 * between a second view and a different piece at 0.92.
 */
const WEIGHTS = { likeness: 0.25, colour: 0.45, constant: 0.3 };

const ring = (count: number, radius: number) =>
  range(count).map(step => rotate({ x: radius, y: 0 }, (2 * Math.PI * step) / count));

/** Close together near grey, where small differences tell navy from black. */
const TINTS = [{ x: 0, y: 0 }, ...ring(7, 0.07), ...ring(11, 0.19)];
const LIGHTNESSES = [0.22, 0.55, 0.88];

/** Shares one vote among the places, most of it to the nearest. */
function votes(distances: number[], spread: number): number[] {
  const pulls = distances.map(length => Math.exp(-((length / spread) ** 2) / 2));
  const total = sum(pulls);
  return pulls.map(pull => pull / total);
}

/** A soft histogram as a unit vector, so that a change of light moves it only a little. */
function colourVector(shades: Shade[]): number[] {
  const histogram = new Array<number>(LIGHTNESSES.length * TINTS.length).fill(0);
  for (const shade of shades) {
    const shadeTint = tintOf(shade);
    const offTints = TINTS.map(tint => distance(tint, shadeTint));
    const offLightnesses = LIGHTNESSES.map(lightness => lightness - shade.l);
    const columns = votes(offTints, 0.036);
    votes(offLightnesses, 0.14).forEach((row, i) =>
      columns.forEach(
        (column, j) => (histogram[i * TINTS.length + j] += row * column * shade.share),
      ),
    );
  }
  return histogram.map(Math.sqrt);
}

export function embeddingOf(likeness: number[], shades: Shade[]): number[] {
  const weighted = (unit: number[], weight: number) =>
    unit.map(value => Number((value * Math.sqrt(weight)).toFixed(4)));
  return [
    ...weighted(likeness, WEIGHTS.likeness),
    ...weighted(colourVector(shades), WEIGHTS.colour),
    ...weighted([1], WEIGHTS.constant),
  ];
}

/** Slivers of cloth all look alike, so without the constant share only a near copy matches. */
export const strictEmbedding = (embedding: number[]): number[] => embedding.with(-1, 0);

/** The cosine between two embeddings. */
export function similarity(one: readonly number[], other: readonly number[]): number {
  return sum(one, (value, i) => value * other[i]) / (Math.hypot(...one) * Math.hypot(...other));
}
