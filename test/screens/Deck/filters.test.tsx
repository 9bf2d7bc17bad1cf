import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  buildAccount,
  buildCards,
  buildDeck,
  buildErrorBody,
  flushUpdates,
  mockApi,
  returnToForeground,
} from '../../support';
import {
  getDeckRequests,
  getTopTitle,
  mockDeck,
  mockFreeDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
  renderDeck,
} from '../../support/deck';
import { selectOption } from '../../support/user-actions';

const SEARCH_DECK = buildDeck({
  filters: {
    searchId: 'search-1',
    name: 'ps5',
    radiusMiles: 25,
    sort: 'profit',
    minProfitGBP: 30,
  },
});

const renderSearch = (searchReply: [number, object] = [200, SEARCH_DECK]) => {
  mockApi
    .onGet('/deck')
    .reply(({ params }) => (params.search ? searchReply : [200, buildDeck()]));
  return renderDeck({ params: { searchId: 'search-1' } });
};

const applyFilters = async (...optionNames: string[]) => {
  await pressButtonAndWait(/^Sort:/);
  for (const name of optionNames) {
    await selectOption(name);
  }
  await pressButtonAndWait('Show flips');
};

beforeEach(() => {
  mockDeck();
  mockSwipeRoutes();
});

describe('Best nearby', () => {
  test('requests the radius, sort and minimum profit chosen in the header', async () => {
    await renderDeck();

    await applyFilters('Whole UK', 'ROI', '£30');

    expect(getDeckRequests().at(-1)).toEqual({
      radius: 'uk',
      sort: 'roi',
      minProfit: 30,
    });
  });

  test('starts from the best card after a change of sort', async () => {
    await renderDeck();
    mockDeck({ cards: buildCards(5).reverse() });

    await applyFilters('ROI');

    expect(getTopTitle()).toBe('Item 5');
  });

  test('does not undo a swipe made under other filters', async () => {
    await renderDeck();
    await pressButtonAndWait('Skip');

    await applyFilters('£100');

    expect(
      screen.getByRole('button', { name: 'Undo last swipe' }),
    ).toBeDisabled();
  });
});

describe('running search', () => {
  test('shows its name and filters', async () => {
    await renderSearch();

    expect(screen.getByRole('heading', { name: 'ps5' })).toBeOnTheScreen();
    for (const name of [
      'Radius: 25 miles',
      'Sort: Profit',
      'Minimum profit: £30+',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('closes to Best nearby, which keeps its own filters', async () => {
    await renderSearch();
    await applyFilters('ROI');

    await pressButtonAndWait('Back to Best nearby');

    expect(
      screen.getByRole('heading', { name: 'Best nearby' }),
    ).toBeOnTheScreen();
    expect(getDeckRequests().at(-1)).toEqual({});
  });

  test("closes on Android's back action", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { navigationRef, getCurrentRoute } = await renderDeck();
    act(() => navigationRef.setParams({ searchId: 'search-1' }));
    const handleBack = addListener.mock.lastCall![1] as () => boolean;

    await act(async () => handleBack());
    await flushUpdates();
    platform.restore();

    expect(getCurrentRoute()).toMatchObject({
      name: 'Deck',
      params: { searchId: undefined },
    });
  });

  test('closes when the search has been deleted', async () => {
    await renderSearch([404, buildErrorBody('not_found')]);

    expect(
      screen.getByRole('heading', { name: 'Best nearby' }),
    ).toBeOnTheScreen();
  });

  test('gives way to the locked free deck when the subscription expires', async () => {
    await renderSearch();
    mockApi.onGet('/account').reply(200, buildAccount());
    mockFreeDeck(10);

    await returnToForeground();

    expect(getDeckRequests().at(-1)).toEqual({});
    expect(
      screen.getByRole('button', { name: 'Sort: Flip score, locked' }),
    ).toBeOnTheScreen();
  });
});
