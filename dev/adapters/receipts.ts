import { type ReceiptVerifier, verifiedPurchaseSchema } from '@hemline/domain';

/** Believes any receipt in the local Billing's form, which is the purchase itself as JSON. */
export const localVerifier: ReceiptVerifier = {
  verify: receipt =>
    Promise.resolve(receipt)
      .then(text => verifiedPurchaseSchema.parse(JSON.parse(text)))
      .catch(() => null),
};
