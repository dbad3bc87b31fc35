import type { Garment } from '@hemline/domain';
import { StyleSheet, View } from 'react-native';
import { AdaptiveRow, Stack } from '@/components';
import { Collage } from './Collage';
import { PieceCard } from './PieceCard';

/** A collage with its pieces listed beside it, as on a magazine's page. */
export function OutfitSpread({ pieces }: { pieces: Garment[] }) {
  return (
    <AdaptiveRow gap="sm" align="flex-start">
      <View style={styles.collage}>
        <Collage pieces={pieces} />
      </View>
      <Stack fill gap="xs">
        {pieces.map(piece => (
          <PieceCard key={piece.id} garment={piece} />
        ))}
      </Stack>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({ collage: { flex: 1.45 } });
