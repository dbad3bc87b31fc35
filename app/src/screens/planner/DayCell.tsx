import { dateOf, type Day, isRainLikely } from '@hemline/domain';
import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Stack, Tappable, Text } from '@/components';
import { radius, space, themedStyles, TILE_ASPECT } from '@/theme';
import { LaidFlat } from '../outfits/Collage';
import { ALERT_ICONS } from './AlertNotice';
import { longDayName } from './days';
import type { PlannedDay } from './usePlannedDays';
import { degrees, describeWeather, SKIES } from './weather';

interface Props {
  day: PlannedDay;
  today: Day;
  selected: boolean;
  onPress: () => void;
}

export function DayCell({ day, today, selected, onPress }: Props) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { date, weather, outfit, pieces, worn, alerts } = day;
  const spoken = [
    longDayName(date, today),
    weather && describeWeather(weather),
    outfit?.name,
    worn && t('day.worn'),
    ...alerts.map(({ kind }) => t(`alert.${kind}.title`)),
  ];

  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={spoken.filter(Boolean).join('. ')}
      testID={`planner-day-${date}`}
      style={[styles.cell, selected && styles.selected]}
      onPress={onPress}
    >
      <Stack align="center">
        <Text numberOfLines={1} preset="tag" colour="muted">
          {format(dateOf(date), 'EEE')}
        </Text>
        <View style={[styles.number, date === today && styles.today]}>
          <Text numberOfLines={1} preset="strong" colour={date === today ? 'onInk' : 'ink'}>
            {format(dateOf(date), 'd')}
          </Text>
        </View>
      </Stack>
      {weather && (
        <Stack align="center" testID="planner-weather">
          <Icon glyph={SKIES[weather.icon]} />
          <Text numberOfLines={1} preset="label">
            {degrees(weather.maxC)}
          </Text>
          <Text numberOfLines={1} preset="caption" colour="muted">
            {degrees(weather.minC)}
          </Text>
          <Text
            numberOfLines={1}
            preset={isRainLikely(weather) ? 'tag' : 'caption'}
            colour={isRainLikely(weather) ? 'warning' : 'muted'}
          >
            {t('weather.chance', { value: Math.round(weather.rainChance) })}
          </Text>
        </Stack>
      )}
      <View style={[styles.outfit, pieces.length > 0 ? styles.planned : styles.free]}>
        <LaidFlat pieces={pieces} />
        <Row justify="center" style={styles.badges}>
          {worn && (
            <View testID="badge-worn" style={[styles.badge, styles.worn]}>
              <Icon glyph={Check} size={12} colour="onInk" />
            </View>
          )}
          {alerts.map(({ kind }) => (
            <View key={kind} testID={`badge-${kind}`} style={styles.badge}>
              <Icon glyph={ALERT_ICONS[kind]} size={12} colour="onInk" />
            </View>
          ))}
        </Row>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colours => ({
  cell: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 6,
    padding: 3,
    paddingTop: space.sm,
    paddingBottom: 14,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colours.panel, boxShadow: `inset 0 0 0 1.5px ${colours.ink}` },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { backgroundColor: colours.ink },
  outfit: { marginHorizontal: 1, aspectRatio: TILE_ASPECT, borderRadius: radius.sm },
  planned: { backgroundColor: colours.tile },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colours.border },
  badges: { position: 'absolute', left: -space.sm, right: -space.sm, bottom: -10 },
  badge: {
    padding: 3,
    marginHorizontal: -2,
    borderWidth: 1.5,
    borderColor: colours.page,
    borderRadius: radius.round,
    backgroundColor: colours.warning,
  },
  worn: { backgroundColor: colours.positive },
}));
