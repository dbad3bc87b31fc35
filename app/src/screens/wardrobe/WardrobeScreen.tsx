import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FontScaleLimit, IconButton, Screen } from '@/components';
import { useGarments } from '@/queries/garments';
import { margin, space } from '@/theme';
import { AddingNotice } from '../adding/AddingNotice';
import { useAddPhotos } from '../adding/useAddPhotos';
import { BatchButton } from '../batch/BatchButton';
import { BatchNotice } from '../batch/BatchNotice';
import { AwaitingVerdict } from '../purchase/AwaitingVerdict';
import { ScanNotice } from '../scan/ScanNotice';
import { FailureNotice } from '../shared/FailureNotice';
import { getGalleryFallback } from '../shared/galleryFallback';
import { TabHeader } from '../shared/TabHeader';
import { AddGarmentSheet } from './AddGarmentSheet';
import { type Browsing, EVERYTHING } from './browse';
import { EmptyWardrobe } from './EmptyWardrobe';
import { WardrobeBrowser } from './WardrobeBrowser';
import { WardrobeLoading } from './WardrobeLoading';

const AS_OPENED: Browsing = { ...EVERYTHING, segment: 'owned', order: 'newest' };

export function WardrobeScreen() {
  const { t } = useTranslation('wardrobe');
  const query = useGarments();
  const picking = useAddPhotos();
  const [browsing, setBrowsing] = useState(AS_OPENED);
  const [choosing, setChoosing] = useState(false);

  const choose = () => {
    picking.reset();
    setChoosing(true);
  };
  const actions = (
    <>
      <BatchButton />
      <IconButton
        icon={Plus}
        kind="filled"
        label={t('add.title')}
        testID="wardrobe-add"
        onPress={choose}
      />
    </>
  );

  return (
    <Screen
      testID="wardrobe-screen"
      layout="fill"
      inTab
      header={<TabHeader title={t('title')} trailing={actions} />}
    >
      <FontScaleLimit area="pinned">
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          style={styles.noticeList}
          contentContainerStyle={styles.notices}
        >
          <FailureNotice
            error={picking.error}
            testID="wardrobe-pick-error"
            action={getGalleryFallback(picking.error, () => picking.mutate('gallery'))}
          />
          <AddingNotice />
          <ScanNotice />
          <BatchNotice />
          <AwaitingVerdict />
        </ScrollView>
      </FontScaleLimit>
      {query.data ? (
        <WardrobeBrowser
          garments={query.data}
          browsing={browsing}
          onChange={changes => setBrowsing({ ...browsing, ...changes })}
          empty={<EmptyWardrobe onPhoto={choose} />}
        />
      ) : (
        <WardrobeLoading query={query} />
      )}
      <AddGarmentSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        onPhoto={source => {
          setBrowsing(AS_OPENED);
          picking.mutate(source);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Several notices at once would otherwise push the garments off a small screen.
  noticeList: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  notices: { gap: space.xs, paddingHorizontal: margin.pictures },
});
