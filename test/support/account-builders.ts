import type { AccountResponse, EntitlementResponse } from '../../src/api';
import { HOME_POSITION } from './fake-services';

export const buildEntitlement = (
  overrides: Partial<EntitlementResponse> = {},
): EntitlementResponse => ({
  tier: 'free',
  plan: 'none',
  trialEndsAt: null,
  expiresAt: null,
  trialAvailable: true,
  unlockCredits: 0,
  dailyFreeViewed: 0,
  dailyFreeLimit: 10,
  dailyResetAt: '2027-01-10T00:00:00Z',
  ...overrides,
});

export const buildAccount = (
  overrides: Partial<AccountResponse> = {},
): AccountResponse => ({
  id: 'user-1',
  email: 'reseller@example.com',
  location: { ...HOME_POSITION, postcode: 'SW1A 1AA', source: 'postcode' },
  defaultRadiusMiles: 10,
  entitlement: buildEntitlement(),
  ...overrides,
});

export const buildSubscriber = (
  overrides: Partial<AccountResponse> = {},
): AccountResponse =>
  buildAccount({
    entitlement: buildEntitlement({
      tier: 'plus',
      plan: 'monthly',
      expiresAt: '2027-02-01T12:00:00Z',
    }),
    ...overrides,
  });
