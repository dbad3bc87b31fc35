import { areSamePieces, type Category, type Day, truncateName } from '@hemline/domain';
import pluralize from 'pluralize';
import { goTogether } from '../outfit/harmony';
import type { Need } from '../outfit/need';
import { MAKESHIFT, suitability } from '../outfit/suitability';
import type { Brief } from '../request/brief';
import { idsOf, type Piece } from '../wardrobe/piece';
import type { Anchors } from './anchors';
import {
  capitalised,
  isPlural,
  listOf,
  nameOf,
  sentences,
  whenPhrase,
  withArticle,
  yours,
} from './phrases';
import { colourReason, wearReason, weatherReason } from './reasons';

export interface Proposal {
  brief: Brief;
  need: Need;
  outfit: Piece[];
  gaps: Piece[];
  anchors: Anchors;
  /** The pieces of the outfit that it was built around. */
  focus: Piece[];
  /** Pieces that the user asked about, and should leave at home. */
  declined: Piece[];
  wardrobe: Piece[];
  today: Day;
}

const FEW_PIECES = 8;

export function sparseNote({ length }: Piece[]): string | false {
  return (
    length < FEW_PIECES &&
    `I have only ${pluralize('piece', length, true)} to go on, so add more for better answers.`
  );
}

function purposeOf({ brief, need }: Proposal): string | undefined {
  const { situation, formality, chill = 2, wet } = need;
  const { wishes, tags } = brief;
  if (situation) return situation.phrase;
  if (tags.length > 0) return tags.join(' ');
  if (wishes.dressCode ?? wishes.dressier) {
    if (formality < 2.8) return 'a casual day';
    return formality < 3.4
      ? 'a smart-casual day'
      : `a ${formality < 4.2 ? 'smart' : 'formal'} occasion`;
  }
  if (wishes.season) return wishes.season;
  if (wishes.chill === undefined && !wishes.wet) return undefined;
  if (wet) return chill > 3.8 ? 'the snow' : 'a wet day';
  return `a ${['hot', 'warm', 'mild', 'cold', 'freezing'][Math.round(chill)]} day`;
}

export function titleOf(proposal: Proposal): string {
  const piece = proposal.focus.at(0);
  const purpose = purposeOf(proposal)?.replace(/^(an?|the) /, '');
  const title = purpose ?? (piece ? `With the ${nameOf(piece)}` : 'Everyday');
  return truncateName(capitalised(title));
}

function standInsOf({ outfit, focus, need }: Proposal): Piece[] {
  const chosen = outfit.filter(piece => piece.category !== 'accessory' && !focus.includes(piece));
  return chosen.filter(piece => suitability(piece, need) < MAKESHIFT);
}

const isMakeshift = (proposal: Proposal) =>
  standInsOf(proposal).length * 2 >= proposal.outfit.length;

const clashingOf = (pieces: Piece[]) =>
  pieces.filter(one => pieces.some(other => other !== one && !goTogether(one, other)));

function opening(proposal: Proposal): string {
  const { brief, outfit, focus, anchors, today } = proposal;
  const { another, colder, dressier } = brief.wishes;
  const before = brief.offered.at(-1) ?? [];
  if (
    outfit.length > 0 &&
    areSamePieces(idsOf(before), idsOf(outfit.filter(piece => !anchors.unowned.includes(piece))))
  ) {
    const isChange = brief.swapping.length > 0 || Boolean(another ?? colder ?? dressier);
    if (!isChange) return `The same outfit still works: ${yours(before)}.`;
    return `Nothing else you own does that better, so I would stay with ${yours(before)}.`;
  }
  const fresh = outfit.filter(piece => !before.includes(piece) && !anchors.unowned.includes(piece));
  if (brief.swapping.length > 0 && fresh.length > 0) return `Try ${yours(fresh)} instead.`;

  const when = brief.when && whenPhrase(brief.when, today);
  const purpose = purposeOf(proposal);
  const setting = sentences(purpose && `for ${purpose}`, when);
  const rest = outfit.filter(piece => !focus.includes(piece));
  const lead = (text: string) => capitalised(setting ? `${setting}, ${text}` : text);
  if (outfit.length === 0) return lead('nothing in your wardrobe will do.');
  if (isMakeshift(proposal)) return lead(`the closest you can get is ${yours(outfit)}.`);
  if (focus.length === 0) return lead(`wear ${yours(outfit)}.`);
  const styled = `the ${listOf(focus.map(nameOf))}`;
  if (rest.length === 0) return lead(`nothing you own goes with ${styled} yet.`);
  if (focus.length > 1 && clashingOf(focus).length === 0) {
    return lead(`${styled} go well together. Add ${yours(rest)}.`);
  }
  return lead(`wear ${styled} with ${yours(rest)}.`);
}

