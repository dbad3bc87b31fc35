import {
  type Billing,
  GOODS,
  planAt,
  type ProductId,
  redeemPurchaseCall,
  type StorePurchase,
} from '@hemline/domain';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { requireOnline } from '../services/connection';
import { Failure, type FailureKind, failureOf } from '../services/failure';
import { adapters } from '../services/settings';
import { queryClient } from './cache/client';
import { claim } from './credits';

const mutationKey = ['billing'];

export const hasStore = () => adapters.billing !== undefined;

async function askStore<Answer>(
  ask: (billing: Billing) => Promise<Answer>,
  otherwise: FailureKind,
) {
  requireOnline();
  if (!adapters.billing) throw new Failure('store_unavailable');
  try {
    return await ask(adapters.billing);
  } catch (cause) {
    throw new Failure(otherwise, { cause });
  }
}

/** The store hears of delivery only after the server has granted, so it keeps any that is owed. */
async function redeem(purchase: StorePurchase) {
  // A store that misses this offers the purchase again, and it counts once.
  const finish = () => purchase.finish().catch(() => undefined);
  try {
    const grant = await claim(redeemPurchaseCall, { receipt: purchase.receipt });
    await finish();
    return grant;
  } catch (error) {
    if (failureOf(error).kind === 'receipt_used') await finish();
    throw error;
  }
}

export function useProducts() {
  const list = () => askStore(billing => billing.getProducts(), 'store_unavailable');
  return useQuery({ queryKey: ['products'], queryFn: hasStore() ? list : skipToken });
}

/** Resolves to false where the buyer backs out. */
export function usePurchase() {
  return useMutation({
    mutationKey,
    mutationFn: async (id: ProductId) => {
      const purchase = await askStore(billing => billing.purchase(id), 'store_refused');
      if (!purchase) return false;
      try {
        await redeem(purchase);
        return true;
      } catch (cause) {
        throw failureOf(cause).temporary ? new Failure('purchase_pending', { cause }) : cause;
      }
    },
  });
}

/** Resolves to whether the store had a running Premium. */
export function useRestore() {
  return useMutation({
    mutationKey,
    mutationFn: async () => {
      const owned = await askStore(billing => billing.restore(), 'store_unavailable');
      const subscriptions = owned.filter(({ productId }) => GOODS[productId].kind === 'premium');
      const grants = await Promise.all(subscriptions.map(redeem));
      return grants.some(grant => planAt(grant, Date.now()) === 'premium');
    },
  });
}

/** Claims renewals and interrupted purchases, and returns those granted. Any other waits its turn. */
export async function redeemOutstanding(): Promise<ProductId[]> {
  // Coming back from the store's payment sheet also wakes the app.
  if (queryClient.isMutating({ mutationKey })) return [];
  const owed = await askStore(billing => billing.entitlements(), 'store_unavailable').catch(
    () => [],
  );
  const granted: ProductId[] = [];
  for (const purchase of owed) {
    const grant = await redeem(purchase).catch(() => null);
    if (grant?.granted) granted.push(purchase.productId);
  }
  return granted;
}
