import { v4 as generateUuid } from 'uuid';

import type {
  Billing,
  Product,
  ProductId,
} from '../../src/services/billing.types';
import type { KeyValueStorage } from '../../src/services/device.types';

export type PurchaseOutcome = 'approve' | 'cancel' | 'error';

const RECEIPTS_KEY = 'fake-billing/receipts';

const PRODUCTS: Product[] = [
  { id: 'plus_monthly', priceGBP: 9.99, trialDays: null },
  { id: 'plus_yearly', priceGBP: 59.99, trialDays: 7 },
  { id: 'single_flip', priceGBP: 0.99, trialDays: null },
];

/** A store that keeps its receipts on the device and lets `chooseOutcome` decide each purchase. */
export const createFakeBilling = (
  storage: KeyValueStorage,
  chooseOutcome: (productId: ProductId) => Promise<PurchaseOutcome>,
): Billing => {
  const readReceipts = async (): Promise<string[]> =>
    JSON.parse((await storage.getItem(RECEIPTS_KEY)) ?? '[]');

  return {
    getProducts: async () => PRODUCTS,

    async purchase(productId) {
      const outcome = await chooseOutcome(productId);
      if (outcome === 'cancel') {
        return { status: 'cancelled' };
      }
      if (outcome === 'error') {
        throw new Error(`Simulated store error for productId ${productId}`);
      }
      const receipt = JSON.stringify({
        transactionId: generateUuid(),
        productId,
        purchasedAt: new Date().toISOString(),
      });
      const receipts = [...(await readReceipts()), receipt];
      await storage.setItem(RECEIPTS_KEY, JSON.stringify(receipts));
      return { status: 'purchased', receipt };
    },

    restore: readReceipts,

    manageUrl: () => 'https://example.com/subscriptions',
  };
};
