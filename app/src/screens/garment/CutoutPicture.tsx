import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Picture } from '@/components';
import { usePicture } from '@/queries/pictures';
import { margin, radius, space, themedStyles } from '@/theme';

/** The garment's cut-out on paper, with the way to correct it. */
export function CutoutPicture({ garment, aspect }: { garment: Garment; aspect: number }) {
  const { t } = useTranslation('garment');
  const styles = useStyles();
  const navigation = useNavigation();
  const thumbnail = usePicture(garment.thumbnailUrl).data;
  const uri = usePicture(garment.imageUrl).data ?? thumbnail;

  return (
    <View style={styles.bleed}>
      <View style={[styles.paper, { aspectRatio: aspect }]}>
        <View style={styles.picture}>
          <Picture uri={uri} label={garment.name} contentFit="contain" testID="garment-picture" />
        </View>
        <View style={styles.corner}>
          <IconButton
            icon={Scissors}
            label={t('adjust')}
            testID="garment-adjust"
            onPress={() => navigation.navigate('Cutout', { id: garment.id })}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bleed: { marginHorizontal: margin.pictures - margin.text },
  paper: { borderRadius: radius.lg, backgroundColor: colours.tile },
  picture: { flex: 1, margin: space.xl },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
