import type { Batch, Decision } from '@hemline/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import { navigator } from '@/navigation/routes';
import { useReviewBatch } from '@/queries/batches';
import { failureText } from '../shared/FailureNotice';
import { leaveIfAgreed } from '../shared/useLeaveGuard';

const openLooks = () =>
  navigator.navigate('Tabs', { screen: 'Outfits', params: { show: 'looks' } }, { pop: true });

/** However the carousel is closed, its decisions are sent first. True while they are on their way. */
export function useSaveOnClose(batch: Batch, decisions: Record<string, Decision>): boolean {
  const { t } = useTranslation('batch', { keyPrefix: 'morning' });
  const navigation = useNavigation();
  const review = useReviewBatch(batch);
  const made = Object.values(decisions);
  const kept = made.filter(decision => decision === 'kept').length;

  // A batch without a picture is reviewed by being seen.
  usePreventRemove(made.length > 0 || batch.drawn === 0, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    review.mutate(decisions, {
      onSuccess: () => {
        leave();
        if (kept > 0)
          showToast(t('saved', { count: kept }), { label: t('view'), onPress: openLooks });
      },
      onError: error => {
        if (made.length === 0) {
          leave();
          return;
        }
        void leaveIfAgreed(leave, {
          title: t('unsaved.title'),
          body: t('unsaved.body', { why: failureText(error) }),
          cancelLabel: t('unsaved.stay'),
        });
      },
    });
  });
  return review.isPending;
}
