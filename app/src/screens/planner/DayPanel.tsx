import type { Alert, Day } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Panel, showToast, Stack, Text } from '@/components';
import { planDay } from '@/queries/planEntries';
import { OutfitDrawing } from '../outfits/OutfitDrawing';
import { OutfitSpread } from '../outfits/OutfitSpread';
import { useConsultation } from '../stylist/useConsultation';
import { AlertNotice } from './AlertNotice';
import { longDayName } from './days';
import type { PlannedDay } from './usePlannedDays';
import { describeWeather } from './weather';

export function DayPanel({
  day,
  today,
  onChoose,
}: {
  day: PlannedDay;
  today: Day;
  onChoose: () => void;
}) {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  const { dressFor } = useConsultation();
  const { date, weather, outfit, pieces, worn, alerts } = day;

  const remedies: Record<Alert['kind'], () => void> = {
    rain: () => navigation.navigate('OutfitBuilder', { id: outfit?.id, slot: 'jacket' }),
    cooler: () => dressFor(date),
    repeat: onChoose,
  };
  const remove = (outfitId: string) => {
    planDay({ date, outfitId: null, wornItemIds: [] });
    showToast(t('day.removed'), {
      label: t('day.undo'),
      onPress: () => planDay({ date, outfitId, wornItemIds: [] }),
    });
  };
  const look = { kind: 'outline', compact: true, fill: true } as const;

  return (
    <Stack gap="md" testID="planner-panel">
      <Stack>
        <Text role="heading" preset="heading" numberOfLines={2} testID="planner-heading">
          {[longDayName(date, today), outfit?.name].filter(Boolean).join(' · ')}
        </Text>
        {weather && (
          <Text preset="small" colour="muted">
            {describeWeather(weather)}
          </Text>
        )}
      </Stack>
      {alerts.map(alert => (
        <AlertNotice key={alert.kind} alert={alert} onRemedy={remedies[alert.kind]} />
      ))}
      {(outfit ?? worn) ? (
        <OutfitSpread pieces={pieces} />
      ) : (
        <Panel testID="planner-free">
          <Stack gap="xs" align="center">
            <OutfitDrawing side={96} />
            <Text colour="muted">{t(date < today ? 'day.emptyPast' : 'day.empty')}</Text>
            {date >= today && (
              <Button
                kind="quiet"
                compact
                icon={Sparkles}
                label={t('day.ask')}
                testID="planner-ask"
                onPress={() => dressFor(date)}
              />
            )}
          </Stack>
        </Panel>
      )}
      {outfit && !worn && (
        <AdaptiveRow gap="sm" align="stretch">
          <Button
            {...look}
            label={t('day.open')}
            testID="planner-open"
            onPress={() => navigation.navigate('Outfit', { id: outfit.id })}
          />
          <Button {...look} label={t('day.change')} testID="planner-change" onPress={onChoose} />
          <Button
            {...look}
            label={t('day.remove')}
            testID="planner-remove"
            onPress={() => remove(outfit.id)}
          />
        </AdaptiveRow>
      )}
    </Stack>
  );
}
