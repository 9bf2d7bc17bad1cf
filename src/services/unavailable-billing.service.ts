import { Platform } from 'react-native';

import type { Billing } from './billing.types';

const APP_STORE_MANAGE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_MANAGE_URL =
  'https://play.google.com/store/account/subscriptions';

/** The release's Billing: no store vendor is integrated, so it sells nothing. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => [],
  manageUrl: () =>
    Platform.OS === 'ios' ? APP_STORE_MANAGE_URL : PLAY_STORE_MANAGE_URL,
};
