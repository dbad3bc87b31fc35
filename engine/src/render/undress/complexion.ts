import { mean, median } from 'd3-array';
import { between, curveThrough, evenSteps, mix, type Pair, type Point } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import type { Body } from '../body/body';
import type { Limb } from '../body/limbs';
import { roundness, type Light } from '../light';
import type { Stage } from '../stage';
import { blendWithHandTone, matchesSkinTone, measureFaceTone } from './skinTone';

/** How the wearer's skin looks in this light. */
export interface Complexion {
  /** Red, green and blue. */
  tone: number[];
  neckTone: number[];
  /** Bare legs are often darker than the face and arms, which are nearer the light. */
  legTone: number[];
  /** For each channel, the brightness round a limb from its left edge to its right. */
  shades: Float32Array[];
}

const CHANNELS = [0, 1, 2];
const ACROSS = evenSteps(-0.86, 0.86, 9);
const STEPS = 64;

/** Light scatters under skin, so its shadows keep more red than blue. */
const SCATTER = [0.82, 1.08, 1.24];

/** Limbs are more tanned than the lit side of the face, and less glossy. */
const LIMB_TINT = [0.98, 0.95, 0.9];

/** Learns from any bare arms and legs, and otherwise goes by the face. */
export function readComplexion(stage: Stage, body: Body, light: Light): Complexion {
  const faceTone = measureFaceTone(stage, body);
  const priorTone = blendWithHandTone(stage, faceTone).map(
    (value, channel) => value * LIMB_TINT[channel],
  );
  const [armSections, legSections] = [body.observedArms, body.legs].map(limbs =>
    sampleBareSections(stage, limbs)
      .map(colours => ({
        colours,
        tone: CHANNELS.map(channel => mean(colours, colour => colour[channel] + 1) ?? 1),
      }))
      .filter(({ tone }) => matchesSkinTone(tone, 0, priorTone)),
  );
  const sections = [...armSections, ...legSections];
  const seen = getConfidence(sections);

  const shades = CHANNELS.map(channel => {
    const lit = curveThrough(
      ACROSS.map((across, i) => [
        across,
        median(sections, ({ colours, tone }) => colours[i][channel] / tone[channel]) ?? 1,
      ]),
    );
    return Float32Array.from(evenSteps(-1, 1, 2 * STEPS + 1), across => {
      const usual = 1 + (roundness(light, across, 0.66) - 1) * SCATTER[channel];
      return mix(usual, lit(across) * (1 - 0.08 * across ** 8), 0.8 * seen);
    });
  });
  const blendTone = (prior: number[], samples: typeof sections, weight: number) =>
    prior.map((value, channel) =>
      mix(value, median(samples, ({ tone }) => tone[channel]) ?? 0, weight),
    );
  const tone = blendTone(priorTone, sections, 0.7 * seen);
  return {
    tone,
    neckTone: tone.map((value, channel) => mix(value, faceTone[channel], 0.6)),
    legTone: blendTone(
      tone.map(value => value * 0.94),
      legSections,
      getConfidence(legSections),
    ),
    shades,
  };
}

/** A channel's brightness round a limb (`across`, from −1 to 1) where its form adds `relief`. */
export function getSkinShade(
  { shades }: Complexion,
  across: number,
  relief: number,
  channel: number,
): number {
  return shades[channel][((across + 1) * STEPS + 0.5) | 0] + relief * SCATTER[channel];
}

const getConfidence = ({ length }: unknown[]) => length / (length + 9);

/** The colours across each stretch of bare limb, from left to right. */
function sampleBareSections({ photo, regions }: Stage, limbs: Pair<Limb>): Uint8ClampedArray[][] {
  const colourAt = ({ x, y }: Point) => {
    const at = (Math.round(y) * photo.width + Math.round(x)) * 4;
    return photo.data.subarray(at, at + 3);
  };
  return Object.values(limbs).flatMap(({ outer, inner }) =>
    outer.slice(0, -2).flatMap((point, i) => {
      const [left, right] = [point, inner[i]].sort((a, b) => a.x - b.x);
      const points = ACROSS.map(across => between(left, right, (across + 1) / 2));
      const bare = i > 5 && points.every(({ x, y }) => valueAt(regions, x, y) === Region.skin);
      return bare ? [points.map(colourAt)] : [];
    }),
  );
}
