import type { Garment } from '@hemline/domain';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable, TileGrid } from '@/components';
import type { Addition } from '@/stores/deviceRecord';
import { PendingTile } from '../adding/PendingTile';
import { GarmentTile } from '../shared/GarmentTile';
import type { Browsing } from './browse';

interface Props {
  garments: Garment[];
  pending: Addition[];
  browsing: Browsing;
  header: ReactElement;
}

export function WardrobeGrid({ garments, pending, browsing, header }: Props) {
  const list = useRef<FlashListRef<Garment | Addition>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [browsing]);
  const items = useMemo(() => {
    const coming = new Set(pending.map(({ id }) => id));
    return [...pending, ...garments.filter(({ id }) => !coming.has(id))];
  }, [garments, pending]);

  return (
    <TileGrid
      ref={list}
      testID="wardrobe-grid"
      items={items}
      columns={3}
      ListHeaderComponent={header}
      renderTile={item => <WardrobeTile item={item} />}
    />
  );
}

const WardrobeTile = memo(function WardrobeTile({ item }: { item: Garment | Addition }) {
  const { t } = useTranslation('wardrobe');
  const navigation = useNavigation();
  if (!('name' in item)) {
    return (
      <Tappable
        label={t('adding.title')}
        testID="wardrobe-pending"
        onPress={() => navigation.navigate('Adding')}
      >
        <PendingTile addition={item} />
      </Tappable>
    );
  }
  const { id, status, needsFrontPhoto } = item;
  const standing = status === 'bought' || status === 'returned' ? t(`badge.${status}`) : undefined;
  return (
    <GarmentTile
      garment={item}
      badge={needsFrontPhoto ? t('badge.needsPhoto') : standing}
      testID="wardrobe-garment"
      onPress={() => navigation.navigate('Garment', { id })}
    />
  );
});
