import type { Page } from '@playwright/test';
import { addDays, format, parseISO } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';

import {
  createSearch,
  fillField,
  finishOnboarding,
  getButton,
  getVisibleText,
  openTab,
  signIn,
} from './support/account-actions';
import { dragAndRelease, getTopCard, getTopTitle } from './support/deck';
import { relaunchOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { openTopCard } from './support/flips';

const HOME_LATITUDE = 51.50101;
const SWIPE_DISTANCE = 190;
const MILES_PER_DEGREE_LATITUDE = 69.09;

const getLatitudeAt = (distanceMiles: number) =>
  HOME_LATITUDE + distanceMiles / MILES_PER_DEGREE_LATITUDE;

const dragTopCard = (page: Page, direction: 'left' | 'right') =>
  dragAndRelease(
    getTopCard(page),
    direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE,
  );

const expectExhaustedDeck = (page: Page) =>
  expect(getVisibleText(page, /^No more flips here/)).toBeVisible();

test('1. a postcode loads a 10-mile deck when location is denied', async ({
  page,
  server,
}) => {
  await server.createCards(
    { title: 'iPhone 12 64GB', lat: getLatitudeAt(9) },
    { title: 'Nintendo Switch OLED', lat: getLatitudeAt(11) },
  );
  await page.goto('/');
  await finishOnboarding(page);
  await signIn(page, server, 'new@example.com');

  // The browser context grants no geolocation permission.
  await getButton(page, 'Use my location').click();
  await fillField(page, 'Postcode', 'SW1A 1AA');
  await getButton(page, 'Use this postcode').click();

  await expect(getButton(page, /^Radius: 10 miles/)).toBeVisible();
  await expect(getTopCard(page)).toContainText('iPhone 12 64GB');
  await dragTopCard(page, 'left');
  await expectExhaustedDeck(page);
});

test('2. a right swipe saves the flip with the same profit', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({ askingGBP: 120 });
  await openAppAs();
  await expect(getTopCard(page)).toContainText('+£49.10');

  const swipeResponse = page.waitForResponse('**/api/swipes');
  await dragTopCard(page, 'right');
  expect((await swipeResponse).ok()).toBe(true);
  await openTab(page, 'Saved');

  await expect(getButton(page, /iPhone 12.*\+£49\.10/)).toBeVisible();
  await expect(getButton(page, 'Status: Saved')).toBeVisible();
});

test('3. card detail shows a profit of £69.10 and an ROI of 69.1%', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({ soldMedianGBP: 200, askingGBP: 100 });
  await openAppAs({ subscriptionDays: 30 });

  await openTopCard(page);

  for (const text of [
    '£200.00',
    '−£100.00',
    /12\.8% \+ 30p/,
    '−£25.90',
    '−£5.00',
    'You keep · 69.1% ROI',
    '+£69.10',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('4. the paywall appears on swiping past the tenth free card', async ({
  page,
  server,
  openAppAs,
}) => {
  const cards = Array.from({ length: 12 }, (_, index) => ({
    askingGBP: 100 + index * 5,
    sellerDisplay: `Seller ${index}`,
  }));
  await server.createCards(...cards);
  await openAppAs();

  for (let remainingCount = 10; remainingCount > 0; remainingCount--) {
    await expect(
      getButton(page, `${remainingCount} of 10 left today`),
    ).toBeVisible();
    await dragTopCard(page, 'left');
  }

  await expect(getVisibleText(page, "That's your 10 for today")).toBeVisible();
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(
    getVisibleText(page, "You've seen today's 10 flips"),
  ).toBeVisible();
});

test('5. one credit reveals the fees and postage', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({});
  await openAppAs({ unlockCredits: 1 });
  await expect(getTopCard(page)).toContainText('+£69.10');
  await expect(getTopCard(page)).not.toContainText(/£25\.90|£5/);

  await getButton(page, 'Unlock').click();

  await expect(getTopCard(page)).toContainText('Fees−£25.90');
  await expect(getTopCard(page)).toContainText('Postage−£5');
  await getButton(page, 'Settings').click();
  await expect(page.getByLabel('Unlock credits: 0')).toBeVisible();
});

test('6. a search shows only PS5s within 25 miles that make £30 or more', async ({
  page,
  server,
  openAppAs,
}) => {
  // A £400 sale leaves £339.50 after fees and medium-parcel postage.
  const ps5Card = { title: 'PS5 disc console', soldMedianGBP: 400 };
  await server.createCards(
    { ...ps5Card, askingGBP: 250, lat: getLatitudeAt(24) },
    { ...ps5Card, askingGBP: 280, title: 'PlayStation 5 disc console' },
    { ...ps5Card, askingGBP: 309.5, lat: getLatitudeAt(1) },
    { ...ps5Card, askingGBP: 309.51, lat: getLatitudeAt(2) },
    { ...ps5Card, askingGBP: 380, lat: getLatitudeAt(3) },
    { ...ps5Card, askingGBP: 200, lat: getLatitudeAt(26) },
    { title: 'iPhone 12 64GB' },
  );
  await openAppAs({ subscriptionDays: 30 });

  await openTab(page, 'Searches');
  await getButton(page, 'New search').click();
  await fillField(page, 'Item', 'ps5');
  await fillField(page, 'Radius', '25');
  await fillField(page, 'Minimum profit', '30');
  await getButton(page, 'Save search').click();
  await getButton(page, 'Run ps5').click();

  for (const expectedProfit of ['+£89.50', '+£59.50', '+£30.00']) {
    await expect(getTopCard(page)).toContainText(expectedProfit);
    await expect(getTopTitle(page)).toHaveText(/^PS5\b/);
    await dragTopCard(page, 'left');
  }
  await expectExhaustedDeck(page);
});

test('7. a free user sees Searches locked, with Upgrade', async ({
  page,
  openAppAs,
}) => {
  await openAppAs();

  await openTab(page, 'Searches');

  await expect(getVisibleText(page, 'Search for what you know')).toBeVisible();
  await expect(getButton(page, 'New search')).toHaveCount(0);
  await getButton(page, 'Upgrade').click();
  await expect(getButton(page, 'Start free trial')).toBeVisible();
});

test('8. the copied message offers £135 at the chosen time', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({ askingGBP: 150 });
  const collectionDay = addDays(parseISO(await server.advanceClock(0)), 3);
  await openAppAs();
  await openTopCard(page);
  await getButton(page, 'Message seller').click();

  await getButton(page, /^Collection:/).click();
  await page
    .getByTestId('date-time-input')
    .fill(`${format(collectionDay, 'yyyy-MM-dd')}T16:45`);
  await getButton(page, 'Done').click();
  await getButton(page, 'Copy').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(
      `Hi, is this still available? I could offer £135 and collect on ${format(
        collectionDay,
        'EEE',
      )} 16:45.`,
    );
});

test('9. "cracked screen" adds the faulty chip and costs 15 points', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards(
    { description: 'Good screen', sellerDisplay: 'Seller 1' },
    { description: 'cracked screen', sellerDisplay: 'Seller 2' },
  );
  await openAppAs();
  await expect(getButton(page, /Flip score 67/)).toBeVisible();
  await expect(getTopCard(page)).not.toContainText('May be faulty');
  await dragTopCard(page, 'left');
  await expect(getTopCard(page)).toContainText('May be faulty');

  await openTopCard(page);

  await expect(getVisibleText(page, 'May be faulty').first()).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Flip score 52 out of 100' }),
  ).toBeVisible();
});

