import type { StoreProduct } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components';
import { usePurchase } from '@/queries/billing';
import { useIsGuest, useSession } from '@/queries/session';
import { useOnline } from '@/services/connection';
import { FailureNotice } from '../shared/FailureNotice';
import { describeOffer } from './PriceCard';
import { announceDelivery } from './useOutstandingPurchases';

interface Props {
  product: StoreProduct;
  terms: string;
  onBought: () => void;
}

/** The button that pays, or what has to happen before it can. */
export function Checkout({ product, terms, onBought }: Props) {
  const { t } = useTranslation(['credits', 'common']);
  const navigation = useNavigation();
  const lapsed = useSession().status === 'lapsed';
  const guest = useIsGuest();
  const online = useOnline();
  const purchase = usePurchase();

  // Premium replaces this screen as it is granted, which would drop a callback given to `mutate`.
  const buy = async () => {
    if (!(await purchase.mutateAsync(product.id).catch(() => false))) return;
    announceDelivery(product.id);
    onBought();
  };

  if (lapsed) {
    return (
      <Button
        label={t('common:signIn')}
        testID="credits-sign-in"
        onPress={() => navigation.navigate('Welcome')}
      />
    );
  }
  return (
    <>
      <FailureNotice error={purchase.error} testID="credits-error" />
      {guest ? (
        <Button
          label={t('guest.action')}
          testID="credits-link"
          onPress={() => navigation.navigate('LinkAccount')}
        />
      ) : (
        <Button
          label={describeOffer(product).action}
          testID="credits-buy"
          disabled={!online}
          busy={purchase.isPending}
          onPress={() => void buy()}
        />
      )}
      <Text preset="caption" colour="muted" centred>
        {guest ? t('guest.why') : terms}
      </Text>
    </>
  );
}
