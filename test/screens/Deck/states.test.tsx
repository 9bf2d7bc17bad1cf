import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildDeck,
  buildErrorBody,
  buildSubscriber,
  createFakeServices,
  HOME_POSITION,
  mockApi,
  returnToForeground,
  setOnline,
} from '../../support';
import {
  getDeckRequests,
  getSentSwipes,
  getTopTitle,
  mockDeck,
  mockFreeDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
  renderDeck,
  renderFreeDeck,
  swipeCard,
} from '../../support/deck';

const EXHAUSTED_TITLE = 'No more flips here — widen the radius or try a search';

beforeEach(() => {
  mockDeck();
  mockSwipeRoutes();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/deck').reply(() => new Promise(() => {}));

  await renderDeck();

  expect(
    screen.getByRole('progressbar', { name: 'Loading flips' }),
  ).toBeOnTheScreen();
});

describe('new area', () => {
  test('shows "Finding flips near you" and fills in by itself', async () => {
    mockDeck({ cards: [], isRefreshing: true });
    await renderDeck();
    expect(screen.getByText('Finding flips near you')).toBeOnTheScreen();

    mockDeck();
    await advanceTime(2100);

    expect(getTopTitle()).toBe('Item 1');
  });

  test('stops polling when the refresh has finished', async () => {
    mockDeck({ cards: [], isRefreshing: true });
    await renderDeck();

    mockDeck();
    await advanceTime(20_000);

    expect(getDeckRequests()).toHaveLength(2);
  });
});

describe('exhausted', () => {
  test('prompts a free user to upgrade', async () => {
    mockFreeDeck(7, { cards: [] });
    const { getCurrentRoute } = await renderFreeDeck();
    expect(screen.getByText(EXHAUSTED_TITLE)).toBeOnTheScreen();

    await pressButtonAndWait('See Plus');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'upgrade' },
    });
  });

  test('offers a subscriber a wider radius', async () => {
    mockDeck({ cards: [] });
    await renderDeck();

    await pressButtonAndWait('Widen the radius');

    expect(screen.getByText('Filter and sort')).toBeOnTheScreen();
  });

  test('offers a search when the radius is the whole UK', async () => {
    mockDeck({
      cards: [],
      filters: { ...buildDeck().filters, radiusMiles: null },
    });
    const { getCurrentRoute } = await renderDeck();

    await pressButtonAndWait('Try a search');

    expect(getCurrentRoute()?.name).toBe('Searches');
  });

  test('"Check again" loads new cards', async () => {
    mockDeck({ cards: [] });
    await renderDeck();
    mockDeck();

    await pressButtonAndWait('Check again');

    expect(getTopTitle()).toBe('Item 1');
  });
});

describe('offline', () => {
  test('keeps the cards under a banner', async () => {
    const { services } = await renderDeck();

    await setOnline(services, false);

    expect(screen.getByText('Offline — prices may be stale')).toBeOnTheScreen();
    expect(getTopTitle()).toBe('Item 1');
  });

  test.each(['Save', 'Skip'])('disables %s', async name => {
    const { services } = await renderDeck();

    await setOnline(services, false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('disables the gesture until the device is online', async () => {
    const { services } = await renderDeck();
    await setOnline(services, false);
    await swipeCard(200);
    expect(getTopTitle()).toBe('Item 1');

    await setOnline(services, true);
    await swipeCard(200);

    expect(getSentSwipes()).toHaveLength(1);
  });
});

describe('failed request', () => {
  test('a timeout keeps the cached cards and offers Retry', async () => {
    await renderDeck();
    mockApi.onGet('/deck').timeout();
    await returnToForeground();
    expect(
      screen.getByText('Slow connection — prices may be stale'),
    ).toBeOnTheScreen();
    expect(getTopTitle()).toBe('Item 1');

    mockDeck();
    await pressButtonAndWait('Retry');

    expect(screen.queryByText(/prices may be stale/)).toBeNull();
  });

  test('a timeout without a cache is explained', async () => {
    mockApi.onGet('/deck').timeout();

    await renderDeck();

    expect(screen.getByText(/This is taking too long/)).toBeOnTheScreen();
  });

  test('Retry recovers from a server error', async () => {
    mockApi.onGet('/deck').reply(500, buildErrorBody('internal_error'));
    await renderDeck();
    mockDeck();

    await pressButtonAndWait('Retry');

    expect(getTopTitle()).toBe('Item 1');
  });
});

describe('outside the UK', () => {
  const renderAbroad = () => {
    const services = createFakeServices();
    services.location.checkPermission.mockResolvedValue('granted');
    services.location.getCurrentPosition.mockResolvedValue({
      lat: 53.35,
      lng: -6.26,
    });
    mockApi.onPut('/account/location').reply(422, buildErrorBody('outside_uk'));
    const account = buildSubscriber({
      location: { ...HOME_POSITION, postcode: null, source: 'device' },
    });
    return renderDeck({ services, account });
  };

  test('blocks the deck', async () => {
    await renderAbroad();

    expect(screen.getByText('UK only')).toBeOnTheScreen();
    expect(getTopTitle()).toBeUndefined();
  });

  test('offers postcode entry', async () => {
    const { getCurrentRoute } = await renderAbroad();

    await pressButtonAndWait('Enter a UK postcode');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Location',
      params: { reason: 'outside_uk' },
    });
  });
});
