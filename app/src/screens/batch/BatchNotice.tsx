import { takesChanges } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useBatches } from '@/queries/batches';
import { useTryOns } from '@/queries/tryOns';
import { useNow } from '../shared/clock';
import { useAwaitingReview } from './useAwaitingReview';

/** The way to a batch that is ready, or word of one that has closed and is on its way. */
export function BatchNotice() {
  const { t } = useTranslation('batch');
  const navigation = useNavigation();
  const now = useNow();
  const ready = useAwaitingReview();
  const underWay = useBatches().data?.find(batch => !batch.readyAt && !takesChanges(batch, now));
  const tryOns = useTryOns().data?.filter(({ batchId }) => batchId === underWay?.id) ?? [];

  if (ready) {
    return (
      <Notice
        icon={Sunrise}
        message={t('ready', { count: ready.drawn ?? 0 })}
        testID="batch-ready"
        action={{
          label: t('review'),
          onPress: () => navigation.navigate('Morning', { night: ready.night }),
        }}
      />
    );
  }
  if (!underWay) return null;

  const progress = t(underWay.status === 'rendering' ? 'underWay.drawing' : 'underWay.waiting', {
    drawn: tryOns.filter(({ resultUrl }) => resultUrl).length,
    of: tryOns.length,
    time: format(underWay.deadlineAt, 'HH:mm'),
  });
  const skipped = underWay.skipped.map(({ name }) => name).join(', ');
  return (
    <Notice
      icon={AlarmClock}
      message={skipped ? `${progress} ${t('underWay.skipped', { skipped })}` : progress}
      testID="batch-under-way"
    />
  );
}
