import {
  fillField,
  getButton,
  getVisibleText,
} from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const DUBLIN = { latitude: 53.35, longitude: -6.26 };
const LEEDS = { latitude: 53.8, longitude: -1.55 };

test.beforeEach(async ({ page, openAppAs }) => {
  await openAppAs({ hasLocation: false });
  await getButton(page, 'Use my location').waitFor();
});

test('explanation and postcode', async ({ page, context }) => {
  await captureScreen(page, 'location');

  await getButton(page, 'Enter a postcode').click();
  await fillField(page, 'Postcode', 'JE2 3AB');
  await getButton(page, 'Use this postcode').click();
  await getVisibleText(page, 'Only UK locations are supported').waitFor();
  await captureScreen(page, 'location-foreign-postcode');

  await context.setOffline(true);
  await getButton(page, 'Use this postcode').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'location-offline');
});

test('blocked permission', async ({ page }) => {
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Open phone settings').waitFor();
  await captureScreen(page, 'location-blocked');
});

test('outside the UK', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(DUBLIN);
  await getButton(page, 'Use my location').click();
  await getVisibleText(page, 'UK only').waitFor();
  await captureScreen(page, 'location-uk-only');
});

test('no position', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(null);
  await getButton(page, 'Use my location').click();
  await getVisibleText(page, "We couldn't find you").waitFor();
  await captureScreen(page, 'location-unavailable');
});

test('revoked permission', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(LEEDS);
  await getButton(page, 'Use my location').click();
  await getVisibleText(page, 'Best nearby').waitFor();

  await context.clearPermissions();
  await page.reload();
  await getVisibleText(page, /any more/).waitFor();
  await captureScreen(page, 'location-revoked');
});
