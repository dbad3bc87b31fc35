import { differenceCiede2000, lab65, nearest } from 'culori';

/** The shades that go by each name. The first is the swatch that stands for them. */
const SHADES = {
  black: ['#1a1a1a', '#000000', '#2a2a2e'],
  grey: ['#8c8c8e', '#4a4a4c', '#66686c', '#b5b5b7', '#cacacc'],
  white: ['#f7f7f5', '#e4e4e8', '#f3efe6'],
  beige: ['#d8c3a0', '#ecdfc4', '#b9a488', '#c19a6b'],
  brown: ['#6b4630', '#3f2c22', '#96603a', '#7d6a58'],
  red: ['#c8232c', '#e5413a', '#a31c22'],
  burgundy: ['#6d1f30', '#481820', '#86354a'],
  pink: ['#eea5b8', '#f4d2d6', '#e0508a', '#c48a92', '#f08c84', '#c2185b'],
  orange: ['#e8792b', '#f4a46c', '#b9501e'],
  yellow: ['#f0ce3c', '#f5e99a', '#cc9f2b'],
  olive: ['#6b6b3a', '#464a30', '#8c8c62'],
  green: ['#2f8a4e', '#1c4632', '#8fbf8a', '#b5e0c8', '#8cc63f', '#1f7570'],
  lightBlue: ['#a6c6e6', '#cddff0', '#8aa4c0', '#72c8dc'],
  blue: ['#2b5cb8', '#4a6c96', '#2a8ad0', '#1f3aa0', '#1c607c'],
  navy: ['#1e2a4a', '#141a2e', '#303e58'],
  purple: ['#6c3d94', '#b9a2d6', '#45244e', '#96529c'],
} as const;

export type ColourName = keyof typeof SHADES;
export const COLOUR_NAMES = Object.keys(SHADES) as ColourName[];

export const swatchOf = (name: ColourName): string => SHADES[name][0];

const nearestShades = nearest(
  COLOUR_NAMES.flatMap(name => SHADES[name].map(hex => ({ name, colour: lab65(hex) ?? hex }))),
  differenceCiede2000(),
  shade => shade.colour,
);

/** What a shopper would call a `#rrggbb` colour. */
export function colourNameOf(hex: string): ColourName {
  return nearestShades(lab65(hex) ?? hex, 1)[0]?.name ?? 'grey';
}
