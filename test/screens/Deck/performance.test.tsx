import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Image } from 'react-native';

import { DeckScreen } from '../../../src/screens/Deck/DeckScreen';
import type { TabScreenProps } from '../../../src/types/navigation.types';
import {
  advanceTime,
  buildCards,
  buildDeck,
  buildSubscriber,
  mockApi,
  renderScreen,
  returnToForeground,
} from '../../support';
import {
  dragCard,
  finishAnimations,
  getDeckRequests,
  getSentSwipes,
  getTopTitle,
  mockDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
  renderDeck,
} from '../../support/deck';

const PAGE_SIZE = 20;
const SWIPE_INTERVAL_MS = 150;

const countMountedCards = () =>
  screen.getAllByTestId('card-title', { includeHiddenElements: true }).length;

const replyAfter = (latencyMs: number, body: object) =>
  new Promise<[number, object]>(resolve =>
    setTimeout(() => resolve([200, body]), latencyMs),
  );

const mockPagedDeck = (latencyMs: number) => {
  const cards = buildCards(200);
  mockApi.onGet('/deck').reply(({ params }) => {
    const endIndex =
      Number(params.cursor ?? getSentSwipes().length) + PAGE_SIZE;
    const page = buildDeck({
      cards: cards.slice(endIndex - PAGE_SIZE, endIndex),
      nextCursor: String(endIndex),
    });
    return replyAfter(latencyMs, page);
  });
};

/** Fails at the first moment that no card is ready to be swiped. */
const saveCardsQuickly = async (cardCount: number) => {
  for (let index = 0; index < cardCount; index += 1) {
    fireEvent.press(screen.getByLabelText('Save'));
    await advanceTime(SWIPE_INTERVAL_MS);
  }
};

beforeEach(() => {
  mockDeck({ cards: buildCards(PAGE_SIZE) });
  mockSwipeRoutes();
});

test('dragging a card causes no React render', async () => {
  const onRender = jest.fn();
  const ProfiledDeck = (props: TabScreenProps<'Deck'>) => (
    <Profiler id="deck" onRender={onRender}>
      <DeckScreen {...props} />
    </Profiler>
  );
  await renderScreen(ProfiledDeck, {
    name: 'Deck',
    account: buildSubscriber(),
  });
  await finishAnimations();
  onRender.mockClear();

  await dragCard(120);

  expect(screen.getByTestId('swipe-indicator-right')).toHaveAnimatedStyle({
    opacity: 1,
  });
  expect(onRender).not.toHaveBeenCalled();
});

test('mounts three cards, also while one is leaving', async () => {
  await renderDeck();
  expect(countMountedCards()).toBe(3);

  await saveCardsQuickly(1);

  expect(
    screen.getByText('Item 1', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(getTopTitle()).toBe('Item 2');
  expect(countMountedCards()).toBe(3);
});

test('prefetches each photo after the mounted cards once', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch');
  await renderDeck();

  await pressButtonAndWait('Skip');

  expect(prefetch.mock.calls.map(([url]) => url)).toEqual(
    [4, 5, 6, 7, 8].map(rank => `https://photos.example/listing-${rank}.jpg`),
  );
});

test('50 quick swipes on a 2-second network neither wait nor get lost', async () => {
  mockPagedDeck(2000);
  mockApi.onPost('/swipes').reply(() => replyAfter(2000, {}));
  await renderDeck();
  await advanceTime(2100);

  await saveCardsQuickly(50);
  expect(getTopTitle()).toBe('Item 51');
  await advanceTime(50 * 2000);

  expect(getSentSwipes().map(swipe => swipe.listingId)).toEqual(
    buildCards(50).map(card => card.listingId),
  );
});

test('a refetch after several pages starts from the top and skips the swiped pages', async () => {
  mockPagedDeck(0);
  await renderDeck();
  await saveCardsQuickly(45);
  const earlierRequestCount = getDeckRequests().length;

  await returnToForeground();

  expect(
    getDeckRequests()
      .slice(earlierRequestCount)
      .map(params => params.cursor),
  ).toEqual([undefined, '65']);
});
