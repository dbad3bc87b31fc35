import {
  type Billing,
  GOODS,
  type ProductId,
  productIdSchema,
  type StorePurchase,
  verifiedPurchaseSchema,
} from '@hemline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

const KEY_PREFIX = 'hemline.localStore.';

const PRICES: Record<ProductId, number> = {
  credits_10: 2.99,
  credits_30: 6.99,
  credits_100: 17.99,
  premium_yearly: 59.99,
  premium_monthly: 7.99,
};

function read(receipt: string): StorePurchase & { expiresAt: number | null } {
  const { transactionId, productId, expiresAt } = verifiedPurchaseSchema.parse(JSON.parse(receipt));
  return {
    productId,
    receipt,
    expiresAt,
    // As in a real store, a delivered pack is forgotten and a subscription is not.
    async finish() {
      if (expiresAt === null) await AsyncStorage.removeItem(KEY_PREFIX + transactionId);
    },
  };
}

async function owned() {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  const receipts = (await AsyncStorage.multiGet(keys)).flatMap(([, receipt]) => receipt ?? []);
  return receipts.map(read).filter(({ expiresAt }) => (expiresAt ?? Infinity) > Date.now());
}

/** A store that takes no money, grants at once and remembers its sales on this device. */
export const localBilling: Billing = {
  getProducts: () =>
    Promise.resolve(
      productIdSchema.options.map(id => ({ id, price: PRICES[id], currency: 'GBP' })),
    ),

  async purchase(productId) {
    const goods = GOODS[productId];
    const transactionId = randomUUID();
    const expiresAt = goods.kind === 'pack' ? null : addMonths(Date.now(), goods.months).getTime();
    const receipt = JSON.stringify({ transactionId, productId, expiresAt });
    await AsyncStorage.setItem(KEY_PREFIX + transactionId, receipt);
    return read(receipt);
  },

  restore: async () => (await owned()).filter(({ expiresAt }) => expiresAt !== null),
  entitlements: owned,
};
