import type { Page } from '@playwright/test';
import { secondsInDay } from 'date-fns/constants';

import type { SearchRequest } from '../../src/api';
import {
  createSearch,
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const SEARCHES: SearchRequest[] = [
  { query: 'iphone 12', radiusMiles: 25, minProfitGBP: 30, sort: 'profit' },
  { query: 'ps5', radiusMiles: 15, minProfitGBP: 15, sort: 'roi' },
  {
    query: 'technics sl-1210 mk2 direct drive turntable with dust cover',
    radiusMiles: null,
    minProfitGBP: 0,
    sort: 'score',
  },
];

const createSearches = async (page: Page, token: string) => {
  for (const search of SEARCHES) {
    await createSearch(page, token, search);
  }
};

test('locked', async ({ page, openAppAs }) => {
  await openAppAs();
  await openTab(page, 'Searches');
  await captureScreen(page, 'searches-locked');
});

test('list', async ({ page, server, context, openAppAs }) => {
  const { token } = await openAppAs({ subscriptionDays: 30 });
  await createSearches(page, token);
  await server.advanceClock(60);
  await server.createCards(
    {},
    { title: 'PS5 disc console', soldMedianGBP: 400, askingGBP: 220 },
  );
  await openTab(page, 'Searches');
  await page.getByRole('switch', { name: 'iphone 12' }).click();
  const toast = getVisibleText(page, /We'll email new flips/);
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
  await captureScreen(page, 'searches');

  await context.setOffline(true);
  await captureScreen(page, 'searches-offline');

  await getButton(page, 'Edit ps5').click();
  await captureScreen(page, 'search-editor-edit');
  await getButton(page, 'Delete search').click();
  await captureScreen(page, 'search-editor-delete');
});

test('expired', async ({ page, server, openAppAs }) => {
  const { token } = await openAppAs({ subscriptionDays: 1 });
  await createSearches(page, token);
  await page.clock.setSystemTime(await server.advanceClock(2 * secondsInDay));
  await page.reload();
  await openTab(page, 'Searches');
  await getVisibleText(page, 'Your Plus plan has ended').waitFor();
  await captureScreen(page, 'searches-expired');
});

test('loading and timeout', async ({ page, openAppAs }) => {
  await page.route('**/api/searches', () => {});
  await openAppAs({ subscriptionDays: 30 });
  await openTab(page, 'Searches');
  await captureScreen(page, 'searches-loading');

  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'searches-error');
});

test('first search', async ({ page, openAppAs }) => {
  await openAppAs({ subscriptionDays: 30 });
  await openTab(page, 'Searches');
  await getButton(page, 'New search').waitFor();
  await captureScreen(page, 'searches-empty');

  await getButton(page, 'New search').click();
  await captureScreen(page, 'search-editor-new');

  await fillField(page, 'Radius', '250');
  await fillField(page, 'Minimum profit', '12,50');
  await getButton(page, 'Save search').click();
  await captureScreen(page, 'search-editor-invalid');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'search-editor-discard');
});
