import type { StylistAnswer } from '@hemline/domain';
import { mean } from 'd3-array';
import { MILD } from '../climate';
import { compose } from '../outfit/compose';
import { gapsIn, suggestionFor } from '../outfit/gaps';
import { type Need, needOf, type Outlook } from '../outfit/need';
import { suitability, UNWEARABLE } from '../outfit/suitability';
import { isAllowed, tasteFor } from '../outfit/taste';
import type { Brief } from '../request/brief';
import { BEACH, HOME, type Situation, WORKOUT } from '../situations';
import { idsOf, type Piece } from '../wardrobe/piece';
import type { Trait } from '../wardrobe/traits';
import { anchorsOf } from './anchors';
import { explain, type Proposal, titleOf } from './explain';

const PURPOSES: [Trait, Situation][] = [
  ['swim', BEACH],
  ['sleep', HOME],
  ['sporty', { ...WORKOUT, phrase: 'an active day', chill: undefined }],
];

/** With no occasion given, the piece being styled says how dressy and how warm to be. */
function needAround(brief: Brief, focus: Piece[], outlook: Outlook): Need {
  const fitsAll = ([trait]: [Trait, Situation]) => focus.every(({ traits }) => traits.has(trait));
  const purpose = focus.length > 0 ? PURPOSES.find(fitsAll)?.[1] : undefined;
  const situations = brief.situations.length === 0 && purpose ? [purpose] : brief.situations;
  const own = mean(focus, ({ formality }) => formality);
  const usual = own === undefined ? (brief.puzzling ? 3 : 2.5) : own * 0.85 + 0.4;
  const warmth = mean(focus, piece => piece.warmth) ?? MILD;
  const isSeasonal =
    (warmth < 0.5 || warmth > 3.3) && !(brief.when ?? brief.wishes.season ?? situations.at(0));
  const wishes = isSeasonal ? { chill: Math.min(warmth, 3.3), ...brief.wishes } : brief.wishes;
  return needOf({ ...brief, situations, wishes }, outlook, usual);
}

function repliesTo({ outfit, need, brief }: Proposal): string[] {
  if (brief.puzzling && !need.situation) return ['More formal', 'More casual', 'Sporty'];
  const wears = (wanted: string) => outfit.some(({ category }) => category === wanted);
  return [
    'Another one',
    (need.chill ?? 0) > 3 ? 'Lighter' : 'Warmer',
    ...(wears('shoes') ? ['Other shoes'] : []),
    need.formality > 3.2 ? 'More casual' : 'Smarter',
  ];
}

export function outfitAnswer(brief: Brief, wardrobe: Piece[], outlook: Outlook): StylistAnswer {
  const { today } = outlook;
  const anchors = anchorsOf(brief, wardrobe);
  const { named, unowned } = anchors;
  const allows = (piece: Piece) => isAllowed(piece, brief);
  const tagged = wardrobe.filter(({ tags }) => tags.some(tag => brief.tags.includes(tag)));
  const need = needAround(brief, named.length > 0 ? named : tagged, outlook);

  const declined = named.filter(
    piece => brief.wishes.doubts && suitability(piece, need) < UNWEARABLE,
  );
  const required = anchors.required.map(list => list.filter(piece => !declined.includes(piece)));
  const pieces = [...new Set([...wardrobe.filter(allows), ...required.flat()])];
  const composed = compose({ need, pieces, required, taste: tasteFor(brief, today) });
  const isAskedFor = (piece: Piece) => required.some(list => list.includes(piece));
  const focus = composed.filter(piece => named.includes(piece));
  const gaps = gapsIn(composed, wardrobe, need, allows).filter(staple =>
    focus.every(piece => !takesPlaceOf(staple, piece)),
  );
  // A stand-in that could not be worn with the piece to buy would only muddle the advice.
  const outfit = composed.filter(
    piece =>
      isAskedFor(piece) ||
      !gaps.some(staple => staple.category !== piece.category && takesPlaceOf(staple, piece)),
  );

  const proposal = { brief, need, outfit, gaps, anchors, focus, declined, wardrobe, today };
  const owned = outfit.filter(piece => !unowned.includes(piece));
  const real = outfit.filter(piece => owned.includes(piece) || piece === brief.around);
  const date = brief.when?.exact ? brief.when.day : null;
  return {
    text: explain(proposal),
    ownedItemIds: idsOf(owned),
    missingSuggestions: gaps.map(staple => suggestionFor(staple, wardrobe)),
    outfit: owned.length > 0 ? { name: titleOf(proposal), itemIds: idsOf(real), date } : null,
    replies: owned.length > 0 ? repliesTo(proposal) : [],
  };
}

function takesPlaceOf(one: Piece, other: Piece): boolean {
  const categories = [one.category, other.category].sort().join();
  return (
    one.category === other.category || categories === 'bottom,dress' || categories === 'dress,top'
  );
}
