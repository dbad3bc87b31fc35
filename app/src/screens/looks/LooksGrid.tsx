import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Button, StateView, TileGrid } from '@/components';
import { useTryOns } from '@/queries/tryOns';
import { QueryState } from '../shared/QueryState';
import { LookTile } from './LookTile';

export function LooksGrid() {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const query = useTryOns();
  if (!query.data) return <QueryState query={query} />;

  // A failure is shown only while it is the latest news.
  const looks = query.data.filter(({ status }, index) => status !== 'failed' || index === 0);
  if (looks.length === 0) {
    return (
      <StateView icon={Images} title={t('empty.title')} body={t('empty.body')} testID="looks-empty">
        <Button
          label={t('empty.action')}
          testID="looks-choose"
          onPress={() => navigation.navigate('Tabs', { screen: 'Wardrobe' })}
        />
      </StateView>
    );
  }
  return (
    <TileGrid
      testID="looks-grid"
      items={looks}
      columns={2}
      renderTile={tryOn => (
        <LookTile tryOn={tryOn} onPress={() => navigation.navigate('Result', { id: tryOn.id })} />
      )}
    />
  );
}
