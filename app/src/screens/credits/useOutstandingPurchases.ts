import { GOODS, type ProductId } from '@hemline/domain';
import { t } from 'i18next';
import { useEffect } from 'react';
import { showToast } from '@/components';
import { redeemOutstanding } from '@/queries/billing';
import { useIsGuest } from '@/queries/session';
import { useOnline } from '@/services/connection';
import { useWokeAt } from '../shared/clock';

export function announceDelivery(id: ProductId): void {
  const goods = GOODS[id];
  showToast(
    goods.kind === 'pack' ? t('credits:added', { count: goods.credits }) : t('credits:premium.on'),
  );
}

/** Delivers what was paid for while the app was closed, offline or cut short. */
export function useOutstandingPurchases(): void {
  const guest = useIsGuest();
  const online = useOnline();
  const wokeAt = useWokeAt();
  useEffect(() => {
    if (online && !guest)
      void redeemOutstanding().then(granted => granted.forEach(announceDelivery));
  }, [guest, online, wokeAt]);
}
