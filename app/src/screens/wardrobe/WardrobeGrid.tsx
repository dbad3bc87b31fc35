import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StateView, Sweep, TileFace, TileGrid } from '@/components';
import { GarmentTile } from '../shared/GarmentTile';
import type { PendingGarment } from './useAddByPhoto';

export function WardrobeGrid({
  garments,
  pending,
}: {
  garments: Garment[];
  pending?: PendingGarment;
}) {
  const { t } = useTranslation('wardrobe');
  const navigation = useNavigation();
  const items = pending ? [pending, ...garments.filter(({ id }) => id !== pending.id)] : garments;

  if (items.length === 0) {
    return (
      <StateView
        icon={Shirt}
        title={t('emptyCategory.title')}
        body={t('emptyCategory.body')}
        testID="wardrobe-none"
      />
    );
  }
  return (
    <TileGrid<Garment | PendingGarment>
      testID="wardrobe-grid"
      items={items}
      columns={3}
      renderTile={item =>
        'sent' in item ? (
          <PendingTile {...item} />
        ) : (
          <GarmentTile
            garment={item}
            testID="wardrobe-garment"
            onPress={() => navigation.navigate('Garment', { id: item.id })}
          />
        )
      }
    />
  );
}

function PendingTile({ uri, sent }: PendingGarment) {
  const { t } = useTranslation('wardrobe');
  const progress =
    sent < 1 ? t('add.sending', { percent: Math.floor(sent * 100) }) : t('add.analysing');
  return (
    <View accessible role="progressbar" aria-label={progress} testID="wardrobe-pending">
      <TileFace uri={uri} shows="photo" badge={progress}>
        <Sweep />
      </TileFace>
    </View>
  );
}
