import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture';
import { getTopCard, getTopTitle, startDrag } from '../support/deck';
import { expect, test } from '../support/fixtures';

const DECK_URL = /\/api\/deck/;
const SUBSCRIBER = { subscriptionDays: 30 };

const CAMERA = {
  title: 'Canon EOS 250D + 18-55mm lens',
  askingGBP: 190,
  soldMedianGBP: 345,
  photoUrl: `${API_URL}/samples/pictures/camera.jpg`,
};
const HEADPHONES = {
  title: 'Sony WH-1000XM5 headphones',
  askingGBP: 85,
  soldMedianGBP: 165,
  description: 'The left hinge is cracked.',
  photoUrl: `${API_URL}/samples/pictures/headphone.jpg`,
};
const CONSOLE = {
  title: 'Nintendo Switch OLED',
  askingGBP: 150,
  soldMedianGBP: 200,
  saleCount: 6,
  photoUrl: `${API_URL}/samples/pictures/video-game.jpg`,
};

const captureWhenVisible = async (
  page: Page,
  text: string | RegExp,
  name: string,
) => {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
};

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** Changes the fields of the real deck response. */
const patchDeck = (page: Page, patch: object) =>
  page.route(DECK_URL, async route => {
    const deck = await (await route.fetch()).json();
    await route.fulfill({ json: { ...deck, ...patch } });
  });

test('subscriber deck', async ({ page, server, openAppAs }) => {
  await server.createCards(CAMERA, HEADPHONES, CONSOLE);
  await openAppAs(SUBSCRIBER);
  await captureWhenVisible(page, CAMERA.title, 'deck');

  await startDrag(getTopCard(page), 100);
  await captureScreen(page, 'deck-dragging');
  await page.mouse.up();

  await clickButton(page, 'Sort: Flip score');
  await captureWhenVisible(page, 'Filter and sort', 'deck-filters');
});

test('free deck', async ({ page, context, server, openAppAs }) => {
  await server.createCards(HEADPHONES, CONSOLE);
  await openAppAs({ dailyFreeViewed: 3 });
  await captureWhenVisible(page, HEADPHONES.title, 'deck-free');

  await context.setOffline(true);
  await captureWhenVisible(page, /^Offline/, 'deck-offline');
  await context.setOffline(false);

  await page.route('**/api/swipes', route => route.abort());
  await clickButton(page, 'Save');
  await captureWhenVisible(page, /waiting to sync/, 'deck-queued');
  await page.unrouteAll();

  await clickButton(page, 'Skip');
  await expect(page.getByText(/waiting to sync/)).toBeHidden();
  await captureWhenVisible(page, /^No more flips here/, 'deck-exhausted');
});

test('card with every issue, a long title and large amounts', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({
    title:
      'Rolex Submariner 126610LN in excellent condition, hardly worn, great gift, collection only please, cash on collection',
    askingGBP: 10_250,
    soldMedianGBP: 28_499.99,
    saleCount: 4,
    description: 'The glass is cracked.',
    photoUrl: null,
    postedAt: new Date(Date.now() - 20 * 86_400_000).toISOString(),
  });
  await openAppAs();
  await expect(getTopTitle(page)).toBeVisible();
  await captureScreen(page, 'deck-extreme-card');
});

test('running search with a loss', async ({
  page,
  request,
  server,
  openAppAs,
}) => {
  await server.createCards({ ...CONSOLE, askingGBP: 210 });
  const { token } = await openAppAs(SUBSCRIBER);
  await request.post('/api/searches', {
    headers: { Authorization: `Bearer ${token}` },
    data: {
      query: 'switch oled',
      radiusMiles: null,
      minProfitGBP: 0,
      sort: 'score',
      alertsEnabled: false,
    },
    failOnStatusCode: true,
  });
  await page.getByRole('tab', { name: 'Searches' }).click();
  await captureWhenVisible(page, 'No profit just now', 'searches-loss');
  await page.getByRole('button', { name: /^Run/ }).click();
  await captureWhenVisible(page, /^Estimated loss/, 'deck-search');
});

test('daily limit', async ({ page, server, openAppAs }) => {
  await server.createCards(CAMERA);
  await openAppAs({ dailyFreeViewed: 10, unlockCredits: 1 });
  await captureWhenVisible(page, /today's 10 flips/, 'deck-daily-limit');
});

test('loading and timeout', async ({ page, server, openAppAs }) => {
  await server.createCards(CAMERA, HEADPHONES, CONSOLE);
  await page.route(DECK_URL, () => {});
  await openAppAs(SUBSCRIBER);
  await expect(
    page.getByRole('progressbar', { name: 'Loading flips' }),
  ).toBeVisible();
  await captureScreen(page, 'deck-loading');
  await captureWhenVisible(page, "Your flips didn't load", 'deck-error');

  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Canon'),
  );
  await page.route(DECK_URL, () => {});
  await page.reload();
  await captureWhenVisible(page, /^Slow connection/, 'deck-timeout');
});

test('new area', async ({ page, openAppAs }) => {
  await patchDeck(page, { isRefreshing: true });
  await openAppAs();
  await captureWhenVisible(page, 'Finding flips near you', 'deck-finding');
  await page.unrouteAll({ behavior: 'wait' });
});

test('outside the UK', async ({ page, context, request, openAppAs }) => {
  const { token } = await openAppAs();
  await request.put('/api/account/location', {
    headers: { Authorization: `Bearer ${token}` },
    data: { lat: 51.5, lng: -0.14 },
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.35, longitude: -6.26 });
  await page.reload();
  await captureWhenVisible(page, /^UK only$/, 'deck-uk-only');
});

test('error boundary', async ({ page, openAppAs }) => {
  await patchDeck(page, { cards: [{ listingId: 'malformed' }] });
  await openAppAs();
  await captureWhenVisible(page, 'Something went wrong', 'error-boundary');
});
