import type { Day } from '@hemline/domain';
import { t } from 'i18next';
import { showToast } from '@/components';
import { navigator } from '@/navigation/routes';
import { planDay } from '@/queries/planEntries';
import { currentDay, dayName } from './days';

/** For screens other than the planner: plans the day, and offers to show it. */
export function planOutfit(outfitId: string, date: Day): void {
  planDay({ date, outfitId, wornItemIds: [] });
  showToast(t('outfits:plannedFor', { day: dayName(date, currentDay()) }), {
    label: t('planner:sheet.view'),
    onPress: () =>
      navigator.navigate('Tabs', { screen: 'Planner', params: { date } }, { pop: true }),
  });
}