test('10. an offline relaunch shows the cached deck and disables swiping', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({ id: 'cached-listing' });
  await openAppAs();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('cached-listing'),
  );

  await relaunchOffline(page);

  await expect(
    getVisibleText(page, 'Offline — prices may be stale'),
  ).toBeVisible();
  await expect(getTopCard(page)).toContainText('+£69.10');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(getButton(page, 'Skip')).toBeDisabled();
  await dragTopCard(page, 'right');
  await openTab(page, 'Saved');
  await expect(
    getVisibleText(page, 'Swipe right on a flip to keep it here.'),
  ).toBeVisible();
  await openTab(page, 'Flips');
  await expect(getTopCard(page)).toContainText('+£69.10');
});

test('11. expiry locks the sort and greys out saved searches', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({});
  const { token } = await openAppAs({ subscriptionDays: 1 });
  await createSearch(page, token, {
    query: 'iphone',
    radiusMiles: 25,
    minProfitGBP: 0,
    sort: 'roi',
  });
  await expect(getButton(page, 'Sort: Flip score')).toBeVisible();
  await openTab(page, 'Searches');
  await expect(getButton(page, 'Run iphone')).toBeEnabled();

  await page.clock.setSystemTime(await server.advanceClock(2 * secondsInDay));
  await page.reload();

  await getButton(page, 'Sort: Flip score, locked').click();
  await expect(getVisibleText(page, 'Find more with Plus')).toBeVisible();
  await getButton(page, 'Close').click();
  await openTab(page, 'Searches');
  await expect(getButton(page, 'Upgrade')).toBeVisible();
  await expect(getButton(page, 'Run iphone')).toBeDisabled();
  await expect(getVisibleText(page, 'iphone')).toHaveCSS(
    'color',
    'rgb(102, 102, 102)',
  );
});

test('12. a deleted account has no saved flips on signing in again', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({});
  const { email } = await openAppAs();
  const swipeResponse = page.waitForResponse('**/api/swipes');
  await getButton(page, 'Save').click();
  expect((await swipeResponse).ok()).toBe(true);
  await openTab(page, 'Saved');
  await expect(getButton(page, 'Status: Saved')).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();
  await signIn(page, server, email);
  await getButton(page, 'Enter a postcode').click();
  await fillField(page, 'Postcode', 'SW1A 1AA');
  await getButton(page, 'Use this postcode').click();

  await expect(getTopCard(page)).toContainText('+£69.10');
  await openTab(page, 'Saved');
  await expect(
    getVisibleText(page, 'Swipe right on a flip to keep it here.'),
  ).toBeVisible();
});
