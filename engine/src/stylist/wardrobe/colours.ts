import { type ColourName, colourNameOf, swatchOf } from '@hemline/domain';
import { converter } from 'culori';
import type { Trait } from './traits';

export const COLOUR_WORDS: Record<ColourName, string> = {
  black: 'black',
  grey: 'grey, gray, charcoal, slate, silver, anthracite',
  white: 'white, ivory, cream, off white, ecru',
  beige: 'beige, camel, sand, stone, nude, oatmeal, taupe, khaki, champagne, gold',
  brown: 'brown, tan, chocolate, cognac, chestnut, tortoiseshell',
  red: 'red, scarlet, crimson, cherry',
  burgundy: 'burgundy, maroon, oxblood, wine red, dark red',
  pink: 'pink, blush, rose, fuchsia, magenta, coral, salmon',
  orange: 'orange, rust, terracotta, peach, apricot',
  yellow: 'yellow, mustard, lemon, ochre',
  olive: 'olive, olive green, army green, khaki green, sage, sage green',
  green: 'green, emerald, mint, lime, teal, forest green',
  lightBlue: 'light blue, pale blue, sky blue, baby blue, powder blue, turquoise, aqua',
  blue: 'blue, cobalt, royal blue',
  navy: 'navy, navy blue, dark blue, indigo, midnight blue',
  purple: 'purple, lilac, lavender, violet, plum, mauve',
};

const NEUTRALS: ColourName[] = [
  'black',
  'grey',
  'white',
  'beige',
  'brown',
  'navy',
  'olive',
  'lightBlue',
];

/** Colours that one person may call by the other's name. */
const NEIGHBOURS: ColourName[][] = [
  ['blue', 'lightBlue', 'navy'],
  ['red', 'burgundy'],
  ['green', 'olive'],
  ['brown', 'beige'],
];

export function areNeighbours(one: ColourName, other: ColourName): boolean {
  return NEIGHBOURS.some(group => group.includes(one) && group.includes(other));
}

const toOklch = converter('oklch');

/** The owner's word for a colour outranks the camera's reading of it. */
export function readColour(
  named: ColourName | undefined,
  given: string | undefined,
  denim: boolean,
) {
  const seen = given === undefined ? undefined : toOklch(given);
  const read = seen && given ? colourNameOf(given) : undefined;
  const colour = named ?? read;
  if (!colour) return { colour, traits: ['neutral'] satisfies Trait[] };

  const { l = 0, c = 0 } = seen ?? toOklch(swatchOf(colour)) ?? {};
  const isQuietBlue = colour === 'blue' && (denim || read === 'navy' || read === 'lightBlue');
  const neutral = NEUTRALS.includes(colour) || isQuietBlue;
  const traits: Trait[] = [colour, neutral ? 'neutral' : 'colourful'];
  if (l < 0.46 || colour === 'black' || colour === 'navy') traits.push('dark');
  else if (!neutral && c > 0.11) traits.push('bright');
  if (l > 0.78) traits.push('pale');
  return { colour, traits };
}
