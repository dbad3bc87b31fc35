import { type Garment, slotOf, SLOTS } from '@hemline/domain';
import { useMemo } from 'react';
import { useGarments } from '@/queries/garments';

const rank = ({ category }: Garment) => SLOTS.indexOf(slotOf(category));

/** The garments that still exist among some ids, slot by slot. */
export function piecesAmong(wardrobe: Garment[] | undefined, ids: string[]): Garment[] {
  return (wardrobe ?? [])
    .filter(({ id }) => ids.includes(id))
    .sort((a, b) => rank(a) - rank(b) || ids.indexOf(a.id) - ids.indexOf(b.id));
}

export function usePieces(ids: string[]): Garment[] {
  const wardrobe = useGarments().data;
  return useMemo(() => piecesAmong(wardrobe, ids), [wardrobe, ids]);
}

export const idsOf = (pieces: Garment[]): string[] => pieces.map(({ id }) => id);
