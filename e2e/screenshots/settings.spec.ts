import { getButton } from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const EMAIL = 'sam@example.com';

test('free user', async ({ page, openAppAs }) => {
  await openAppAs({ email: EMAIL, dailyFreeViewed: 3, unlockCredits: 2 });
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-free');

  await getButton(page, 'Privacy').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notices');

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-account');
});

test('subscriber', async ({ page, openAppAs }) => {
  await openAppAs({ email: EMAIL, subscriptionDays: 30 });
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-subscriber');

  await getButton(page, /^Default radius/).click();
  await captureScreen(page, 'settings-radius');
});

test('offline with a queued swipe', async ({
  page,
  server,
  context,
  openAppAs,
}) => {
  await server.createCards({});
  await page.route('**/api/swipes', route => route.abort());
  await openAppAs({ email: EMAIL });
  await getButton(page, 'Save').click();
  await getButton(page, 'Settings').click();
  await context.setOffline(true);
  await captureScreen(page, 'settings-offline');

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').waitFor();
  await captureScreen(page, 'settings-sign-out-warning');
});
