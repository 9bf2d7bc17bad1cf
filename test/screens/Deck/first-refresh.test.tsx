import { screen } from '@testing-library/react-native';

import { advanceTime, buildCards, flushUpdates } from '../../support';
import { getTopTitle, mockDeck, renderDeck } from '../../support/deck';

const POLL_INTERVAL_MS = 2000;

const waitForPoll = async () => {
  await advanceTime(POLL_INTERVAL_MS);
  await flushUpdates();
};

beforeEach(async () => {
  mockDeck({ cards: [], isRefreshing: true });
  await renderDeck();
  mockDeck({ cards: buildCards(5).slice(3), isRefreshing: true });
  await waitForPoll();
});

test('withholds the cards of an unfinished first refresh', () => {
  expect(screen.getByText('Finding flips near you')).toBeOnTheScreen();
});

test('starts from the best card when the refresh ends', async () => {
  mockDeck();

  await waitForPoll();

  expect(getTopTitle()).toBe('Item 1');
});

test('shows the cards so far after 30 seconds', async () => {
  await advanceTime(28_000);

  expect(getTopTitle()).toBe('Item 4');
});