function absenceNote({ anchors: { absent, unowned } }: Proposal): string | false {
  const names = absent.map(({ text, kinds }) =>
    kinds.length > 0 ? withArticle(text) : `anything ${text}`,
  );
  const imagined = unowned.length > 0 ? ', so I went by your description' : '';
  return absent.length > 0 && `I can't find ${listOf(names)} in your wardrobe${imagined}.`;
}

/** Owns up to what was asked for against the stylist's judgement. */
function misgiving({ focus, need }: Proposal): string | undefined {
  const clashing = clashingOf(focus);
  if (clashing.length > 0)
    return `The ${listOf(clashing.map(nameOf))} pull against each other, so I would rather wear them apart.`;
  const unsuited = need.situation && focus.find(piece => suitability(piece, need) < MAKESHIFT);
  return unsuited && `The ${nameOf(unsuited)} would not be my choice for it.`;
}

function shortfall(proposal: Proposal): string | undefined {
  const { gaps } = proposal;
  const standIns = isMakeshift(proposal) ? [] : standInsOf(proposal);
  const isMany = standIns.length > 1 || standIns.some(({ name }) => isPlural(name));
  const closest = `The ${listOf(standIns.map(nameOf))} ${isMany ? 'are' : 'is'} the closest you own`;
  const missing = listOf(gaps.map(staple => withArticle(nameOf(staple))));
  if (gaps.length === 0) return standIns.length > 0 ? `${closest}.` : undefined;
  return standIns.length > 0
    ? `${closest}; ${missing} would be better.`
    : `You are missing ${missing}.`;
}

/** A part can be lacking without being a gap, where what would do has been ruled out. */
function omission({ outfit, gaps, need }: Proposal): string | false {
  const has = (wanted: Category) =>
    [...outfit, ...gaps].some(({ category }) => category === wanted);
  const lacking = [
    !has('dress') && !has('top') && 'a top',
    !has('dress') && !has('bottom') && 'the bottom half',
    need.goesOut && !has('shoes') && 'shoes',
  ].filter(part => part !== false);
  return (
    outfit.length > 0 &&
    lacking.length > 0 &&
    `I found nothing that will do for ${listOf(lacking)}.`
  );
}

function reasoning(proposal: Proposal): string | false {
  const { outfit, need, today, brief } = proposal;
  const aim = brief.offered.length === 0 ? need.situation?.aim : undefined;
  const why = [aim, weatherReason(outfit, need), wearReason(outfit, today), colourReason(outfit)];
  const given = why.flatMap(reason => reason ?? []).slice(0, 2);
  return !isMakeshift(proposal) && given.map(reason => `${capitalised(reason)}.`).join(' ');
}

export function explain(proposal: Proposal): string {
  const isGuess = proposal.brief.puzzling && !purposeOf(proposal) && proposal.focus.length === 0;
  return sentences(
    absenceNote(proposal),
    proposal.declined.length > 0 && `I would not wear ${yours(proposal.declined)} there.`,
    isGuess && "I don't know that occasion, so I have aimed for smart casual.",
    opening(proposal),
    misgiving(proposal) ?? shortfall(proposal) ?? reasoning(proposal),
    omission(proposal),
    sparseNote(proposal.wardrobe),
    isGuess && 'Is it more formal than that, or more casual?',
  );
}
