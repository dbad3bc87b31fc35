import type { Batch } from '@hemline/domain';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { showToast } from '@/components';
import { navigator } from '@/navigation/routes';
import { useBatches } from '@/queries/batches';
import { adapters } from '@/services/settings';
import { changeDeviceRecord, useDeviceRecord } from '@/stores/deviceRecord';
import { useWokeAt } from '../shared/clock';
import { pushMessage } from './reminder';
import { useAwaitingReview } from './useAwaitingReview';

const review = ({ night }: Batch) => navigator.navigate('Morning', { night });

// The wardrobe shows the batch whether or not its notification works.
const ignore = () => undefined;

/** Only a tab is covered unasked: any other screen may hold work in hand. */
const isOnTab = () =>
  navigator.isReady() && navigator.getRootState()?.routes.at(-1)?.name === 'Tabs';

const showsNotice = () => ['Wardrobe', 'Batch'].includes(navigator.getCurrentRoute()?.name ?? '');

function announce(batch: Batch, wokeAt: number): void {
  const { push } = adapters;
  const news = t('batch:ready', { count: batch.drawn ?? 0 });
  const justNow = (batch.readyAt ?? 0) > wokeAt;
  if (justNow) push?.onReady(batch.id, pushMessage(news)).catch(ignore);
  else push?.cancel(batch.id).catch(ignore);

  if (!justNow && isOnTab()) review(batch);
  else if (!showsNotice())
    showToast(news, { label: t('batch:review'), onPress: () => review(batch) });
}

/** Tells of each ready batch once: by opening it, or by a notification if the app was in use. */
export function useBatchAnnouncements(): void {
  const known = useBatches().data;
  const ready = useAwaitingReview();
  const { announcedNight = '', onboarded } = useDeviceRecord();
  const wokeAt = useWokeAt();
  const previous = useRef<Batch[]>([]);

  useEffect(() => {
    if (!onboarded || !ready || ready.night <= announcedNight) return;
    // At a cold start the navigator becomes ready only after this effect.
    const timer = setTimeout(() => {
      changeDeviceRecord(ready.profileId, () => ({ announcedNight: ready.night }));
      announce(ready, wokeAt);
    });
    return () => clearTimeout(timer);
  }, [ready, announcedNight, onboarded, wokeAt]);

  useEffect(() => {
    if (!known) return;
    const current = known.filter(({ status }) => status !== 'reviewed');
    for (const { id } of previous.current) {
      if (current.every(batch => batch.id !== id)) adapters.push?.cancel(id).catch(ignore);
    }
    previous.current = current;

    return adapters.push?.onOpened(id => {
      const batch = known.find(each => each.id === id);
      if (batch?.readyAt) review(batch);
    });
  }, [known]);
}
