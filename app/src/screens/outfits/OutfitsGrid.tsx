import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, StateView, TileGrid } from '@/components';
import { useGarments } from '@/queries/garments';
import { useOutfits } from '@/queries/outfits';
import { QueryState } from '../shared/QueryState';
import { OutfitDrawing } from './OutfitDrawing';
import { OutfitTile } from './OutfitTile';

export function OutfitsGrid() {
  const navigation = useNavigation();
  const query = useOutfits();
  if (!query.data) return <QueryState query={query} />;
  if (query.data.length === 0) return <NoOutfits />;
  return (
    <TileGrid
      testID="outfits-grid"
      items={query.data}
      columns={2}
      renderTile={outfit => (
        <OutfitTile
          outfit={outfit}
          testID="outfits-outfit"
          onPress={() => navigation.navigate('Outfit', { id: outfit.id })}
        />
      )}
    />
  );
}

function NoOutfits() {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  const bare = useGarments().data?.length === 0;
  return (
    <StateView
      drawing={<OutfitDrawing />}
      title={t('empty.title')}
      body={t(bare ? 'empty.noPieces' : 'empty.body')}
      testID="outfits-empty"
    >
      {bare ? (
        <Button
          label={t('empty.wardrobe')}
          testID="outfits-empty-wardrobe"
          onPress={() => navigation.navigate('Tabs', { screen: 'Wardrobe' })}
        />
      ) : (
        <>
          <Button
            label={t('create')}
            testID="outfits-empty-create"
            onPress={() => navigation.navigate('OutfitBuilder')}
          />
          <Button
            kind="quiet"
            label={t('empty.ask')}
            testID="outfits-empty-ask"
            onPress={() => navigation.navigate('Tabs', { screen: 'Stylist' })}
          />
        </>
      )}
    </StateView>
  );
}
