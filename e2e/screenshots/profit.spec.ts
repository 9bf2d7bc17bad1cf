import type { Page } from '@playwright/test';
import { formatISO, subMonths } from 'date-fns';

import { getButton, getVisibleText, openTab } from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { saveFlip } from '../support/flips';

// One sale a month, going back from today.
const SALE_PRICES_GBP = [260, 215, 235, 105, 190, 170];

const openProfit = async (page: Page) => {
  await openTab(page, 'Saved');
  await getButton(page, /Made this tax year|Track your real profit/).click();
};

test('summary', async ({ page, context, server, openAppAs }) => {
  const { token } = await openAppAs({ subscriptionDays: 30 });
  for (const [ageMonths, soldGBP] of SALE_PRICES_GBP.entries()) {
    const [listingId] = await server.createCards({});
    const soldOn = formatISO(subMonths(new Date(), ageMonths), {
      representation: 'date',
    });
    await saveFlip(page, token, listingId, {
      status: 'sold',
      paidGBP: 95,
      feesGBP: 26,
      postageGBP: 4.5,
      soldGBP,
      soldOn,
    });
  }
  const [unsoldListingId] = await server.createCards({});
  await saveFlip(page, token, unsoldListingId, {
    status: 'bought',
    paidGBP: 90,
  });
  await openTab(page, 'Saved');
  await getButton(page, 'Status: Bought').waitFor();
  await captureScreen(page, 'profit-banner');

  await openProfit(page);
  await captureScreen(page, 'profit');

  await getVisibleText(page, 'Latest sales').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profit-months');

  await context.setOffline(true);
  await getButton(page, 'Email my records (CSV)').click();
  await captureScreen(page, 'profit-offline');
});

test('loading, timeout and empty', async ({ page, server, openAppAs }) => {
  const [listingId] = await server.createCards({});
  await page.route('**/api/profit', () => {});
  const { token } = await openAppAs();
  await saveFlip(page, token, listingId);
  await openProfit(page);
  await captureScreen(page, 'profit-loading');

  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'profit-error');

  await page.unroute('**/api/profit');
  await getButton(page, 'Retry').click();
  await getVisibleText(page, 'No sales this tax year').waitFor();
  await captureScreen(page, 'profit-empty');
});
