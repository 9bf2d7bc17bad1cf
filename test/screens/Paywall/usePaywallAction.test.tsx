import { screen } from '@testing-library/react-native';

import { queryKeys } from '../../../src/services/query-keys';
import type { PaywallParams } from '../../../src/types/navigation.types';
import {
  buildCard,
  buildEntitlement,
  buildErrorBody,
  buildSubscriber,
  getRequestBodies,
  mockApi,
} from '../../support';
import { pressButton, selectOption } from '../../support/user-actions';
import { renderPaywall } from './render-paywall';

const VERIFY_PATH = '/entitlements/verify';

const mockSubscription = () =>
  mockApi.onPost(VERIFY_PATH).reply(200, buildSubscriber().entitlement);

describe('a subscription', () => {
  test('is bought for the selected plan', async () => {
    mockSubscription();
    await renderPaywall();

    await selectOption(/Monthly/);
    await pressButton('Subscribe');

    expect(getRequestBodies('post', VERIFY_PATH)).toEqual([
      { receipt: 'receipt-plus_monthly' },
    ]);
  });

  test('upgrades the account and returns on success', async () => {
    mockSubscription();
    const { getCurrentRoute, queryClient } = await renderPaywall();

    await pressButton('Start free trial');

    expect(queryClient.getQueryData(queryKeys.account)).toEqual(
      buildSubscriber(),
    );
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('returns with no change when cancelled', async () => {
    const { getCurrentRoute, services } = await renderPaywall();
    services.billing.purchase.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Start free trial');

    expect(mockApi.history.post).toEqual([]);
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('is retried after a store error', async () => {
    mockSubscription();
    const { services } = await renderPaywall();
    services.billing.purchase.mockRejectedValueOnce(new Error('store error'));
    await pressButton('Start free trial');
    expect(screen.getByRole('alert')).toHaveTextContent(/didn't go through/);

    await pressButton('Retry');

    expect(screen.getByText('Welcome to Quidflip Plus')).toBeOnTheScreen();
  });

  test('is not bought again when only its verification failed', async () => {
    mockApi.onPost(VERIFY_PATH).timeout();
    const { services } = await renderPaywall();
    await pressButton('Start free trial');
    expect(screen.getByRole('alert')).toHaveTextContent(/won't pay twice/);
    mockSubscription();

    await pressButton('Retry');

    expect(screen.getByText('Welcome to Quidflip Plus')).toBeOnTheScreen();
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('is verified after a relaunch', async () => {
    mockApi.onPost(VERIFY_PATH).reply(() => new Promise(() => {}));
    const { services } = await renderPaywall();
    await pressButton('Start free trial');
    screen.unmount();
    mockSubscription();

    await renderPaywall({ services });

    expect(screen.getByText('You have Quidflip Plus')).toBeOnTheScreen();
  });
});

describe('a single flip', () => {
  const params: PaywallParams = { reason: 'daily_limit', hasNextFlip: true };

  beforeEach(() => {
    mockApi
      .onPost(VERIFY_PATH)
      .reply(200, buildEntitlement({ unlockCredits: 1 }));
    mockApi
      .onPost('/unlocks')
      .reply(200, { card: buildCard(), unlockCredits: 0 });
  });

  test.each<[PaywallParams, string | null]>([
    [{ reason: 'unlock', listingId: 'listing-7' }, 'listing-7'],
    [params, null],
  ])('bought for %j unlocks listingId %j', async (paywallParams, listingId) => {
    const { getCurrentRoute } = await renderPaywall({ params: paywallParams });

    await pressButton('Unlock one flip for £0.99');

    expect(getRequestBodies('post', '/unlocks')).toMatchObject([{ listingId }]);
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('uses an existing credit without a purchase', async () => {
    const { services } = await renderPaywall({
      params,
      entitlement: { unlockCredits: 2 },
    });

    await pressButton('Use a credit (2 left)');

    expect(getRequestBodies('post', '/unlocks')).toHaveLength(1);
    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  test('reports an unconfirmed unlock when no response arrives', async () => {
    mockApi.onPost('/unlocks').timeout();
    await renderPaywall({ params });

    await pressButton('Unlock one flip for £0.99');

    expect(screen.getByText(/couldn't confirm that unlock/)).toBeOnTheScreen();
  });

  test('keeps the credit when the listing has been removed', async () => {
    mockApi
      .onPost('/unlocks')
      .reply(409, buildErrorBody('listing_unavailable'));
    await renderPaywall({ params });

    await pressButton('Unlock one flip for £0.99');

    expect(screen.getByText(/Your credit is safe/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('returns once a subscription is restored', async () => {
    mockSubscription();
    const { getCurrentRoute, services } = await renderPaywall();
    services.billing.restore.mockResolvedValue(['old-receipt']);

    await pressButton('Restore purchases');

    expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('stays open when the store has nothing', async () => {
    const { getCurrentRoute } = await renderPaywall();

    await pressButton('Restore purchases');

    expect(
      screen.getByText('No active purchases to restore'),
    ).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Paywall');
  });

  test("explains another account's receipt without offering Retry", async () => {
    mockApi
      .onPost(VERIFY_PATH)
      .reply(409, buildErrorBody('transaction_conflict'));
    const { services } = await renderPaywall();
    services.billing.restore.mockResolvedValue(['old-receipt']);

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /another Quidflip account/,
    );
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
