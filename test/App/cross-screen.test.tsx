import { screen, userEvent } from '@testing-library/react-native';

import {
  buildAllowance,
  buildCardDetail,
  buildDeck,
  buildErrorBody,
  buildSubscriber,
  flushUpdates,
  mockApi,
  returnToForeground,
} from '../support';
import { getDeckRequests, mockFreeDeck } from '../support/deck';
import { renderApp } from '../support/render-app';
import { buildSearch } from '../support/search-builders';
import { pressButton } from '../support/user-actions';
import { mockSignedInRoutes } from './app-support';

const openTab = async (name: string) => {
  await userEvent.press(screen.getByLabelText(name));
  await flushUpdates();
};

beforeEach(mockSignedInRoutes);

test('Settings counts an opened card against the daily limit', async () => {
  mockFreeDeck(10);
  mockApi
    .onGet('/flips/listing-1')
    .reply(200, buildCardDetail({ allowance: buildAllowance(9) }));
  await renderApp();
  await pressButton(/^Item 1/);
  await pressButton('Back');

  await pressButton('Settings');

  expect(screen.getByLabelText('Flips left today: 9 of 10')).toBeOnTheScreen();
});

test('deleting the running search returns the deck to Best nearby', async () => {
  mockApi.onGet('/searches').reply(200, { items: [buildSearch()] });
  mockApi.onDelete('/searches/search-1').reply(204);
  await renderApp({ account: buildSubscriber() });
  await openTab('Searches');
  await pressButton('Run ps5');
  await openTab('Searches');
  await pressButton('Edit ps5');
  await pressButton('Delete search');
  mockApi
    .onGet('/deck')
    .reply(({ params }) =>
      params.search ? [404, buildErrorBody('not_found')] : [200, buildDeck()],
    );

  await pressButton('Delete');
  await openTab('Flips');

  expect(
    screen.queryByRole('button', { name: 'Back to Best nearby' }),
  ).toBeNull();
});

test('a return to the foreground does not run a search behind another tab', async () => {
  mockApi.onGet('/searches').reply(200, { items: [buildSearch()] });
  await renderApp({ account: buildSubscriber() });
  await openTab('Searches');
  await pressButton('Run ps5');
  await openTab('Searches');
  mockApi.resetHistory();

  await returnToForeground();

  expect(getDeckRequests()).toEqual([]);
});
