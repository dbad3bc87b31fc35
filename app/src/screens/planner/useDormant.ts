import { dormantPieces, isDormant } from '@hemline/domain';
import { useMemo } from 'react';
import { useGarments } from '@/queries/garments';
import { usePlanEntries } from '@/queries/planEntries';
import { useToday } from './days';

/** A piece that was marked worn on this phone leaves the list before the server has counted it. */
export function useDormant() {
  const today = useToday();
  const wardrobe = useGarments().data;
  const entries = usePlanEntries().data;
  return useMemo(() => {
    const recent = entries?.filter(({ date }) => !isDormant(date, today));
    const marked = new Set(recent?.flatMap(({ wornItemIds }) => wornItemIds));
    return dormantPieces(wardrobe?.filter(({ id }) => !marked.has(id)) ?? [], today);
  }, [wardrobe, entries, today]);
}
