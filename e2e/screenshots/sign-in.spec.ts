import {
  fillField,
  finishOnboarding,
  getButton,
  getVisibleText,
  requestCode,
} from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('onboarding', async ({ page }) => {
  for (const pageNumber of [1, 2, 3]) {
    await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
    await page.getByRole('heading').click();
    await captureScreen(page, `onboarding-${pageNumber}`);
    await getButton(page, 'Continue').click();
  }
});

test('email', async ({ page, context }) => {
  await finishOnboarding(page);
  await captureScreen(page, 'sign-in');

  await fillField(page, 'Email', 'sam@example');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'sign-in-invalid');

  await fillField(page, 'Email', 'sam@example.com');
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-offline');

  await getButton(page, 'Send code').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sign-in-error');
});

test('code', async ({ page, server, context }) => {
  await finishOnboarding(page);
  await requestCode(page, 'sam@example.com');
  await fillField(page, 'Six-digit code', '482');
  await captureScreen(page, 'code');

  await fillField(page, 'Six-digit code', '482913');
  await getVisibleText(page, /isn't right/).waitFor();
  await captureScreen(page, 'code-wrong');

  await page.clock.setSystemTime(await server.advanceClock(300));
  await context.setOffline(true);
  await fillField(page, 'Six-digit code', '715204');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'code-error');
});

test('terms and privacy', async ({ page }) => {
  await finishOnboarding(page);
  for (const name of ['Terms', 'Privacy']) {
    await getButton(page, name).click();
    await captureScreen(page, `legal-${name.toLowerCase()}`);
    await getButton(page, 'Back').click();
  }
});
