import { mean, median, sum } from 'd3-array';
import { add, between, distance, evenSteps, pointAt, rolling, scale } from '../../src/geometry';
import { smoothPath, type Path, type Side } from '../../src/geometry';
import { Region, type PersonReading } from '../../src/person/reading';
import { computeOutwardNormals, STATIONS } from '../../src/render/body/limbs';
import { probe } from '../../src/render/body/probe';
import { getPixelColour } from '../../src/render/regionColour';

export const GRID = { rows: 65, columns: 13 };

const MIN_WIDTH_CM = 3.5;

/** One bare limb, unwrapped. Rows run from its root to its end, and are NaN where it is covered. */
export interface LimbSample {
  /** How far outward of the bone the limb's centre lies, in radii, by row. */
  centreOffsets: number[];
  /** Log brightness less the limb's mean, by row and then by column from the outer edge. */
  shading: number[][];
}

type Photo = Pick<PersonReading, 'photo' | 'regions'>;

export function sampleLimb(
  { photo, regions }: Photo,
  joints: Path,
  side: Side,
  { pixelsPerCm, maxRadiusCm }: { pixelsPerCm: number; maxRadiusCm: number },
): LimbSample {
  const bone = smoothPath(
    STATIONS.map(share => pointAt(joints, share)),
    3,
  );
  const normals = computeOutwardNormals(bone, side);
  const shares = evenSteps(0, 1, GRID.rows);
  const [outerRadii, innerRadii] = [1, -1].map(sign => {
    const radii = shares.map(share => {
      const heading = scale(pointAt(normals, share), sign);
      const maxRadius = maxRadiusCm * pixelsPerCm;
      const isPastSkin = (region: number) => region !== Region.skin;
      return probe(regions, pointAt(bone, share), heading, maxRadius, isPastSkin) || NaN;
    });
    // A row next to a covered one is in the hem's shadow, so the NaN is allowed to spread.
    return rolling(radii, 2, window => (window.includes(NaN) ? NaN : median(window)));
  });

  const logLuma = shares.map((share, row) => {
    const [outer, inner] = [outerRadii[row], -innerRadii[row]].map(radius =>
      add(pointAt(bone, share), scale(pointAt(normals, share), radius)),
    );
    return evenSteps(0.08, 0.92, GRID.columns).map(inward => {
      if (!(distance(outer, inner) > MIN_WIDTH_CM * pixelsPerCm)) return NaN;
      const { x, y } = between(outer, inner, inward);
      const colour = getPixelColour(photo, Math.round(y) * photo.width + Math.round(x));
      return Math.log(sum(colour) + 12);
    });
  });
  const meanLogLuma = mean(logLuma.flat()) ?? 0;
  return {
    centreOffsets: outerRadii.map(
      (outer, row) => (outer - innerRadii[row]) / (outer + innerRadii[row]),
    ),
    shading: logLuma.map(row => row.map(value => value - meanLogLuma)),
  };
}
