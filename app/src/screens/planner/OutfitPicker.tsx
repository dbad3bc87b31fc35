import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, TileGrid } from '@/components';
import { useOutfits } from '@/queries/outfits';
import { planDay } from '@/queries/planEntries';
import { space } from '@/theme';
import { OutfitTile } from '../outfits/OutfitTile';
import type { PlannedDay } from './usePlannedDays';

export function OutfitPicker({
  day,
  open,
  onClose,
}: {
  day: PlannedDay;
  open: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation(['planner', 'outfits']);
  const navigation = useNavigation();
  const scrollable = useBottomSheetScrollableCreator();
  const outfits = useOutfits().data ?? [];
  const { date } = day;

  const choose = (outfitId: string) => {
    planDay({ date, outfitId, wornItemIds: [] });
    onClose();
  };
  const create = () => {
    onClose();
    navigation.navigate('OutfitBuilder', { date });
  };
  return (
    <Sheet
      tall
      title={t('day.choose')}
      testID="outfit-picker"
      open={open}
      onClose={onClose}
      footer={
        <Button
          kind="outline"
          icon={Plus}
          label={t('outfits:create')}
          testID="outfit-picker-create"
          onPress={create}
        />
      }
    >
      <TileGrid
        testID="outfit-picker-grid"
        items={outfits}
        columns={2}
        renderScrollComponent={scrollable}
        ListEmptyComponent={
          <Text colour="muted" centred style={{ padding: space.xxl }}>
            {t('outfits:empty.title')}
          </Text>
        }
        renderTile={outfit => (
          <OutfitTile
            outfit={outfit}
            selected={outfit.id === day.outfit?.id}
            testID="outfit-picker-outfit"
            onPress={() => choose(outfit.id)}
          />
        )}
      />
    </Sheet>
  );
}
