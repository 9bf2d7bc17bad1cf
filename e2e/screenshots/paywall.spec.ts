import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

/** Serves a store whose `getProducts` returns the JavaScript `expression`. */
const replaceProducts = (page: Page, expression: string) =>
  page.route(/fake-billing\.service\.ts/, route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `export const createFakeBilling = () => ({ getProducts: () => ${expression} });`,
    }),
  );

test('daily limit', async ({ page, server, openAppAs }) => {
  await server.createCards({}, { title: 'Nintendo Switch OLED' });
  await openAppAs({ dailyFreeViewed: 9 });
  await getButton(page, 'Skip').click();
  await getButton(page, 'Unlock one flip for £0.99').waitFor();
  await captureScreen(page, 'paywall-daily-limit');

  await getButton(page, 'Unlock one flip for £0.99').click();
  await getButton(page, 'Approve purchase').click();
  await getVisibleText(page, '−£25.90').waitFor();
  await captureScreen(page, 'paywall-single-flip-success');
});

test('unlock', async ({ page, server, openAppAs }) => {
  await server.createCards({});
  await openAppAs();
  await getButton(page, 'Unlock').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await captureScreen(page, 'paywall-unlock');

  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Fail purchase').click();
  await captureScreen(page, 'paywall-store-error');

  await page.route('**/api/entitlements/verify', route => route.abort(), {
    times: 1,
  });
  await getButton(page, 'Retry').click();
  await getButton(page, 'Approve purchase').click();
  await getVisibleText(page, /pay twice/).waitFor();
  await captureScreen(page, 'paywall-unverified');

  await getButton(page, 'Retry').click();
  await getVisibleText(page, '−£25.90').waitFor();
  await captureScreen(page, 'paywall-success');
});

test('upgrade', async ({ page, context, openAppAs }) => {
  await openAppAs();
  await getButton(page, /^Sort/).click();
  await getButton(page, 'Start free trial').waitFor();
  await captureScreen(page, 'paywall-upgrade');

  await context.setOffline(true);
  await captureScreen(page, 'paywall-offline');
});

for (const [state, expression] of Object.entries({
  unavailable: 'Promise.resolve([])',
  loading: 'new Promise(() => {})',
  'prices-error': 'Promise.reject(new Error("store error"))',
})) {
  test(state, async ({ page, openAppAs }) => {
    await replaceProducts(page, expression);
    await openAppAs();
    await getButton(page, /^Sort/).click();
    await captureScreen(page, `paywall-${state}`);
  });
}
