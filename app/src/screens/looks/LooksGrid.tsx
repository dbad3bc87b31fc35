import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-2';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FontScaleLimit, Notice, StateView, TileGrid } from '@/components';
import { useTryOns } from '@/queries/tryOns';
import { margin, space } from '@/theme';
import { QueryState } from '../shared/QueryState';
import { LookTile } from './LookTile';

export function LooksGrid() {
  const { t } = useTranslation(['looks', 'common']);
  const navigation = useNavigation();
  const query = useTryOns();
  const [comparing, setComparing] = useState<{ left?: string }>();
  if (!query.data) return <QueryState query={query} />;

  // A failure is shown only while it is the latest news, and a batch once it is being drawn.
  const looks = query.data
    .filter(({ status }, index) => status !== 'failed' || index === 0)
    .filter(({ status, batchId }) => status !== 'queued' || !batchId);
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

  const drawn = looks.filter(({ resultUrl }) => resultUrl);
  const press = (id: string) => {
    const left = comparing?.left;
    if (!comparing) navigation.navigate('Result', { id });
    else if (!left || left === id) setComparing({ left: left ? undefined : id });
    else {
      setComparing(undefined);
      navigation.navigate('Compare', { left, right: id });
    }
  };

  return (
    <>
      <TileGrid
        testID="looks-grid"
        items={comparing ? drawn : looks}
        columns={2}
        renderTile={tryOn => (
          <LookTile
            tryOn={tryOn}
            selected={comparing && comparing.left === tryOn.id}
            onPress={() => press(tryOn.id)}
          />
        )}
      />
      {(comparing ?? drawn.length > 1) && (
        <FontScaleLimit area="pinned">
          <View style={styles.compare}>
            {comparing ? (
              <Notice
                icon={Columns}
                message={t(comparing.left ? 'compare.second' : 'compare.first')}
                testID="looks-comparing"
                action={{ label: t('common:cancel'), onPress: () => setComparing(undefined) }}
              />
            ) : (
              <Button
                kind="outline"
                compact
                icon={Columns}
                label={t('compare.action')}
                testID="looks-compare"
                onPress={() => setComparing({})}
              />
            )}
          </View>
        </FontScaleLimit>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compare: { paddingHorizontal: margin.pictures, paddingTop: space.sm },
});
