import { mean, range, sort } from 'd3-array';
import { poseNetworks } from '../../models/litert';
import { detectPeople } from '../../pose/detect';
import { colourGap, meanColour, type Picture } from '../../raster';

const RIM_SAMPLES = 40;
const SURE_OF_A_FACE = 0.7;
/** Shops lead with the front, so a later picture has to be clearly better. */
const COST_PER_PLACE = 0.03;

/** The share of the edge that matches the top corners. A close-up or a street runs off it. */
function clearRim(picture: Picture): number {
  const { width, height } = picture;
  const colourAt = (x: number, y: number) =>
    meanColour(picture, [Math.floor(y * height) * width + Math.floor(x * width)]);
  const corners = [colourAt(0.01, 0.01), colourAt(0.99, 0.01)];
  const isBackdrop = ([x, y]: number[], tolerance: number) =>
    corners.some(corner => colourGap(corner, colourAt(x, y)) < tolerance);
  const steps = range(0.01, 0.99, 1 / RIM_SAMPLES);
  const isBlank = steps.every(step => isBackdrop([step, step], 6));
  const rim = steps.flatMap(step => [
    [step, 0.01],
    [step, 0.99],
    [0.01, step],
    [0.99, step],
  ]);
  return isBlank ? 0 : (mean(rim, point => Number(isBackdrop(point, 24))) ?? 0);
}

/** The whole garment alone on a plain backdrop drapes best, then on a model, and a detail worst. */
export async function bestFirst<Entry extends { picture: Picture }>(
  entries: Entry[],
): Promise<Entry[]> {
  const scored = sort(
    entries.map((entry, place) => ({
      entry,
      score: clearRim(entry.picture) - COST_PER_PLACE * place,
    })),
    ({ score }) => -score,
  );
  // Looking for a face is the slow part, so it stops at the first good picture without one.
  for (const { entry, score } of scored) {
    if (entries.length === 1 || score < scored[0].score - 0.2) break;
    const faces = await detectPeople(entry.picture, await poseNetworks());
    if (faces.every(face => face.score < SURE_OF_A_FACE))
      return sort(entries, other => other !== entry);
  }
  return sort(entries, other => other !== scored[0].entry);
}
