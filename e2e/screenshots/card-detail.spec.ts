import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import type { DeckResponse } from '../../src/api';
import { getButton, getVisibleText } from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openTopCard } from '../support/flips';

const scrollToText = (page: Page, text: string | RegExp) =>
  getVisibleText(page, text).evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );

test('evidence', async ({ page, server, openAppAs }) => {
  await server.enableSamples();
  await page.route(/\/api\/deck/, async route => {
    const deck: DeckResponse = await (await route.fetch()).json();
    const cards = deck.cards.filter(({ listing }) =>
      listing.title.startsWith('Canon EOS'),
    );
    await route.fulfill({ json: { ...deck, cards } });
  });
  await openAppAs({ subscriptionDays: 30 });
  await page.getByTestId('top-card').waitFor({ timeout: 90_000 });
  await openTopCard(page);
  await page.getByLabel('Recent sales').waitFor();
  await captureScreen(page, 'detail');

  await scrollToText(page, 'Median');
  await captureScreen(page, 'detail-evidence');

  await scrollToText(page, 'Where it is');
  await captureScreen(page, 'detail-seller');
  await page.unrouteAll({ behavior: 'wait' });
});

test('long title, five issues and a five-digit price', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({
    title:
      'iPhone 12 128GB in lovely condition, always kept safe and well looked after, cash on collection only please, thank you',
    soldMedianGBP: 24_500.5,
    askingGBP: 10_250,
    saleCount: 3,
    description: 'Cracked screen and iCloud locked.',
    photoUrl: null,
    postedAt: subDays(new Date(), 20).toISOString(),
  });
  await openAppAs({ subscriptionDays: 30 });
  await openTopCard(page);
  await captureScreen(page, 'detail-extreme');

  await scrollToText(page, /^The seller mentions a fault/);
  await captureScreen(page, 'detail-issues');

  await scrollToText(page, /^Why it scores/);
  await captureScreen(page, 'detail-extreme-score');
});

test('locked and offline', async ({ page, context, server, openAppAs }) => {
  await server.createCards({ description: 'Cracked screen.' });
  await openAppAs({ unlockCredits: 2 });
  await openTopCard(page);
  await captureScreen(page, 'detail-locked');

  await context.setOffline(true);
  await captureScreen(page, 'detail-offline');
});

test('loading and timeout', async ({ page, server, openAppAs }) => {
  await server.createCards({});
  await page.route('**/api/flips/*', () => {});
  await openAppAs({ subscriptionDays: 30 });
  await openTopCard(page);
  await captureScreen(page, 'detail-loading');

  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'detail-error');
});

for (const [code, status, buttonName] of [
  ['no_valuation', 409, 'Back to flips'],
  ['daily_limit_reached', 403, 'See Plus'],
] as const) {
  test(code, async ({ page, server, openAppAs }) => {
    await server.createCards({});
    await page.route('**/api/flips/*', route =>
      route.fulfill({ status, json: { code } }),
    );
    await openAppAs();
    await getButton(page, /Flip score \d/).click();
    await getButton(page, buttonName).waitFor();
    await captureScreen(page, `detail-${code.replaceAll('_', '-')}`);
  });
}
