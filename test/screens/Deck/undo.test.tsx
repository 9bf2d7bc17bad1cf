import { screen } from '@testing-library/react-native';

import { buildCards, mockApi, returnToForeground } from '../../support';
import {
  getSentSwipes,
  getTopTitle,
  mockDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
  renderDeck,
} from '../../support/deck';

beforeEach(() => {
  mockDeck();
  mockSwipeRoutes();
});

test('is disabled before the first swipe', async () => {
  await renderDeck();

  expect(
    screen.getByRole('button', { name: 'Undo last swipe' }),
  ).toBeDisabled();
});

test('returns the card and deletes its swipe', async () => {
  await renderDeck();
  await pressButtonAndWait('Save');

  await pressButtonAndWait('Undo last swipe');

  expect(getTopTitle()).toBe('Item 1');
  expect(mockApi.history.delete).toMatchObject([
    { url: `/swipes/${getSentSwipes()[0].id}` },
  ]);
});

test('reverses several swipes, newest first', async () => {
  await renderDeck();
  await pressButtonAndWait('Save');
  await pressButtonAndWait('Skip');

  await pressButtonAndWait('Undo last swipe');
  expect(getTopTitle()).toBe('Item 2');
  await pressButtonAndWait('Undo last swipe');
  expect(getTopTitle()).toBe('Item 1');
});

test('works from the exhausted state', async () => {
  mockDeck({ cards: buildCards(1) });
  await renderDeck();
  await pressButtonAndWait('Skip');

  await pressButtonAndWait('Undo last swipe');

  expect(getTopTitle()).toBe('Item 1');
});

test('returns a card that a refetch has dropped, without waiting for another', async () => {
  await renderDeck();
  await pressButtonAndWait('Skip');
  mockDeck({ cards: buildCards(5).slice(1) });
  await returnToForeground();
  mockApi.onGet('/deck').timeout();

  await pressButtonAndWait('Undo last swipe');

  expect(getTopTitle()).toBe('Item 1');
});
