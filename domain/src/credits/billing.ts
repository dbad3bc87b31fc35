import { z } from 'zod';
import { defineCollection, idSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { grantSchema } from './credits';

/** The ids under which the products are listed in both stores. */
export const productIdSchema = z.enum([
  'credits_10',
  'credits_30',
  'credits_100',
  'premium_yearly',
  'premium_monthly',
]);
export type ProductId = z.infer<typeof productIdSchema>;

export type Goods = { kind: 'pack'; credits: number } | { kind: 'premium'; months: 1 | 12 };

export const GOODS: Record<ProductId, Goods> = {
  credits_10: { kind: 'pack', credits: 10 },
  credits_30: { kind: 'pack', credits: 30 },
  credits_100: { kind: 'pack', credits: 100 },
  premium_yearly: { kind: 'premium', months: 12 },
  premium_monthly: { kind: 'premium', months: 1 },
};

export interface StoreProduct {
  id: ProductId;
  /** In whole units of the buyer's currency, such as 4.99. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export interface StorePurchase {
  productId: ProductId;
  /** What the server's `ReceiptVerifier` is given. */
  receipt: string;
  /** Tells the store that the goods have been delivered. It may be called more than once. */
  finish(): Promise<void>;
}

/** The phone's app store. Nothing that it says is believed until the server has verified it. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  /** Null where the buyer backs out or payment is deferred. Rejects where the store refuses. */
  purchase(id: ProductId): Promise<StorePurchase | null>;
  /** The store account's running subscriptions. It may ask the buyer to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Without asking anything: running subscriptions, and whatever is paid for but unfinished. */
  entitlements(): Promise<StorePurchase[]>;
}

export const verifiedPurchaseSchema = z.object({
  /** Unique across stores. Each renewal has its own. */
  transactionId: z.string().min(1),
  productId: productIdSchema,
  /** The end of a subscription's paid period; null for a pack. */
  expiresAt: z.number().nullable(),
});

export interface ReceiptVerifier {
  /** Null for a receipt that the store disowns. Rejects where the store cannot be asked. */
  verify(receipt: string): Promise<z.infer<typeof verifiedPurchaseSchema> | null>;
}

/**
 * Server only: a store transaction that has been granted, under a hash of its id. A subscription's
 * goes with its account, so that a new one can restore it. A pack's names nobody and stays.
 */
export const redemptions = defineCollection(
  'redemptions',
  z.object({ id: z.string(), profileId: idSchema.nullable() }),
);

export const redeemPurchaseCall = defineCall(
  'redeemPurchase',
  z.strictObject({ receipt: z.string().min(1).max(200_000) }),
  grantSchema,
);

/** What one credit of a pack costs, or one month of a subscription. */
export function unitPrice({ id, price }: StoreProduct): number {
  const goods = GOODS[id];
  return price / (goods.kind === 'pack' ? goods.credits : goods.months);
}

/** Against the dearest on offer, rounded down so that it never overstates. */
export function percentSaved(product: StoreProduct, onOffer: StoreProduct[]): number {
  const dearest = Math.max(...onOffer.map(unitPrice));
  return Math.floor((100 * (dearest - unitPrice(product))) / dearest);
}
