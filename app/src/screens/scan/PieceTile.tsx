import type { DetectedPiece } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tile, TileFace } from '@/components';
import { usePicture } from '@/queries/pictures';
import { overPhoto, radius, shadow } from '@/theme';

export function PieceFace({ path }: { path: string }) {
  return <TileFace uri={usePicture(path).data} />;
}

export interface Choosing {
  chosenIds: string[];
  /** True once no more may be chosen. */
  full: boolean;
  onToggle: (id: string) => void;
}

export function PieceTile({
  piece,
  chosenIds,
  full,
  onToggle,
}: Choosing & { piece: DetectedPiece }) {
  const { t } = useTranslation(['scan', 'wardrobe']);
  const selected = chosenIds.includes(piece.id);
  const note = piece.needsFrontPhoto ? t('wardrobe:badge.needsPhoto') : undefined;
  return (
    <Tile
      uri={usePicture(piece.imageUrl).data}
      label={piece.name}
      badge={piece.duplicateOf ? t('review.duplicate') : note}
      testID={piece.duplicateOf ? 'scan-duplicate' : 'scan-piece'}
      selected={selected}
      disabled={full && !selected}
      onPress={() => onToggle(piece.id)}
    >
      {!selected && <View style={styles.box} />}
    </Tile>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: overPhoto.ink,
    borderRadius: radius.round,
    backgroundColor: overPhoto.tint,
    boxShadow: shadow.onPhoto,
  },
});
