import { screen } from '@testing-library/react-native';

import type { CardDetail } from '../../../src/api';
import { CardDetailScreen } from '../../../src/screens/CardDetail/CardDetailScreen';
import {
  buildAccount,
  buildCardDetail,
  buildEntitlement,
  buildErrorBody,
  buildLockedValuation,
  createFakeServices,
  getRequestBodies,
  mockApi,
  type RenderOptions,
  renderScreen,
} from '../../support';
import { buildValuationWithSales } from '../../support/record-builders';
import { pressButton } from '../../support/user-actions';

const FLIP_URL = '/flips/listing-1';
const lockedCard = { locked: true, valuation: buildLockedValuation() };

const mockCard = (overrides: Partial<CardDetail> = {}) =>
  mockApi
    .onGet(FLIP_URL)
    .reply(
      200,
      buildCardDetail({ valuation: buildValuationWithSales(), ...overrides }),
    );

const renderDetail = (options: RenderOptions = {}) =>
  renderScreen(CardDetailScreen, {
    name: 'CardDetail',
    params: { listingId: 'listing-1' },
    ...options,
  });

test('shows the listing with its profit', async () => {
  mockCard();

  await renderDetail();

  expect(
    screen.getByRole('heading', { name: 'Canon EOS 250D' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('2.4 miles · Posted 2 hours ago')).toBeOnTheScreen();
  expect(screen.getByText('Boxed, with its charger.')).toBeOnTheScreen();
  expect(screen.getByText('+£69.10')).toBeOnTheScreen();
});

test('centres the map on the listing', async () => {
  mockCard();

  await renderDetail();

  expect(screen.getByTestId('area-map')).toHaveProp('center', {
    lat: 51.53,
    lng: -0.11,
  });
});

test('shows the distance alone when no map is configured', async () => {
  mockCard();

  await renderDetail({ services: createFakeServices({ AreaMap: null }) });

  expect(screen.getByText('2.4 miles away')).toBeOnTheScreen();
  expect(screen.queryByTestId('area-map')).toBeNull();
});

test.each([
  ['Save', 'right'],
  ['Skip', 'left'],
])('%s sends a %s swipe and closes the screen', async (label, direction) => {
  mockCard();
  mockApi.onPost('/swipes').reply(200, {});
  const { getCurrentRoute } = await renderDetail();

  await pressButton(label);

  expect(getRequestBodies('post', '/swipes')).toMatchObject([
    { listingId: 'listing-1', valuationId: 'valuation-1', direction },
  ]);
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test('a saved card cannot be swiped again', async () => {
  mockCard({ savedFlipId: 'saved-flip-1' });

  await renderDetail();

  expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
});

test('opens Message seller for the listing', async () => {
  mockCard();
  const { getCurrentRoute } = await renderDetail();

  await pressButton('Message seller');

  expect(getCurrentRoute()).toMatchObject({
    name: 'MessageSeller',
    params: { listingId: 'listing-1' },
  });
});

test('says when the figures could not be recomputed', async () => {
  mockCard({ isValuationOutdated: true });

  await renderDetail();

  expect(screen.getByText(/These are its last figures/)).toBeOnTheScreen();
});

describe('a locked card', () => {
  test('blurs fees and postage and has no evidence', async () => {
    mockCard(lockedCard);

    await renderDetail();

    expect(screen.getAllByLabelText('Locked')).toHaveLength(2);
    expect(screen.queryByText(/sold in 90 days|Why it scores/)).toBeNull();
  });

  test('is unlocked with a credit', async () => {
    mockCard(lockedCard);
    mockApi.onPost('/unlocks').reply(200, {
      card: buildCardDetail({ valuation: buildValuationWithSales() }),
      unlockCredits: 0,
    });
    await renderDetail({
      account: buildAccount({
        entitlement: buildEntitlement({ unlockCredits: 1 }),
      }),
    });

    await pressButton('Unlock');

    expect(screen.getByText('−£25.90')).toBeOnTheScreen();
  });

  test('opens the paywall without a credit', async () => {
    mockCard(lockedCard);
    const { getCurrentRoute } = await renderDetail();

    await pressButton('Unlock');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'unlock', listingId: 'listing-1' },
    });
  });
});

describe('without a cached card', () => {
  test('shows a skeleton while loading', async () => {
    mockApi.onGet(FLIP_URL).reply(() => new Promise(() => {}));

    await renderDetail();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    mockApi.onGet(FLIP_URL).reply(500);
    await renderDetail();
    mockCard();

    await pressButton('Retry');

    expect(screen.getByText('+£69.10')).toBeOnTheScreen();
  });

  test('offers Plus past the daily limit', async () => {
    mockApi.onGet(FLIP_URL).reply(403, buildErrorBody('daily_limit_reached'));
    const { getCurrentRoute } = await renderDetail();

    await pressButton('See Plus');

    expect(getCurrentRoute()?.name).toBe('Paywall');
  });
});
