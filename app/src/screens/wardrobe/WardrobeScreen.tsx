import type { Category } from '@hemline/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '@/components';
import { useGarments } from '@/queries/garments';
import { CategoryChips } from '../shared/CategoryChips';
import { QueryState } from '../shared/QueryState';
import { TabHeader } from '../shared/TabHeader';
import { AddFailure } from './AddFailure';
import { AddGarmentSheet } from './AddGarmentSheet';
import { EmptyWardrobe } from './EmptyWardrobe';
import { useAddByPhoto } from './useAddByPhoto';
import { WardrobeGrid } from './WardrobeGrid';

export function WardrobeScreen() {
  const { t } = useTranslation('wardrobe');
  const query = useGarments();
  const adding = useAddByPhoto();
  const [category, setCategory] = useState<Category | null>(null);
  const [choosing, setChoosing] = useState(false);
  const garments = query.data;
  const empty = garments?.length === 0 && !adding.pending;

  const addButton = (
    <IconButton
      icon={Plus}
      kind="filled"
      label={t('add.title')}
      testID="wardrobe-add"
      disabled={adding.pending !== undefined}
      onPress={() => setChoosing(true)}
    />
  );

  return (
    <Screen
      testID="wardrobe-screen"
      layout="fill"
      inTab
      header={<TabHeader title={t('title')} trailing={addButton} />}
    >
      <AddFailure error={adding.error} onRetry={adding.retry} onDismiss={adding.dismiss} />
      {!garments && <QueryState query={query} />}
      {empty && <EmptyWardrobe onPhoto={adding.start} />}
      {garments && !empty && (
        <>
          <CategoryChips value={category} onChange={setCategory} testID="wardrobe-category" />
          <WardrobeGrid
            garments={garments.filter(garment => !category || garment.category === category)}
            pending={adding.pending}
          />
        </>
      )}
      <AddGarmentSheet open={choosing} onClose={() => setChoosing(false)} onPhoto={adding.start} />
    </Screen>
  );
}
