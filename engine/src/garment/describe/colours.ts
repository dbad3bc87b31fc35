import { colourWordOf, GARMENT_LIMITS } from '@hemline/domain';
import { formatHex } from 'culori';
import { cross, groups, least, sum } from 'd3-array';
import { distance } from '../../geometry';
import { tintOf, type Shade } from './shades';

/** How far apart two shades can be and still be one dye in different light. */
const SAME_DYE = { lightness: 0.27, tint: 0.058 };
const MIN_SHARE = 0.06;
const MAX_GROUPS = 36;

function blend(shades: Shade[]): Shade {
  const share = sum(shades, shade => shade.share);
  const mean = (axis: keyof Shade) => sum(shades, shade => shade[axis] * shade.share) / share;
  return { l: mean('l'), a: mean('a'), b: mean('b'), share };
}

function blendBy(shades: Shade[], key: (shade: Shade) => string): Shade[] {
  const blends = groups(shades, key).map(([, alike]) => blend(alike));
  return blends.sort((a, b) => b.share - a.share);
}

function gap([one, other]: [Shade, Shade]): number {
  const tint = distance(tintOf(one), tintOf(other)) / SAME_DYE.tint;
  return one === other ? Infinity : ((one.l - other.l) / SAME_DYE.lightness) ** 2 + tint ** 2;
}

function mergeDyes(shades: Shade[]): Shade[] {
  const closest = least(cross(shades, shades), gap);
  if (!closest || gap(closest) > 1) return shades;
  return mergeDyes([blend(closest), ...shades.filter(shade => !closest.includes(shade))]);
}

const hexOf = ({ l, a, b }: Shade) => formatHex({ mode: 'oklab', l, a, b });

/** The piece's main colours, the commonest first. */
export function coloursOf(shades: Shade[]): { hex: string; share: number }[] {
  const cellOf = ({ l, a, b }: Shade) => [l / 0.12, a / 0.035, b / 0.035].map(Math.round).join();
  const dyes = mergeDyes(blendBy(shades, cellOf).slice(0, MAX_GROUPS));
  return blendBy(dyes, dye => colourWordOf(hexOf(dye)))
    .filter(({ share }, rank) => rank === 0 || share >= MIN_SHARE)
    .slice(0, GARMENT_LIMITS.colours)
    .map(dye => ({ hex: hexOf(dye), share: dye.share }));
}
