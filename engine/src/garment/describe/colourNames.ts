import { converter } from 'culori';
import { mix } from '../../geometry';

/** Names by lightness, each up to its limit. */
type Ladder = [upTo: number, name: string][];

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
/** Browns and creams reach this chroma before they turn orange or yellow. */
const EARTHY_CHROMA = 0.11;
/** For the other hues, chroma over lightness. */
const MUTED_SATURATION = 0.135;

const toOklch = converter('oklch');

/** What a shop would call the colour. */
export function colourName(hex: string): string {
  const { l = 0, c = 0, h = 0 } = toOklch(hex) ?? {};
  const { vivid, muted = vivid } = HUES.find(({ upTo }) => h <= upTo) ?? HUES[0];
  const isVivid = c > (h > 36 && h < 112 ? EARTHY_CHROMA : l * MUTED_SATURATION);
  const ladder =
    c < mix(NEUTRAL_CHROMA.dark, NEUTRAL_CHROMA.pale, l) ? NEUTRALS : isVivid ? vivid : muted;
  return (ladder.find(([upTo]) => l <= upTo) ?? ladder[ladder.length - 1])[1];
}
