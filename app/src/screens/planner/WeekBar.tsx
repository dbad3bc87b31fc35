import { dateOf, type Day, shiftDay } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Chip, FontScaleLimit, Icon, IconButton, Row, Text } from '@/components';
import { useProfile } from '@/queries/profile';

export const WEEK = 7;

/** The city, and the way to earlier and later weeks. */
export function WeekBar({ start, onMove }: { start: Day; onMove: (days: number) => void }) {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  const city = useProfile().data?.city;
  const [first, last] = [dateOf(start), dateOf(shiftDay(start, WEEK - 1))];
  const range = {
    first: format(first, isSameMonth(first, last) ? 'd' : 'd MMM'),
    last: format(last, 'd MMM'),
  };

  return (
    <FontScaleLimit area="singleLine">
      <Row>
        <Row fill>
          <Chip
            role="button"
            leading={<Icon glyph={MapPin} size={16} />}
            label={city?.name ?? t('city.choose')}
            testID="planner-city"
            onPress={() => navigation.navigate('City')}
          />
        </Row>
        <IconButton
          kind="bare"
          icon={ChevronLeft}
          label={t('week.earlier')}
          testID="planner-earlier"
          onPress={() => onMove(-WEEK)}
        />
        <Text preset="label" aria-live="polite" testID="planner-week">
          {t('week.range', range)}
        </Text>
        <IconButton
          kind="bare"
          icon={ChevronRight}
          label={t('week.later')}
          testID="planner-later"
          onPress={() => onMove(WEEK)}
        />
      </Row>
    </FontScaleLimit>
  );
}
