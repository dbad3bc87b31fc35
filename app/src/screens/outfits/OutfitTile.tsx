import type { Outfit } from '@hemline/domain';
import { Tile, TileCaption, type TileProps } from '@/components';
import { LaidFlat } from './Collage';
import { useOutfitFacts } from './useOutfitFacts';
import { usePieces } from './usePieces';

export function OutfitTile({
  outfit,
  ...tile
}: { outfit: Outfit } & Omit<TileProps, 'uri' | 'label'>) {
  const pieces = usePieces(outfit.itemIds);
  const [fact] = useOutfitFacts(outfit);
  return (
    <>
      <Tile uri={undefined} label={outfit.name} {...tile}>
        <LaidFlat pieces={pieces} />
      </Tile>
      <TileCaption title={outfit.name} facts={[fact]} />
    </>
  );
}
