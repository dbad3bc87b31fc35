import { type Day, isDormant } from '@hemline/domain';
import { JACKET_WEATHER } from '../climate';
import { flatter } from '../outfit/harmony';
import type { Need } from '../outfit/need';
import { hasAny, type Piece } from '../wardrobe/piece';
import { isPlural, nameOf } from './phrases';

/** "The boots keep" but "the coat keeps". */
function does(piece: Piece, verb: string): string {
  return `the ${nameOf(piece)} ${verb}${isPlural(piece.name) ? '' : 's'}`;
}

export function weatherReason(outfit: Piece[], need: Need): string | undefined {
  const { chill, wet, weather, situation, goesOut } = need;
  if (chill === undefined || !goesOut) return undefined;
  const jacket = outfit.find(({ category }) => category === 'jacket');
  const high = weather && `a high of ${Math.round(weather.maxC)}°`;
  if (jacket && wet && chill < 3.8) {
    const odds = weather ? `, with a ${Math.round(weather.rainChance)}% chance of rain` : '';
    const shelter = jacket.traits.has('rainproof') ? 'you dry' : 'the worst of the wet off';
    return `${does(jacket, 'keep')} ${shelter}${odds}`;
  }
  if (jacket && chill >= JACKET_WEATHER) {
    const help =
      jacket.warmth >= 3
        ? `${does(jacket, 'keep')} the cold out`
        : `${does(jacket, 'add')} a layer`;
    return high ? `${help} on a day with ${high}` : help;
  }
  const isLight = outfit.every(({ category, warmth }) => category === 'accessory' || warmth <= 2);
  if (chill < 1 && isLight && situation?.chill === undefined)
    return `it is light enough for ${high ?? 'the heat'}`;
  return high && `it suits ${high}`;
}

export function colourReason(outfit: Piece[]): string | undefined {
  const clothes = outfit.filter(({ category }) => category !== 'accessory');
  if (clothes.length < 2 || clothes.some(({ colour }) => !colour)) return undefined;
  const bold = outfit.filter(piece => hasAny(piece, 'patterned') || !piece.traits.has('neutral'));
  if (bold.length === 1) {
    const [piece] = bold;
    if (piece.category === 'jacket') return 'everything under the jacket stays plain';
    if (piece.traits.has('patterned'))
      return `plain pieces leave the pattern to the ${nameOf(piece)}`;
    return `${does(piece, 'bring')} the one note of colour`;
  }

  const [first, second] = clothes;
  if (clothes.every(({ colour }) => colour === first.colour))
    return 'one colour throughout looks deliberate';
  if (flatter(first, second)) return `${does(second, 'set')} off the ${nameOf(first)}`;
  if (bold.length === 0) return 'the neutral colours all sit well together';
  return `the ${nameOf(bold[0])} and the ${nameOf(bold[1])} carry the look`;
}

export function wearReason(outfit: Piece[], today: Day): string | undefined {
  const forgotten = outfit.find(({ lastWornOn }) => lastWornOn && isDormant(lastWornOn, today));
  return forgotten && `${does(forgotten, 'get')} a first outing in two months or more`;
}
