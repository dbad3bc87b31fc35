import { maxIndex } from 'd3-array';
import { pairOf, type Pair, type Point } from '../../geometry';
import { valueAt } from '../../raster';
import { outOfField, type Survey } from './survey';
import { LANDMARKS, type Landmark, type PairedLandmark } from './vocabulary';

export interface Sighting extends Point {
  /** The chance that the landmark is about here. */
  confidence: number;
}

const REACH_CELLS = 2;

export function locate({ view, landmarks }: Survey, name: Landmark): Sighting {
  const field = landmarks[LANDMARKS.indexOf(name)];
  const peak = maxIndex(field.data);
  const [column, row] = [peak % field.width, Math.floor(peak / field.width)];
  let [x, y, total, confidence] = [0, 0, 0, 0];
  for (let down = -REACH_CELLS; down <= REACH_CELLS; down++) {
    for (let across = -REACH_CELLS; across <= REACH_CELLS; across++) {
      const chance = valueAt(field, column + across, row + down);
      x += chance * (column + across);
      y += chance * (row + down);
      total += chance;
      if (Math.abs(across) <= 1 && Math.abs(down) <= 1) confidence += chance;
    }
  }
  return { ...outOfField(view, field, { x: x / total, y: y / total }), confidence };
}

export function locatePair(survey: Survey, name: PairedLandmark): Pair<Sighting> {
  return pairOf(side => locate(survey, `${name}.${side}`));
}
