import type { Garment } from '@hemline/domain';
import { View } from 'react-native';
import { Tile, TileFace, type TileProps } from '@/components';
import { usePicture } from '@/queries/pictures';

export function GarmentTile({
  garment,
  ...tile
}: { garment: Garment } & Omit<TileProps, 'uri' | 'label'>) {
  return <Tile uri={usePicture(garment.thumbnailUrl).data} label={garment.name} {...tile} />;
}

/** A small cut-out beside text that names it. */
export function GarmentThumbnail({ garment, width }: { garment: Garment; width: number }) {
  return (
    <View style={{ width }}>
      <TileFace uri={usePicture(garment.thumbnailUrl).data} />
    </View>
  );
}
