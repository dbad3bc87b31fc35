import type { StylistMessage } from '@hemline/domain';
import { memo } from 'react';
import { Stack } from '@/components';
import { OutfitSpread } from '../outfits/OutfitSpread';
import { PieceCards } from '../outfits/PieceCard';
import { usePieces } from '../outfits/usePieces';
import { AnswerActions } from './AnswerActions';
import { Speech } from './Speech';
import { ToBuyCard } from './ToBuyCard';

export const Message = memo(function Message({ message }: { message: StylistMessage }) {
  const { id, role, text, outfit, ownedItemIds, missingSuggestions } = message;
  const pieces = usePieces(outfit?.itemIds ?? ownedItemIds);
  const hasPieces = pieces.length > 0;
  return (
    <Stack gap="sm" testID={`message-${role}`}>
      <Speech by={role} text={text} />
      {hasPieces && (outfit ? <OutfitSpread pieces={pieces} /> : <PieceCards pieces={pieces} />)}
      {missingSuggestions.map(suggestion => (
        <ToBuyCard key={suggestion.description} {...suggestion} />
      ))}
      {hasPieces && outfit && (
        <AnswerActions id={id} name={outfit.name} date={outfit.date} pieces={pieces} />
      )}
    </Stack>
  );
});
