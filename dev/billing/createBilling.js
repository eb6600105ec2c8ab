import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackend } from '../../src/services/backend.js';

const PURCHASE = 'dev/purchase';
const SAMPLE_PRICES = { standard: 'SAR 199', premium: 'SAR 499' };

/** A Billing that buys from the dev shop, and keeps the purchase in storage as a store account would. */
export function createBilling(firebase) {
  const stored = async () =>
    JSON.parse(await AsyncStorage.getItem(PURCHASE)) ?? { tier: 'none', expiresAt: 0 };
  return {
    async getStatus() {
      const { tier, expiresAt } = await stored();
      return { tier, expiresAt, prices: SAMPLE_PRICES };
    },
    async purchase(tier) {
      const purchase = await createBackend(firebase).call('devPurchase', { tier });
      await AsyncStorage.setItem(PURCHASE, JSON.stringify(purchase));
      return purchase.proof;
    },
    restore: async () => (await stored()).proof ?? null,
  };
}
