import { type StylistAnswer, wordsAlone } from '@hemline/domain';
import { gapsAnswer } from './answer/gapsAnswer';
import { inventoryAnswer } from './answer/inventoryAnswer';
import { outfitAnswer } from './answer/outfitAnswer';
import type { Outlook } from './outfit/need';
import { type Brief, briefReader, followUp, shapesOutfit } from './request/brief';
import { type Piece, readPiece, type WardrobeItem } from './wardrobe/piece';

export interface StylistRequest {
  text: string;
  /** A piece to build the outfit around. It need not be owned. */
  around?: WardrobeItem;
}

export interface Consultation extends Outlook {
  /** Owned pieces only. */
  wardrobe: WardrobeItem[];
  /** Earlier requests, oldest first, each with the outfit that it was given, if any. */
  history?: (StylistRequest & { outfitIds: string[] })[];
}

const OPENERS = ['What should I wear today?', 'Dinner on Friday', 'What is missing?'];
const SCOPE = 'Tell me where you are going, name a piece to style, or ask what is missing.';

function smallTalk({ wishes: { pleasantry } }: Brief): StylistAnswer {
  if (pleasantry === 'thanks')
    return wordsAlone('Glad to help. Ask whenever you need another.', OPENERS);
  if (pleasantry === 'greeting') return wordsAlone(`Hello. ${SCOPE}`, OPENERS);
  return wordsAlone(`I didn't follow that. What are you dressing for? ${SCOPE}`, OPENERS);
}

function hasSetting({ situations, tags, wishes }: Brief): boolean {
  const { chill, wet, season, dressCode } = wishes;
  return situations.length + tags.length > 0 || (chill ?? wet ?? season ?? dressCode) !== undefined;
}

function isAboutClothes(brief: Brief): boolean {
  const { wishes, around } = brief;
  return (
    (hasSetting(brief) && !wishes.offTopic) ||
    shapesOutfit(brief) ||
    Boolean(wishes.asks ?? wishes.question ?? around)
  );
}

function answer(brief: Brief, wardrobe: Piece[], outlook: Outlook): StylistAnswer {
  if (!isAboutClothes(brief)) return smallTalk(brief);
  const { question, pairs, asks } = brief.wishes;
  if (pairs && !hasSetting(brief) && !shapesOutfit(brief) && !brief.around) {
    return wordsAlone('Which piece do you mean? Give me its colour and what it is.');
  }
  const isGeneral = !hasSetting(brief) && !pairs;
  const given =
    question === 'gaps' && isGeneral
      ? gapsAnswer(brief, wardrobe, outlook)
      : question === 'inventory' && isGeneral && !asks
        ? inventoryAnswer(brief, wardrobe)
        : outfitAnswer(brief, wardrobe, outlook);

  if (wardrobe.length === 0) {
    return {
      ...given,
      text: 'Your wardrobe is empty, so I have nothing to go on. Add a few pieces that you own and ask me again.',
      replies: [],
    };
  }
  const isCovered = question === 'gaps' && given.outfit && given.missingSuggestions.length === 0;
  return isCovered ? { ...given, text: `You need nothing new. ${given.text}` } : given;
}

/** Answers a free request from the pieces that are owned, and names what is truly missing. */
export function advise(request: StylistRequest, consultation: Consultation): StylistAnswer {
  const { wardrobe: items, history = [], ...outlook } = consultation;
  const byId = new Map(items.map(item => [item.id, readPiece(item)]));
  const wardrobe = [...byId.values()];
  const readBrief = briefReader(wardrobe, outlook.today);
  const read = ({ text, around }: StylistRequest) =>
    readBrief({ text, around: around && (byId.get(around.id) ?? readPiece(around)) });

  let carry = (next: Brief) => next;
  for (const turn of history) {
    const brief = carry(read(turn));
    const offered = turn.outfitIds.flatMap(id => byId.get(id) ?? []);
    // A "thanks" in between does not end the subject.
    if (isAboutClothes(brief)) carry = next => followUp(brief, offered, next);
  }
  return answer(carry(read(request)), wardrobe, outlook);
}
