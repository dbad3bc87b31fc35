import type { Garment } from '@hemline/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text, TileRows } from '@/components';
import { radius, size, space, themedStyles, TILE_ASPECT } from '@/theme';
import { GarmentTile } from '../shared/GarmentTile';

interface Props {
  pieces: Garment[];
  /** How many of them, from the first, would be submitted as things stand. */
  covered: number;
  onOpen: (piece: Garment) => void;
  onRemove: (piece: Garment) => void;
  /** Left out where there is no room. */
  onAdd?: () => void;
}

export function QueueGrid({ pieces, covered, onOpen, onRemove, onAdd }: Props) {
  const { t } = useTranslation('batch');
  const styles = useStyles();
  return (
    <TileRows>
      {pieces.map((piece, index) => (
        <View key={piece.id}>
          <GarmentTile
            garment={piece}
            badge={index < covered ? undefined : t('uncovered')}
            testID="batch-piece"
            onPress={() => onOpen(piece)}
          />
          <Tappable
            label={t('remove', { name: piece.name })}
            testID="batch-remove"
            style={styles.corner}
            onPress={() => onRemove(piece)}
          >
            <View style={styles.cross}>
              <Icon glyph={X} size={14} />
            </View>
          </Tappable>
        </View>
      ))}
      {onAdd && (
        <Tappable label={t('choose')} testID="batch-add" style={styles.slot} onPress={onAdd}>
          <Icon glyph={Plus} />
          <Text preset="label">{t('add')}</Text>
        </Tappable>
      )}
    </TileRows>
  );
}

const useStyles = themedStyles(colours => ({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    padding: space.sm,
  },
  cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colours.raised },
  slot: {
    aspectRatio: TILE_ASPECT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.border,
    borderRadius: radius.md,
  },
}));
