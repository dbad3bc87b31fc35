import {
  type Day,
  daySchema,
  daysBetween,
  daysFrom,
  DORMANT_AFTER_DAYS,
  shiftDay,
} from '@hemline/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, FontScaleLimit, ListRow, Row, Screen, Stack } from '@/components';
import type { TabProps } from '@/navigation/routes';
import { useGarments } from '@/queries/garments';
import { useOutfits } from '@/queries/outfits';
import { usePlanEntries } from '@/queries/planEntries';
import { margin, size, space } from '@/theme';
import { QueryState } from '../shared/QueryState';
import { TabHeader } from '../shared/TabHeader';
import { DayAction } from './DayAction';
import { DayCell } from './DayCell';
import { DayPanel } from './DayPanel';
import { useToday } from './days';
import { ForecastNotice } from './ForecastNotice';
import { OutfitPicker } from './OutfitPicker';
import { useDormant } from './useDormant';
import { usePlannedDays } from './usePlannedDays';
import { WEEK, WeekBar } from './WeekBar';

export function PlannerScreen({ navigation, route }: TabProps<'Planner'>) {
  const { t } = useTranslation('planner');
  const today = useToday();
  const isNarrow = useWindowDimensions().width < WEEK * size.touch + 2 * margin.pictures;
  const [choosing, setChoosing] = useState(false);
  const { forgotten, neverWorn } = useDormant();
  const missing = [useGarments(), useOutfits(), usePlanEntries()].find(({ data }) => !data);

  const date = daySchema.safeParse(route.params?.date).data ?? today;
  // Weeks run from today, so that tomorrow and its warnings are in view on a Sunday too.
  const start = shiftDay(today, Math.floor(daysBetween(today, date) / WEEK) * WEEK);
  const dates = useMemo(() => daysFrom(start, WEEK), [start]);
  const days = usePlannedDays(dates, today);
  const day = days.find(each => each.date === date);
  const select = (chosen: Day) =>
    navigation.setParams({ date: chosen === today ? undefined : chosen });
  const choose = () => setChoosing(true);

  const backToToday = start !== today && (
    <Button
      kind="quiet"
      compact
      label={t('today')}
      testID="planner-today"
      onPress={() => select(today)}
    />
  );
  return (
    <Screen
      testID="planner-screen"
      layout="fill"
      inTab
      header={<TabHeader title={t('title')} trailing={backToToday} />}
    >
      {missing && <QueryState query={missing} />}
      {!missing && day && (
        <>
          <ScrollView contentContainerStyle={styles.page}>
            <Stack gap="xs">
              <WeekBar start={start} onMove={by => select(shiftDay(date, by))} />
              <FontScaleLimit area="singleLine">
                <Row
                  role="radiogroup"
                  aria-label={t('week.label')}
                  align="stretch"
                  style={isNarrow && styles.wideWeek}
                >
                  {days.map(each => (
                    <DayCell
                      key={each.date}
                      day={each}
                      today={today}
                      selected={each === day}
                      onPress={() => select(each.date)}
                    />
                  ))}
                </Row>
              </FontScaleLimit>
            </Stack>
            <ForecastNotice />
            <DayPanel day={day} today={today} onChoose={choose} />
            <ListRow
              icon={Hourglass}
              label={t('dormant.row')}
              description={t('dormant.rule', { days: DORMANT_AFTER_DAYS })}
              value={String(forgotten.length + neverWorn.length)}
              testID="planner-dormant"
              onPress={() => navigation.navigate('Dormant')}
            />
          </ScrollView>
          <DayAction day={day} today={today} onChoose={choose} />
          <OutfitPicker day={day} open={choosing} onClose={() => setChoosing(false)} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingHorizontal: margin.pictures, paddingBottom: space.md },
  // Wider than the page, so that each day is a thumb wide on the smallest phones.
  wideWeek: { marginHorizontal: -margin.pictures / 2 },
});
