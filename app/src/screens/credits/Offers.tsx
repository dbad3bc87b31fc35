import type { ProductId, StoreProduct } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { LoadingView, Notice, Stack } from '@/components';
import { hasStore, useProducts } from '@/queries/billing';
import { useOnline } from '@/services/connection';
import { FailureNotice } from '../shared/FailureNotice';
import { PriceCard } from './PriceCard';

interface Props {
  /** Undefined until the store has answered. */
  onOffer: StoreProduct[] | undefined;
  chosen: StoreProduct | undefined;
  onChoose: (id: ProductId) => void;
}

export function Offers({ onOffer, chosen, onChoose }: Props) {
  const { t } = useTranslation(['credits', 'common']);
  const { error, refetch } = useProducts();
  const online = useOnline();

  if (!hasStore() || onOffer?.length === 0) {
    return <Notice message={t('unavailable')} testID="credits-unavailable" />;
  }
  if (!onOffer) {
    if (!online) return null;
    const retry = { label: t('common:retry'), onPress: () => void refetch() };
    return error ? (
      <FailureNotice error={error} testID="credits-store-error" action={retry} />
    ) : (
      <LoadingView />
    );
  }
  return (
    <Stack role="radiogroup" aria-label={t('offers')} gap="sm">
      {onOffer.map(product => (
        <PriceCard
          key={product.id}
          product={product}
          onOffer={onOffer}
          chosen={product === chosen}
          onPress={() => onChoose(product.id)}
        />
      ))}
    </Stack>
  );
}
