import { useTranslation } from 'react-i18next';
import { useOutfits } from '@/queries/outfits';

const MOST_NAMED = 6;

/** The sentence that says which outfits would lose a garment; empty where none would. */
export function useOutfitsWarning(garmentId: string): string {
  const { t } = useTranslation('outfits');
  const names = (useOutfits().data ?? [])
    .filter(({ itemIds }) => itemIds.includes(garmentId))
    .map(({ name }) => t('piece.quoted', { name }));
  if (names.length === 0) return '';
  const listed = names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED), '…'] : names;
  return t('piece.usedIn', { count: names.length, names: listed.join(', ') });
}
