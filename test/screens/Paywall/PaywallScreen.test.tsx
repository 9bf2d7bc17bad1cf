import { screen } from '@testing-library/react-native';

import type { PaywallParams } from '../../../src/types/navigation.types';
import { advanceTime, createFakeServices, setOnline } from '../../support';
import { pressButton, selectOption } from '../../support/user-actions';
import { renderPaywall } from './render-paywall';

test.each<[PaywallParams, string]>([
  [{ reason: 'upgrade' }, 'Find more with Plus'],
  [{ reason: 'daily_limit', hasNextFlip: true }, "That's your 10 for today"],
  [{ reason: 'unlock', listingId: 'listing-1' }, 'See the full breakdown'],
])('titles %j as %s', async (params, expectedTitle) => {
  await renderPaywall({ params });

  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

test.each<[PaywallParams, number]>([
  [{ reason: 'upgrade' }, 0],
  [{ reason: 'daily_limit', hasNextFlip: false }, 0],
  [{ reason: 'daily_limit', hasNextFlip: true }, 1],
  [{ reason: 'unlock', listingId: 'listing-1' }, 1],
])('for %j offers %d single flips', async (params, expectedCount) => {
  await renderPaywall({ params });

  expect(screen.queryAllByText('Unlock one flip for £0.99')).toHaveLength(
    expectedCount,
  );
});

test('states the trial, price, period and renewal of the yearly plan', async () => {
  await renderPaywall();

  expect(
    screen.getByText(
      'Free for 7 days, then £59.99 a year. Renews until you cancel.',
    ),
  ).toBeOnTheScreen();
});

test('states the price, period and renewal of the monthly plan', async () => {
  await renderPaywall();

  await selectOption(/Monthly/);

  expect(
    screen.getByText('£9.99 a month. Renews until you cancel.'),
  ).toBeOnTheScreen();
});

test('offers no second trial', async () => {
  await renderPaywall({ entitlement: { trialAvailable: false } });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByText(/free/i)).toBeNull();
});

test('says that purchases are unavailable when the store has no products', async () => {
  const services = createFakeServices();
  services.billing.getProducts.mockResolvedValue([]);

  await renderPaywall({
    services,
    params: { reason: 'unlock', listingId: 'listing-1' },
  });

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /trial|Subscribe|Unlock/ }),
  ).toBeNull();
});

test('shows a skeleton while prices load', async () => {
  const services = createFakeServices();
  services.billing.getProducts.mockReturnValue(new Promise(() => {}));

  await renderPaywall({ services });

  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
});

test('reloads prices with Retry', async () => {
  const services = createFakeServices();
  const products = await services.billing.getProducts();
  services.billing.getProducts.mockRejectedValue(new Error('store error'));
  await renderPaywall({ services });
  await advanceTime(30_000);
  services.billing.getProducts.mockResolvedValue(products);

  await pressButton('Retry');

  expect(screen.getByText('£59.99')).toBeOnTheScreen();
});

test('disables purchases while offline', async () => {
  const { services } = await renderPaywall();

  await setOnline(services, false);

  expect(
    screen.getByRole('button', { name: 'Start free trial' }),
  ).toBeDisabled();
});

test('links to the terms', async () => {
  const { getCurrentRoute } = await renderPaywall();

  await pressButton('Terms');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Legal',
    params: { document: 'terms' },
  });
});
