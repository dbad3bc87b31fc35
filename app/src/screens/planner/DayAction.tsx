import { canMarkWorn, type Day } from '@hemline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FontScaleLimit, Notice } from '@/components';
import { planDay } from '@/queries/planEntries';
import { useOnline } from '@/services/connection';
import { useDeviceRecord } from '@/stores/deviceRecord';
import { margin, space } from '@/theme';
import { idsOf } from '../outfits/usePieces';
import type { PlannedDay } from './usePlannedDays';

/** The one thing to do next with a day, pinned above the tabs. */
export function DayAction({
  day,
  today,
  onChoose,
}: {
  day: PlannedDay;
  today: Day;
  onChoose: () => void;
}) {
  const { t } = useTranslation('planner');
  const online = useOnline();
  const { unsentPlans } = useDeviceRecord();
  const { date, outfit, pieces, worn } = day;
  if (outfit && !worn && !canMarkWorn(date, today)) return null;

  const waiting = !online && unsentPlans?.some(plan => plan.date === date);
  const mark = (wornItemIds: string[]) =>
    planDay({ date, outfitId: outfit?.id ?? null, wornItemIds });
  return (
    <FontScaleLimit area="pinned">
      <View style={styles.place}>
        {worn && (
          <Notice
            icon={CircleCheck}
            title={t('day.worn')}
            message={t(waiting ? 'day.waiting' : 'day.counted')}
            testID="planner-worn"
            action={{ label: t('day.undo'), onPress: () => mark([]) }}
          />
        )}
        {!worn && outfit && (
          <Button
            label={t('day.markWorn')}
            testID="planner-mark-worn"
            disabled={pieces.length === 0}
            onPress={() => mark(idsOf(pieces))}
          />
        )}
        {!worn && !outfit && (
          <Button
            label={t(date < today ? 'day.record' : 'day.choose')}
            testID="planner-choose"
            onPress={onChoose}
          />
        )}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: margin.pictures, paddingTop: space.sm },
});
