import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, Stack, Tappable, Text, useIsLargeText } from '@/components';
import { GarmentThumbnail } from '../shared/GarmentTile';

const THUMBNAIL_WIDTH = 36;

/** One piece of an outfit, which opens its garment. */
export function PieceCard({ garment }: { garment: Garment }) {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  return (
    <Tappable
      label={garment.name}
      testID="piece-card"
      onPress={() => navigation.navigate('Garment', { id: garment.id })}
    >
      <Row gap="sm">
        <GarmentThumbnail garment={garment} width={THUMBNAIL_WIDTH} />
        <Stack fill>
          <Text preset="tag" numberOfLines={garment.owned ? 3 : 2}>
            {garment.name}
          </Text>
          {!garment.owned && (
            <Text preset="caption" colour="muted">
              {t('wished')}
            </Text>
          )}
        </Stack>
      </Row>
    </Tappable>
  );
}

export function PieceCards({ pieces }: { pieces: Garment[] }) {
  const width = useIsLargeText() ? '100%' : '48%';
  return (
    <Row wrap gap="sm">
      {pieces.map(piece => (
        <Stack key={piece.id} style={{ width }}>
          <PieceCard garment={piece} />
        </Stack>
      ))}
    </Row>
  );
}
