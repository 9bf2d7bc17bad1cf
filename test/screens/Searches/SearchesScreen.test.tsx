import { act, screen, userEvent } from '@testing-library/react-native';

import type { SearchResponse } from '../../../src/api';
import { SearchesScreen } from '../../../src/screens/Searches/SearchesScreen';
import {
  advanceTime,
  buildAccount,
  buildEntitlement,
  buildSubscriber,
  flushUpdates,
  getRequestBodies,
  mockApi,
  renderScreen,
  setOnline,
} from '../../support';
import { buildSearch } from '../../support/search-builders';
import { pressButton } from '../../support/user-actions';

const mockSearches = (...items: SearchResponse[]) =>
  mockApi.onGet('/searches').reply(200, { items });

const renderSearches = (account = buildSubscriber()) =>
  renderScreen(SearchesScreen, { name: 'Searches', account });

const enableAlerts = async () => {
  await userEvent.press(screen.getByRole('switch'));
  await flushUpdates();
};

describe('a subscriber', () => {
  test.each([
    [{}, '25 miles · £30+ profit · Highest profit first'],
    [{ radiusMiles: null, minProfitGBP: 0 }, /Whole UK · No minimum/],
    [{}, '3 new'],
    [{ newFlipCount: 100 }, '99+ new'],
    [{}, 'Best now +£65.02'],
    [{ bestProfitGBP: 0 }, 'No profit just now'],
    [{ bestProfitGBP: -4.5 }, 'Closest −£4.50'],
    [{ bestProfitGBP: null }, 'No flips just now'],
  ])('sees a search with %j as %s', async (overrides, expectedText) => {
    mockSearches(buildSearch(overrides));

    await renderSearches();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Run ps5', { name: 'Deck', params: { searchId: 'search-1' } }],
    ['Edit ps5', { name: 'SearchEditor', params: { search: buildSearch() } }],
    ['New search', { name: 'SearchEditor', params: undefined }],
  ])('navigates with %s', async (buttonName, expectedRoute) => {
    mockSearches(buildSearch());
    const { getCurrentRoute } = await renderSearches();

    await pressButton(buttonName);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('sees fresh counts on returning to the screen', async () => {
    mockSearches(buildSearch());
    const { navigationRef } = await renderSearches();
    await pressButton('Run ps5');
    mockSearches(buildSearch({ newFlipCount: 1 }));

    act(() => navigationRef.goBack());
    await flushUpdates();

    expect(screen.getByText('1 new')).toBeOnTheScreen();
  });

  test('enables alerts without changing the other fields', async () => {
    mockSearches(buildSearch());
    await renderSearches();
    const updatedSearch = buildSearch({ alertsEnabled: true });
    mockApi.onPut('/searches/search-1').reply(200, updatedSearch);
    mockSearches(updatedSearch);

    await enableAlerts();

    expect(getRequestBodies('put', '/searches/search-1')).toEqual([
      {
        query: 'ps5',
        radiusMiles: 25,
        minProfitGBP: 30,
        sort: 'profit',
        alertsEnabled: true,
      },
    ]);
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('sees the alert switch revert when the request fails', async () => {
    mockSearches(buildSearch());
    mockApi.onPut('/searches/search-1').networkError();
    await renderSearches();

    await enableAlerts();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/couldn't reach Quidflip/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a skeleton until the response arrives', async () => {
    mockApi.onGet('/searches').reply(() => new Promise(() => {}));

    await renderSearches();

    expect(screen.getByLabelText('Loading searches')).toBeOnTheScreen();
  });

  test('suggests a first search when there is none', async () => {
    mockSearches();

    await renderSearches();

    expect(screen.getByText('What do you like to flip?')).toBeOnTheScreen();
  });

  test('recovers from an error with Retry', async () => {
    mockApi.onGet('/searches').timeout();
    await renderSearches();
    await advanceTime(30_000);
    mockSearches(buildSearch());

    await pressButton('Retry');

    expect(screen.getByText('ps5')).toBeOnTheScreen();
  });

  test('keeps the list under a banner when offline', async () => {
    mockSearches(buildSearch());
    const { services } = await renderSearches();

    await setOnline(services, false);

    expect(screen.getByText('Offline — prices may be stale')).toBeOnTheScreen();
    expect(screen.getByText('ps5')).toBeOnTheScreen();
  });
});

test('a free user sees a locked view that opens the paywall', async () => {
  mockSearches();
  const { getCurrentRoute } = await renderSearches(buildAccount());
  expect(screen.queryByRole('button', { name: 'New search' })).toBeNull();

  await pressButton('Upgrade');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { reason: 'upgrade' },
  });
});

describe('after expiry', () => {
  beforeEach(async () => {
    mockSearches(buildSearch());
    await renderSearches(
      buildAccount({
        entitlement: buildEntitlement({ expiresAt: '2027-01-01T12:00:00Z' }),
      }),
    );
  });

  test('a search is kept under Upgrade but cannot be run', () => {
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Run ps5' })).toBeDisabled();
  });

  test('a search can be deleted', async () => {
    mockApi.onDelete('/searches/search-1').reply(204);
    mockSearches();

    await pressButton('Delete ps5');
    await pressButton('Delete');

    expect(mockApi.history.delete).toHaveLength(1);
    expect(screen.queryByText('ps5')).toBeNull();
  });
});
