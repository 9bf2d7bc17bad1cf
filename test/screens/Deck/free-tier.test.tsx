import { act, screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns';

import { updateDeckCard } from '../../../src/services/deck-cache.service';
import {
  advanceTime,
  buildAccount,
  buildCardDetail,
  buildCards,
  buildEntitlement,
  buildErrorBody,
  buildSubscriber,
  flushUpdates,
  getRequestBodies,
  mockApi,
  returnToForeground,
} from '../../support';
import {
  getSentSwipes,
  getTopTitle,
  mockDeck,
  mockFreeDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
  renderFreeDeck,
} from '../../support/deck';

beforeEach(mockSwipeRoutes);

describe('allowance', () => {
  beforeEach(() => mockFreeDeck(7));

  test('falls before the server answers', async () => {
    mockApi.onPost('/swipes').reply(() => new Promise(() => {}));
    await renderFreeDeck();

    await pressButtonAndWait('Skip');

    expect(screen.getByText('6 of 10 left today')).toBeOnTheScreen();
  });

  test('does not count a swipe twice after a refetch', async () => {
    await renderFreeDeck();
    await pressButtonAndWait('Skip');
    mockFreeDeck(6, { cards: buildCards(7).slice(1) });

    await returnToForeground();

    expect(screen.getByText('6 of 10 left today')).toBeOnTheScreen();
  });

  test('is neither restored by an undo nor used by the repeated swipe', async () => {
    await renderFreeDeck();
    await pressButtonAndWait('Skip');

    await pressButtonAndWait('Undo last swipe');
    expect(screen.getByText('6 of 10 left today')).toBeOnTheScreen();
    await pressButtonAndWait('Save');
    expect(screen.getByText('6 of 10 left today')).toBeOnTheScreen();
  });

  test('counts an opened and then swiped card once', async () => {
    const { queryClient } = await renderFreeDeck();

    act(() => updateDeckCard(queryClient, buildCardDetail()));
    await flushUpdates();
    expect(screen.getByText('6 of 10 left today')).toBeOnTheScreen();
    await pressButtonAndWait('Save');
    expect(screen.getByText('6 of 10 left today')).toBeOnTheScreen();
  });
});

describe('daily limit', () => {
  test('the tenth swipe is recorded and opens the paywall', async () => {
    mockFreeDeck(1);
    const { getCurrentRoute } = await renderFreeDeck();

    await pressButtonAndWait('Save');

    expect(getSentSwipes()).toHaveLength(1);
    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'daily_limit', hasNextFlip: true },
    });
  });

  test('the paywall stays closed once dismissed', async () => {
    mockFreeDeck(1);
    const { getCurrentRoute, navigationRef } = await renderFreeDeck();
    await pressButtonAndWait('Save');

    act(() => navigationRef.goBack());
    await flushUpdates();

    expect(getCurrentRoute()?.name).toBe('Deck');
  });

  test('a launch at the limit explains it without the paywall', async () => {
    mockFreeDeck(0);

    await renderFreeDeck();

    expect(screen.getByText("You've seen today's 10 flips")).toBeOnTheScreen();
  });

  test('a single flip is not offered when there is none', async () => {
    mockFreeDeck(0, { hasNextFlip: false });

    await renderFreeDeck(1);

    expect(screen.queryByRole('button', { name: /one more flip/ })).toBeNull();
  });

  test('a credit reveals the next card', async () => {
    mockFreeDeck(0);
    await renderFreeDeck(1);
    mockApi
      .onPost('/unlocks')
      .reply(200, { card: buildCardDetail(), unlockCredits: 0 });
    mockFreeDeck(0, { cards: buildCards(1, { viewed: true }) });

    await pressButtonAndWait('Use a credit for one more flip');

    expect(getTopTitle()).toBe('Item 1');
  });

  test('new cards arrive at midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-01-09T23:58:00Z'));
    mockFreeDeck(0);
    await renderFreeDeck();
    const entitlement = buildEntitlement({
      dailyResetAt: '2027-01-11T00:00:00Z',
    });
    mockApi.onGet('/account').reply(200, buildAccount({ entitlement }));
    mockFreeDeck(10);

    await advanceTime(milliseconds({ minutes: 2 }));
    await flushUpdates();

    expect(screen.getByText('10 of 10 left today')).toBeOnTheScreen();
  });
});

describe('a save past a limit that another device reached', () => {
  const saveBeyondLimit = async () => {
    mockFreeDeck(5);
    const result = await renderFreeDeck();
    const entitlement = buildEntitlement({ dailyFreeViewed: 10 });
    mockApi.onGet('/account').reply(200, buildAccount({ entitlement }));
    mockApi.onPost('/swipes').reply(403, buildErrorBody('daily_limit_reached'));
    mockFreeDeck(0);
    await pressButtonAndWait('Save');
    return result;
  };

  test('is explained and opens the paywall', async () => {
    const { getCurrentRoute } = await saveBeyondLimit();

    expect(
      screen.getByText(/We'll save “Item 1” when you have more/),
    ).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Paywall');
  });

  test('is sent again after an upgrade', async () => {
    await saveBeyondLimit();
    const [refusedSwipe] = getSentSwipes();
    mockApi.onGet('/account').reply(200, buildSubscriber());
    mockSwipeRoutes();
    mockDeck();

    await returnToForeground();

    expect(getSentSwipes()).toEqual([refusedSwipe, refusedSwipe]);
  });
});

describe('locks', () => {
  beforeEach(() => mockFreeDeck(7));

  test.each(['Radius: 10 miles, locked', 'Sort: Flip score, locked'])(
    '"%s" opens the paywall',
    async name => {
      const { getCurrentRoute } = await renderFreeDeck();

      await pressButtonAndWait(name);

      expect(getCurrentRoute()).toMatchObject({
        name: 'Paywall',
        params: { reason: 'upgrade' },
      });
    },
  );

  test('Unlock without a credit opens the paywall for that listing', async () => {
    const { getCurrentRoute } = await renderFreeDeck();

    await pressButtonAndWait('Unlock');

    expect(getCurrentRoute()?.params).toEqual({
      reason: 'unlock',
      listingId: 'listing-1',
    });
  });

  test('Unlock with a credit shows the fees and the remaining credits', async () => {
    mockApi
      .onPost('/unlocks')
      .reply(200, { card: buildCardDetail(), unlockCredits: 0 });
    await renderFreeDeck(1);

    await pressButtonAndWait('Unlock');

    expect(screen.getByText('−£25.90')).toBeOnTheScreen();
    expect(screen.getByText('Unlocked. 0 credits left.')).toBeOnTheScreen();
  });

  test('a retry after a dropped response reuses the unlock ID', async () => {
    mockApi.onPost('/unlocks').timeout();
    await renderFreeDeck(2);

    await pressButtonAndWait('Unlock');
    await pressButtonAndWait('Unlock');

    const [firstRequest, secondRequest] = getRequestBodies('post', '/unlocks');
    expect(secondRequest).toEqual({
      id: firstRequest.id,
      listingId: 'listing-1',
    });
  });
});
