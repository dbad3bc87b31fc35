import { categorySchema, type StylistAnswer, wordsAlone } from '@hemline/domain';
import pluralize from 'pluralize';
import type { Brief } from '../request/brief';
import { covers } from '../request/mentions';
import type { Piece } from '../wardrobe/piece';
import { listOf, yours } from './phrases';

const MOST_SHOWN = 12;
const MOST_NAMED = 5;
const REPLIES = ['What is missing?', 'What should I wear today?'];

function summary(wardrobe: Piece[]): string {
  const counts = categorySchema.options.flatMap(category => {
    const { length } = wardrobe.filter(piece => piece.category === category);
    if (length === 0) return [];
    return category === 'shoes'
      ? `${pluralize('pair', length, true)} of shoes`
      : pluralize(category, length, true);
  });
  return `You have ${listOf(counts)}.`;
}

/** "How many black dresses do I have?" */
export function inventoryAnswer({ wanted }: Brief, wardrobe: Piece[]): StylistAnswer {
  if (wanted.length === 0) return wordsAlone(summary(wardrobe), REPLIES);
  const found = wardrobe.filter(piece => wanted.some(mention => covers(mention, piece)));
  if (found.length === 0)
    return wordsAlone('There is nothing like that in your wardrobe.', REPLIES);
  const named = `${found.length > MOST_NAMED ? ', among them' : ':'} ${yours(found.slice(0, MOST_NAMED))}`;
  return {
    ...wordsAlone(`You have ${found.length}${named}.`, REPLIES),
    ownedItemIds: found.slice(0, MOST_SHOWN).map(({ id }) => id),
  };
}
