import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import type { DeckResponse } from '../../src/api';
import { DeckScreen } from '../../src/screens/Deck/DeckScreen';
import type { TabParamList } from '../../src/types/navigation.types';
import {
  advanceTime,
  buildAccount,
  buildAllowance,
  buildCards,
  buildDeck,
  buildEntitlement,
  buildSubscriber,
  flushUpdates,
  getRequestBodies,
  mockApi,
  type RenderOptions,
  renderScreen,
} from '.';
import { pressButton } from './user-actions';

const ANIMATION_DURATION_MS = 300;

export const mockSwipeRoutes = () => {
  mockApi.onPost('/swipes').reply(200, { savedFlipId: null, allowance: null });
  mockApi.onDelete(/^\/swipes\//).reply(204);
};

export const mockDeck = (overrides: Partial<DeckResponse> = {}) => {
  mockApi
    .onGet('/deck')
    .reply(200, buildDeck({ cards: buildCards(5), ...overrides }));
};

export const mockFreeDeck = (
  remaining: number,
  overrides: Partial<DeckResponse> = {},
) =>
  mockDeck({
    cards: buildCards(remaining, { locked: true }),
    allowance: buildAllowance(remaining),
    hasNextFlip: true,
    ...overrides,
  });

/** Renders the deck for a subscriber unless `account` says otherwise. */
export const renderDeck = (
  options: RenderOptions & { params?: TabParamList['Deck'] } = {},
) =>
  renderScreen(DeckScreen, {
    name: 'Deck',
    account: buildSubscriber(),
    ...options,
  });

export const renderFreeDeck = (unlockCredits = 0) =>
  renderDeck({
    account: buildAccount({ entitlement: buildEntitlement({ unlockCredits }) }),
  });

export const getTopTitle = () =>
  screen.queryByTestId('card-title')?.props.children;

export const getSentSwipes = () => getRequestBodies('post', '/swipes');

export const getDeckRequests = () =>
  mockApi.history.get
    .filter(({ url }) => url === '/deck')
    .map(({ params }) => params);

export const finishAnimations = async () => {
  await flushUpdates();
  await advanceTime(ANIMATION_DURATION_MS);
  await flushUpdates();
};

/** Presses a button and waits for the card animation that it starts. */
export const pressButtonAndWait = async (name: string | RegExp) => {
  await pressButton(name);
  await finishAnimations();
};

/** Drags the top card without releasing it, and returns the function that releases it. */
export const dragCard = async (
  translationX: number,
  listingId = 'listing-1',
) => {
  const gesture = createGestureController(`swipe-gesture-${listingId}`);
  act(() => {
    gesture.begin();
    gesture.activate({ translationX: 0 });
  });
  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    act(() =>
      gesture.update({
        translationX: translationX * fraction,
        translationY: 0,
      }),
    );
    await advanceTime(17);
  }
  return (velocityX = 0) =>
    act(async () => gesture.end({ translationX, velocityX }));
};

export const swipeCard = async (translationX: number, velocityX = 0) => {
  const releaseCard = await dragCard(translationX);
  await releaseCard(velocityX);
  await finishAnimations();
};
