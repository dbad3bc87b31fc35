import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { Category, Garment } from '@hemline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, TileGrid } from '@/components';
import { space } from '@/theme';
import { CategoryChips } from '../shared/CategoryChips';
import { GarmentTile } from '../shared/GarmentTile';

interface Props {
  open: boolean;
  wardrobe: Garment[];
  pieces: Garment[];
  onToggle: (garment: Garment) => void;
  onClose: () => void;
}

export function PiecePicker({ open, wardrobe, pieces, onToggle, onClose }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);
  const [category, setCategory] = useState<Category | null>(null);
  const scrollable = useBottomSheetScrollableCreator();

  return (
    <Sheet
      tall
      title={t('add.title')}
      testID="piece-picker"
      open={open}
      onClose={onClose}
      footer={<Button label={t('common:done')} testID="piece-picker-done" onPress={onClose} />}
    >
      <CategoryChips value={category} onChange={setCategory} testID="piece-picker-category" />
      <TileGrid
        testID="piece-picker-grid"
        items={wardrobe.filter(garment => !category || garment.category === category)}
        columns={3}
        renderScrollComponent={scrollable}
        ListEmptyComponent={
          <Text colour="muted" centred style={{ padding: space.xxl }}>
            {t('add.none')}
          </Text>
        }
        renderTile={garment => (
          <GarmentTile
            garment={garment}
            selected={pieces.includes(garment)}
            testID="piece-picker-garment"
            onPress={() => onToggle(garment)}
          />
        )}
      />
    </Sheet>
  );
}
