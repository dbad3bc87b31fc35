import { type StylistAnswer, wordsAlone } from '@hemline/domain';
import { greatest, groups, sort } from 'd3-array';
import pluralize from 'pluralize';
import { compose } from '../outfit/compose';
import { gapsIn, outfitsOpenedBy, suggestionFor } from '../outfit/gaps';
import { needOf, type Outlook } from '../outfit/need';
import { imagined } from '../outfit/staples';
import { MAKESHIFT, suitability } from '../outfit/suitability';
import { isAllowed } from '../outfit/taste';
import type { Brief } from '../request/brief';
import { covers, type Mention, piecesMeant } from '../request/mentions';
import type { Wishes } from '../request/wishes';
import { EVERYDAY, INTERVIEW, PARTY, type Situation, WEDDING, WORK, WORKOUT } from '../situations';
import { idsOf, type Piece } from '../wardrobe/piece';
import { isSlotOnly } from './anchors';
import { sparseNote } from './explain';
import { capitalised, listOf, nameOf, sentences, withArticle, yours } from './phrases';

/** What any wardrobe should be able to dress its owner for. */
const TRIALS: [label: string, Situation[], Wishes][] = [
  ['every day', [EVERYDAY], {}],
  ['work', [WORK], {}],
  ['cold days', [], { chill: 3.7 }],
  ['rain', [], { wet: true }],
  ['hot days', [], { chill: 0 }],
  ['parties', [PARTY], {}],
  ['interviews', [INTERVIEW], {}],
  ['weddings', [WEDDING], {}],
  ['sport', [WORKOUT], {}],
];

const MOST_SUGGESTIONS = 3;
const REPLIES = ['What should I wear today?', "Something I haven't worn"];

/** The owned pieces that a new one would be worn with. */
function partnersOf(piece: Piece, wardrobe: Piece[], { today }: Outlook): Piece[] {
  const wishes = { dressCode: piece.formality, chill: piece.warmth };
  const need = needOf(
    { situations: piece.traits.has('sporty') ? [WORKOUT] : [], wishes },
    { today },
  );
  const outfit = compose({ need, pieces: [...wardrobe, piece], required: [[piece]] });
  return outfit.filter(other => other !== piece && other.category !== 'accessory');
}

function wardrobeGaps(brief: Brief, wardrobe: Piece[], { today }: Outlook) {
  const shelves = groups(wardrobe, ({ category }) => category);
  const found = TRIALS.flatMap(([label, situations, wishes]) => {
    const need = needOf({ situations, wishes }, { today });
    const fit = (piece: Piece) => suitability(piece, need);
    const bests = shelves.flatMap(([, pieces]) => greatest(pieces, fit) ?? []);
    const usable = bests.filter(piece => fit(piece) >= MAKESHIFT);
    return gapsIn(usable, wardrobe, need).map(staple => ({ label, staple }));
  });
  const gaps = groups(found, ({ staple }) => staple)
    .filter(([staple]) => isAllowed(staple, brief))
    .map(([staple, [{ label }]]) => ({
      staple,
      label,
      suggestion: suggestionFor(staple, wardrobe),
    }));
  return sort(gaps, ({ suggestion }) => -suggestion.newOutfits);
}

/** "Should I buy a black blazer?" */
function purchaseAnswer(
  mention: Mention,
  brief: Brief,
  wardrobe: Piece[],
  outlook: Outlook,
): StylistAnswer {
  const owned = piecesMeant(mention, wardrobe).slice(0, 3);
  if (owned.length > 0) {
    return {
      ...wordsAlone(`No need: you already have ${yours(owned)}.`, REPLIES),
      ownedItemIds: idsOf(owned),
    };
  }
  const piece = imagined(capitalised(mention.text), mention.kinds[0].category);
  const isLike = (other: Piece) => covers({ ...mention, colours: [], features: [] }, other);
  const similar = wardrobe.filter(isLike).slice(0, 2);
  const isGap = wardrobeGaps(brief, wardrobe, outlook).some(({ staple }) => isLike(staple));
  const partners = partnersOf(piece, wardrobe, outlook);
  const outfits = pluralize('outfit', outfitsOpenedBy(piece, wardrobe), true);
  const text = sentences(
    `${capitalised(withArticle(mention.text))} would work in ${outfits}${partners.length > 0 ? `, best with ${yours(partners)}` : ''}.`,
    isGap
      ? 'That would fill a real gap.'
      : `That is a treat rather than a gap${similar.length > 0 ? `, since you have ${yours(similar)}` : ''}.`,
  );
  const missingSuggestions = isGap ? [suggestionFor(piece, wardrobe)] : [];
  return { ...wordsAlone(text, REPLIES), ownedItemIds: idsOf(partners), missingSuggestions };
}

export function gapsAnswer(brief: Brief, wardrobe: Piece[], outlook: Outlook): StylistAnswer {
  const considered = brief.wanted.find(mention => mention.kinds.length > 0 && !isSlotOnly(mention));
  if (considered) return purchaseAnswer(considered, brief, wardrobe, outlook);

  const slots = brief.wanted.filter(isSlotOnly);
  const gaps = wardrobeGaps(brief, wardrobe, outlook)
    .filter(({ staple }) => slots.length === 0 || slots.some(slot => covers(slot, staple)))
    .slice(0, MOST_SUGGESTIONS);
  if (gaps.length === 0) {
    const covered = listOf(TRIALS.map(([label]) => label));
    const subject =
      slots.length > 0
        ? `the ${listOf(slots.map(({ text }) => pluralize(text)))}`
        : 'something to wear';
    return wordsAlone(`You need nothing new: you have ${subject} for ${covered}.`, REPLIES);
  }

  const [{ staple: first }] = gaps;
  const partners = partnersOf(first, wardrobe, outlook);
  const needs = gaps.map(({ staple, label }) => `${withArticle(nameOf(staple))} for ${label}`);
  const text = sentences(
    `You are missing ${listOf(needs)}.`,
    partners.length > 0 && `The ${nameOf(first)} would go with ${yours(partners)}.`,
    sparseNote(wardrobe),
  );
  const missingSuggestions = gaps.map(({ suggestion }) => suggestion);
  return { ...wordsAlone(text, REPLIES), ownedItemIds: idsOf(partners), missingSuggestions };
}
