import { converter } from 'culori';

/** The colours that a wardrobe is filtered by. */
const SWATCHES = {
  black: '#1a1a1a',
  grey: '#8c8c8e',
  white: '#f7f7f5',
  beige: '#d8c3a0',
  brown: '#6b4630',
  red: '#c8232c',
  burgundy: '#6d1f30',
  pink: '#eea5b8',
  orange: '#e8792b',
  yellow: '#f0ce3c',
  olive: '#6b6b3a',
  green: '#2f8a4e',
  lightBlue: '#a6c6e6',
  blue: '#2b5cb8',
  navy: '#1e2a4a',
  purple: '#6c3d94',
};

export type ColourName = keyof typeof SWATCHES;
export const COLOUR_NAMES = Object.keys(SWATCHES) as ColourName[];

export const swatchOf = (name: ColourName): string => SWATCHES[name];

/** The finer words of a garment's name, and the colour that each is filed under. */
const SHADES = {
  charcoal: 'grey',
  cream: 'beige',
  khaki: 'beige',
  tan: 'beige',
  coral: 'pink',
  rust: 'orange',
  mustard: 'yellow',
  lime: 'green',
  mint: 'green',
  sage: 'green',
  teal: 'green',
  'light blue': 'lightBlue',
  turquoise: 'lightBlue',
  lilac: 'purple',
  plum: 'purple',
} as const satisfies Record<string, ColourName>;
type Shade = keyof typeof SHADES;
export type ColourWord = ColourName | Shade;

const isShade = (word: string): word is Shade => word in SHADES;

/** Names by lightness, each up to its limit. */
type Ladder = [upTo: number, name: ColourWord][];

const NEUTRALS: Ladder = [[0.33, 'black'], [0.43, 'charcoal'], [0.8, 'grey'], [1, 'white']]; // prettier-ignore

/** By Oklch hue in degrees. Where `muted` is missing, muted colours take the vivid names. */
// prettier-ignore
const HUES: { upTo: number; vivid: Ladder; muted?: Ladder }[] = [
  { upTo: 12, vivid: [[0.44, 'burgundy'], [1, 'pink']] },
  { upTo: 36, vivid: [[0.385, 'burgundy'], [0.66, 'red'], [0.76, 'coral'], [1, 'pink']], muted: [[0.56, 'brown'], [1, 'pink']] },
  { upTo: 68, vivid: [[0.46, 'brown'], [0.58, 'rust'], [1, 'orange']], muted: [[0.55, 'brown'], [0.72, 'tan'], [0.88, 'beige'], [1, 'cream']] },
  { upTo: 90, vivid: [[0.55, 'brown'], [0.76, 'mustard'], [1, 'yellow']], muted: [[0.52, 'brown'], [0.7, 'tan'], [0.87, 'beige'], [1, 'cream']] },
  { upTo: 112, vivid: [[0.64, 'olive'], [1, 'yellow']], muted: [[0.58, 'olive'], [0.8, 'khaki'], [1, 'cream']] },
  { upTo: 132, vivid: [[0.6, 'olive'], [1, 'lime']], muted: [[0.6, 'olive'], [1, 'sage']] },
  { upTo: 178, vivid: [[1, 'green']], muted: [[0.6, 'green'], [0.78, 'sage'], [1, 'mint']] },
  { upTo: 218, vivid: [[0.64, 'teal'], [1, 'turquoise']], muted: [[0.64, 'teal'], [1, 'light blue']] },
  { upTo: 288, vivid: [[0.37, 'navy'], [0.7, 'blue'], [1, 'light blue']] },
  { upTo: 302, vivid: [[0.31, 'navy'], [0.64, 'purple'], [1, 'lilac']] },
  { upTo: 338, vivid: [[0.64, 'purple'], [1, 'lilac']] },
  { upTo: 360, vivid: [[0.46, 'plum'], [1, 'pink']] },
];

/** Dark cloth shows its colour with less chroma than pale cloth needs. */
const NEUTRAL_CHROMA = { dark: 0.011, pale: 0.021 };
/** Near black, a colour cast of a few sRGB levels already has this much chroma. */
const NEAR_BLACK = { lightness: 0.17, chroma: 0.03 };
/** Browns and creams reach this chroma before they turn orange or yellow. */
const EARTHY_CHROMA = 0.11;
/** For the other hues, chroma over lightness. */
const MUTED_SATURATION = 0.135;

const toOklch = converter('oklch');

/** What a shop would call the colour. */
export function colourWordOf(hex: string): ColourWord {
  const { l = 0, c = 0, h = 0 } = toOklch(hex) ?? {};
  if (l < NEAR_BLACK.lightness && c < NEAR_BLACK.chroma) return 'black';
  const hue = HUES.find(({ upTo }) => h <= upTo);
  const isVivid = c > (h > 36 && h < 112 ? EARTHY_CHROMA : l * MUTED_SATURATION);
  const isNeutral = c < NEUTRAL_CHROMA.dark * (1 - l) + NEUTRAL_CHROMA.pale * l;
  const ladder = !hue || isNeutral ? NEUTRALS : isVivid ? hue.vivid : (hue.muted ?? hue.vivid);
  return ladder.find(([upTo]) => l <= upTo)?.[1] ?? 'white';
}

/** The colour that a `#rrggbb` value is filed under. */
export function colourNameOf(hex: string): ColourName {
  const word = colourWordOf(hex);
  return isShade(word) ? SHADES[word] : word;
}
