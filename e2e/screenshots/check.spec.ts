import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { submitCheck } from '../support/flips';

test('locked', async ({ page, openAppAs }) => {
  await openAppAs();
  await openTab(page, 'Check');
  await captureScreen(page, 'check-locked');
});

test('checks', async ({ page, context, server, openAppAs }) => {
  await server.enableSamples();
  await openAppAs({ subscriptionDays: 30 });
  await page.getByTestId('top-card').waitFor({ timeout: 90_000 });
  await openTab(page, 'Check');
  await getVisibleText(page, /^Spotted something/).waitFor();
  await captureScreen(page, 'check-empty');

  await fillField(page, 'Item', 'ninten');
  await page.getByLabel('Suggestions').waitFor();
  await captureScreen(page, 'check-suggestions');

  for (const [title, price, name] of [
    ['PS5 disc console', '330', 'loss'],
    ['Olympus Trip 35 film camera', '30', 'profit'],
  ]) {
    await submitCheck(page, title, price);
    await getButton(page, 'Record as bought').waitFor();
    await captureScreen(page, `check-result-${name}`);
    await getButton(page, 'Back').click();
  }

  await submitCheck(page, 'Nintendo', '40');
  await getButton(page, /No price/).waitFor();
  await captureScreen(page, 'check-no-valuation');

  await getButton(page, 'Clear').click();
  await context.setOffline(true);
  await captureScreen(page, 'check-offline');
});

test('loading and errors', async ({ page, openAppAs }) => {
  await page.route('**/api/checks', () => {});
  await openAppAs({ subscriptionDays: 30 });
  await openTab(page, 'Check');
  await submitCheck(page, 'PS5 disc console', '200');
  await captureScreen(page, 'check-loading');

  await getVisibleText(page, /^This is taking too long/).waitFor();
  await captureScreen(page, 'check-error');
});
