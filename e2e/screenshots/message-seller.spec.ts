import { fillField, getButton } from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openTopCard } from '../support/flips';

test('offer', async ({ page, context, server, openAppAs }) => {
  await server.createCards({ soldMedianGBP: 345, askingGBP: 190 });
  await page.route('**/contact', route => route.abort());
  await openAppAs({ subscriptionDays: 30 });
  await openTopCard(page);
  await getButton(page, 'Message seller').click();
  await captureScreen(page, 'message');

  await context.setOffline(true);
  await captureScreen(page, 'message-offline');
  await context.setOffline(false);

  await fillField(page, 'Your offer', '£1,250.50');
  await captureScreen(page, 'message-invalid');

  await fillField(page, 'Your offer', '165');
  await getButton(page, 'Copy').click();
  await getButton(page, 'Open listing').click();
  await getButton(page, 'Open it anyway').waitFor();
  await captureScreen(page, 'message-error');

  await getButton(page, 'Open it anyway').click();
  await captureScreen(page, 'listing-browser');
});

test('free item', async ({ page, server, openAppAs }) => {
  await server.createCards({ askingGBP: 0, description: 'Free to collector.' });
  await openAppAs();
  await openTopCard(page);
  await getButton(page, 'Message seller').click();
  await captureScreen(page, 'message-no-offer');
});
