import { evenSteps, mix } from '../geometry';
import type { Dimension, Sighting } from './dimensions';
import type { Stance } from './stance';
import { enlargement } from './tilt';
import { legWidth, neckWidth, readHipWidth, trunkWidth, wholeWidth } from './widths';
import type { WidthReader } from './widths';

interface Place {
  dimension: Dimension;
  read: WidthReader;
  /** The band to look in, as shares of the height above the floor. */
  levels: [low: number, high: number];
  /** Which of the band's widths to take: 0 is the narrowest and 1 the widest. */
  rank: number;
  doubt: number;
}

const PLACES: Place[] = [
  { dimension: 'neckWidth', read: neckWidth, levels: [0.84, 0.89], rank: 0, doubt: 0.1 },
  { dimension: 'deltoidWidth', read: wholeWidth, levels: [0.77, 0.79], rank: 0.5, doubt: 0.05 },
  { dimension: 'chestWidth', read: trunkWidth, levels: [0.68, 0.73], rank: 0.5, doubt: 0.05 },
  // Size charts mean the natural waist, between the navel and the lowest rib.
  { dimension: 'waistWidth', read: trunkWidth, levels: [0.6, 0.645], rank: 0.5, doubt: 0.025 },
  { dimension: 'hipWidth', read: readHipWidth, levels: [0.5, 0.54], rank: 0.5, doubt: 0.02 },
  { dimension: 'thighWidth', read: legWidth, levels: [0.41, 0.45], rank: 0.5, doubt: 0.06 },
  { dimension: 'calfWidth', read: legWidth, levels: [0.17, 0.24], rank: 0.9, doubt: 0.06 },
];

const ROWS_IN_A_BAND = 13;
/** Of a width whose edges were both guessed. */
const HIDDEN_DOUBT = 0.08;

/** Everything that the picture shows of the body's size. */
export function sightingsOf(stance: Stance): Sighting[] {
  const widths = PLACES.flatMap(({ dimension, read, levels, rank, doubt }): Sighting[] => {
    const band = evenSteps(...levels, ROWS_IN_A_BAND).flatMap(
      level => read(stance, stance.rowAt(level)) ?? [],
    );
    if (band.length === 0) return [];
    const hidden = Math.min(...band.map(width => width.hidden));
    const clearest = band.filter(width => width.hidden === hidden).sort((a, b) => a.cm - b.cm);
    const { cm: seenCm, clothed } = clearest[Math.round(rank * (clearest.length - 1))];
    const cm = seenCm / enlargement(mix(...levels, 0.5), stance.tilt);
    return [{ dimension, cm, clothed, doubt: Math.hypot(doubt, hidden * HIDDEN_DOUBT) }];
  });
  return [...widths, ...stance.lengths];
}
