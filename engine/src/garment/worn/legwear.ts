// The parser labels tights and tall boots as part of the skirt, dress or shorts above them.
import { max, maxIndex, mean, median, range } from 'd3-array';
import { middleOf, mix } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { torsoLength } from '../../pose/pose';
import { lumaAt, type Mask } from '../../raster';

// Fractions of the torso's length.
const ROW_SPACING = 0.02;
/** How much narrower both legs are than the hem above them. A hem lighter than they are needs less. */
const MIN_HEM_STEP = { dark: 0.2, light: 0.09 };
/** Of both legs together. Any wider, and they are in trousers. */
const MAX_CALVES_WIDTH = 0.52;
const MIN_HEM_DROP = 0.2;
const MIN_LEGWEAR_LENGTH = 0.3;

/** A hem slopes, so this many rows on each side of it are ignored. */
const HEM_ROW_COUNT = 3;
const MAX_TIGHTS_LUMA = 55;

interface LegRow {
  y: number;
  clothWidth: number;
  /** With any coat, hand or bag that hides some of the cloth. */
  silhouetteWidth: number;
  luma: number | undefined;
}

function measureRow({ photo, regions }: PersonReading, y: number): LegRow {
  const silhouette = range(y * regions.width, (y + 1) * regions.width).filter(
    pixel => regions.data[pixel] !== Region.background,
  );
  const cloth = silhouette.filter(pixel => regions.data[pixel] === Region.lower);
  const luma = mean(cloth, pixel => lumaAt(photo, pixel));
  return { y, clothWidth: cloth.length, silhouetteWidth: silhouette.length, luma };
}

/** Above 1 where the rows `above` end in a hem, and the rows `below` are dark and much narrower. */
function scoreHem(above: LegRow[], below: LegRow[], torso: number): number {
  const getLuma = (rows: LegRow[]) => median(rows, row => row.luma) ?? 0;
  const legwear = below.filter(row => row.clothWidth > 0);
  if (legwear.length * ROW_SPACING < MIN_LEGWEAR_LENGTH || getLuma(legwear) > MAX_TIGHTS_LUMA)
    return 0;
  const steps = (['clothWidth', 'silhouetteWidth'] as const).map(
    key => (median(above, row => row[key]) ?? 0) - (max(legwear, row => row[key]) ?? 0),
  );
  const isLight =
    getLuma(above) > getLuma(legwear.slice(0, 2 * HEM_ROW_COUNT)) + MAX_TIGHTS_LUMA / 2;
  return Math.min(...steps) / (torso * (isLight ? MIN_HEM_STEP.light : MIN_HEM_STEP.dark));
}

function findHemOverLegwear(person: PersonReading): number | undefined {
  const { pose, regions } = person;
  const torso = torsoLength(pose);
  const [hipY, kneeY, ankleY] = [pose.hip, pose.knee, pose.ankle].map(pair => middleOf(pair).y);
  const rows = range(
    Math.max(0, hipY),
    Math.min(ankleY, regions.height - 1),
    ROW_SPACING * torso,
  ).map(y => measureRow(person, Math.round(y)));
  const calves = rows.filter(({ y }) => y > mix(kneeY, ankleY, 0.3) && y < mix(kneeY, ankleY, 0.6));
  if ((median(calves, row => row.clothWidth) ?? Infinity) > MAX_CALVES_WIDTH * torso)
    return undefined;

  const scores = rows.map((_, i) => {
    if (i * ROW_SPACING < MIN_HEM_DROP) return 0;
    const above = rows.slice(i - 2 * HEM_ROW_COUNT, i - HEM_ROW_COUNT);
    return scoreHem(above, rows.slice(i + HEM_ROW_COUNT), torso);
  });
  const best = maxIndex(scores);
  return scores[best] > 1 ? rows[best - 1].y : undefined;
}

/** The person's regions, with any tights or boots below a hem labelled as skin. */
export function relabelLegwear(person: PersonReading): Mask {
  const { regions } = person;
  const hemY = findHemOverLegwear(person);
  if (hemY === undefined) return regions;
  const start = hemY * regions.width;
  const data = regions.data.map((region, pixel) =>
    pixel >= start && region === Region.lower ? Region.skin : region,
  );
  return { ...regions, data };
}
