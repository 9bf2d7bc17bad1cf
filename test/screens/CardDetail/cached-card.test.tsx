import { screen } from '@testing-library/react-native';

import {
  buildCardDetail,
  buildDeck,
  buildErrorBody,
  buildValuation,
  getRequestBodies,
  mockApi,
  setOnline,
} from '../../support';
import { renderApp } from '../../support/render-app';
import { pressButton } from '../../support/user-actions';

const FLIP_URL = '/flips/listing-1';

const openTopCard = () => pressButton(/^Canon EOS 250D/);

beforeEach(() => {
  mockApi.onGet('/deck').reply(200, buildDeck());
  mockApi.onPost('/swipes').reply(200, {});
});

test("opens with the deck's figures before the response arrives", async () => {
  mockApi.onGet(FLIP_URL).reply(() => new Promise(() => {}));
  await renderApp();

  await openTopCard();

  expect(screen.getByText('You keep · 69.1% ROI')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading sales')).toBeOnTheScreen();
});

test('Save names the valuation that opening recomputed', async () => {
  const valuation = buildValuation({ id: 'valuation-2' });
  mockApi.onGet(FLIP_URL).reply(200, buildCardDetail({ valuation }));
  await renderApp();
  mockApi.onGet('/deck').reply(() => new Promise(() => {}));
  await openTopCard();

  await pressButton('Save');

  expect(getRequestBodies('post', '/swipes')).toMatchObject([
    { valuationId: 'valuation-2' },
  ]);
});

test('keeps the cached figures and offers Retry when the request fails', async () => {
  mockApi.onGet(FLIP_URL).reply(500);
  await renderApp();

  await openTopCard();

  expect(screen.getByText('You keep · 69.1% ROI')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('hides the figures of a card that the server has withdrawn', async () => {
  mockApi.onGet(FLIP_URL).reply(409, buildErrorBody('no_valuation'));
  await renderApp();

  await openTopCard();

  expect(screen.getByText('This flip has gone')).toBeOnTheScreen();
  expect(screen.queryByText(/You keep/)).toBeNull();
});

test('opens offline with the banner', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);

  await openTopCard();

  expect(screen.getByText('You keep · 69.1% ROI')).toBeOnTheScreen();
  expect(screen.getByText('Offline — prices may be stale')).toBeOnTheScreen();
});

test('a save made offline is sent on reconnection', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);
  await openTopCard();
  await pressButton('Save');
  expect(getRequestBodies('post', '/swipes')).toEqual([]);

  await setOnline(services, true);

  expect(getRequestBodies('post', '/swipes')).toMatchObject([
    { listingId: 'listing-1', direction: 'right' },
  ]);
});
