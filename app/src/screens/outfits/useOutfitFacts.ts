import type { Outfit } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { usePlanEntries } from '@/queries/planEntries';
import { dayName, useToday } from '../planner/days';

/** When an outfit is next planned, when it was last worn and its size, as far as each is known. */
export function useOutfitFacts({ id, itemIds }: Outfit): string[] {
  const { t } = useTranslation('outfits');
  const today = useToday();
  const entries = (usePlanEntries().data ?? [])
    .filter(({ outfitId }) => outfitId === id)
    .sort((a, b) => a.date.localeCompare(b.date));
  const next = entries.find(({ date, worn }) => date >= today && !worn);
  const last = entries.filter(({ worn }) => worn).at(-1);
  return [
    ...(next ? [t('plannedFor', { day: dayName(next.date, today) })] : []),
    ...(last ? [t('lastWorn', { day: dayName(last.date, today) })] : []),
    t('pieces', { count: itemIds.length }),
  ];
}
