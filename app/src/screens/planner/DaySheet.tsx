import { type Day, daysFrom } from '@hemline/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Row, Sheet, Text } from '@/components';
import { longDayName, useToday } from './days';
import { usePlannedDays } from './usePlannedDays';
import { degrees, SKIES } from './weather';

const DAYS_OFFERED = 10;

interface Props {
  open: boolean;
  /** Listed first. */
  suggested?: Day | null;
  onChoose: (date: Day) => void;
  onClose: () => void;
}

export function DaySheet({ open, suggested, onChoose, onClose }: Props) {
  const { t } = useTranslation('planner');
  const choose = (date: Day) => {
    onClose();
    onChoose(date);
  };
  return (
    <Sheet title={t('sheet.title')} testID="day-sheet" open={open} onClose={onClose}>
      <Days suggested={suggested} onChoose={choose} />
    </Sheet>
  );
}

function Days({ suggested, onChoose }: Pick<Props, 'suggested' | 'onChoose'>) {
  const { t } = useTranslation('planner');
  const today = useToday();
  const dates = useMemo(
    () => [
      ...new Set([
        suggested && suggested > today ? suggested : today,
        ...daysFrom(today, DAYS_OFFERED),
      ]),
    ],
    [suggested, today],
  );
  return usePlannedDays(dates, today)
    .filter(({ worn }) => !worn)
    .map(({ date, weather, outfit }) => (
      <ListRow
        key={date}
        label={longDayName(date, today)}
        description={outfit && t('sheet.replaces', { name: outfit.name })}
        testID={`day-sheet-${date}`}
        value={
          weather && (
            <Row gap="sm">
              <Text preset="small" colour="muted">
                {degrees(weather.maxC)}
              </Text>
              <Icon glyph={SKIES[weather.icon]} size={20} colour="muted" />
            </Row>
          )
        }
        onPress={() => onChoose(date)}
      />
    ));
}
