import { MAX_OUTFIT_PIECES } from '@hemline/domain';
import type { Brief } from '../request/brief';
import { type Mention, piecesMeant } from '../request/mentions';
import { imagined } from '../outfit/staples';
import { isAllowed } from '../outfit/taste';
import { isGeneric, type Piece } from '../wardrobe/piece';

/** The pieces that an outfit is to be built around. */
export interface Anchors {
  /** One piece from each list. */
  required: Piece[][];
  /** Those that were named or picked, where "shoes" or "something blue" names none. */
  named: Piece[];
  /** Those among them that the user does not own. */
  unowned: Piece[];
  /** What was asked for and is not in the wardrobe. */
  absent: Mention[];
}

/** "What shoes" asks for a slot to be filled, and names no piece. */
export const isSlotOnly = ({ kinds, unqualified }: Mention): boolean =>
  unqualified && kinds.some(kind => isGeneric(kind) && kind.category !== 'dress');

/** A suit is two pieces, so each is required. */
function listsFor(mention: Mention, found: Piece[]): Piece[][] {
  const isSuit = mention.kinds.length === 0 && mention.words.includes('suit');
  if (!isSuit) return [found];
  const halves = ['jacket', 'bottom'].map(half =>
    found.filter(({ category }) => category === half),
  );
  return halves.filter(half => half.length > 0);
}

export function anchorsOf(brief: Brief, wardrobe: Piece[]): Anchors {
  const { around, wanted } = brief;
  const allowed = wardrobe.filter(piece => isAllowed(piece, brief));
  const anchors: Anchors = {
    required: around ? [[around]] : [],
    named: around ? [around] : [],
    unowned: around && !wardrobe.includes(around) ? [around] : [],
    absent: [],
  };
  for (const mention of wanted.slice(-MAX_OUTFIT_PIECES)) {
    const isTheirs = brief.wishes.pairs ?? mention.after.includes('mine');
    const found = piecesMeant(mention, allowed);
    if (found.length > 0) anchors.required.push(...listsFor(mention, found));
    const isParticular = found.length === 1 || (mention.kinds.length > 0 && isTheirs);
    const isOpen =
      isSlotOnly(mention) || (mention.unqualified && mention.after.includes('question'));
    if (isParticular && !isOpen) anchors.named.push(...found);
    if (found.length > 0 || piecesMeant(mention, wardrobe).length > 0) continue;
    anchors.absent.push(mention);
    const kind = mention.kinds.at(0);
    if (!kind || isSlotOnly(mention) || !isTheirs) continue;
    const piece = imagined(mention.text, kind.category);
    anchors.required.push([piece]);
    anchors.named.push(piece);
    anchors.unowned.push(piece);
  }
  return anchors;
}
