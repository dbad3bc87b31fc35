import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Picture, Row, Sweep } from '@/components';
import { usePicture } from '@/queries/pictures';
import { margin, radius, space, themedStyles } from '@/theme';
import { useNewPhoto } from './useNewPhoto';

/** The garment's cut-out on paper, with the ways to redo it. */
export function CutoutPicture({ garment, aspect }: { garment: Garment; aspect: number }) {
  const { t } = useTranslation('garment');
  const styles = useStyles();
  const navigation = useNavigation();
  const thumbnail = usePicture(garment.thumbnailUrl).data;
  const uri = usePicture(garment.imageUrl).data ?? thumbnail;
  const newPhoto = useNewPhoto(garment);

  return (
    <View style={styles.bleed}>
      <View style={[styles.paper, { aspectRatio: aspect }]}>
        <View style={styles.picture}>
          <Picture uri={uri} label={garment.name} contentFit="contain" testID="garment-picture" />
        </View>
        {newPhoto.busy && <Sweep />}
        {!newPhoto.busy && !garment.needsFrontPhoto && (
          <Row gap="sm" style={styles.corner}>
            <IconButton
              icon={Camera}
              label={newPhoto.label}
              testID="garment-new-photo"
              onPress={newPhoto.start}
            />
            <IconButton
              icon={Scissors}
              label={t('adjust')}
              testID="garment-adjust"
              onPress={() => navigation.navigate('Cutout', { id: garment.id })}
            />
          </Row>
        )}
      </View>
      {newPhoto.sheet}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bleed: { marginHorizontal: margin.pictures - margin.text },
  paper: { borderRadius: radius.lg, backgroundColor: colours.tile, overflow: 'hidden' },
  picture: { flex: 1, margin: space.xl },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
