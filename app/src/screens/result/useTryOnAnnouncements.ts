import type { TryOn } from '@hemline/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import { navigator } from '@/navigation/routes';
import { useTryOns } from '@/queries/tryOns';

const isUnderWay = ({ status }: TryOn) => status === 'queued' || status === 'rendering';

function isOnShow({ id }: TryOn): boolean {
  const route = navigator.getCurrentRoute();
  return route?.name === 'Result' && (route.params as { id: string }).id === id;
}

/** Says when a try-on that the owner has walked away from ends. */
export function useTryOnAnnouncements(): void {
  const { t } = useTranslation('tryOn');
  const tryOns = useTryOns().data;
  const awaited = useRef(new Set<string>());

  useEffect(() => {
    for (const tryOn of tryOns ?? []) {
      const { id, status, batchId } = tryOn;
      // A batch is announced as a whole.
      if (batchId) continue;
      if (isUnderWay(tryOn)) {
        awaited.current.add(id);
      } else if (awaited.current.delete(id) && !isOnShow(tryOn)) {
        showToast(t(status === 'failed' ? 'failed' : 'ready'), {
          label: t('view'),
          onPress: () => navigator.navigate('Result', { id }),
        });
      }
    }
  }, [tryOns, t]);
}
