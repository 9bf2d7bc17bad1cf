import { fillField, getButton, openTab } from './support/account-actions';
import { expect, test } from './support/fixtures';

test('a new search scrolls into view in a long list', async ({
  page,
  openAppAs,
}) => {
  await openAppAs({ subscriptionDays: 30 });
  await openTab(page, 'Searches');

  for (const query of ['ps5', 'makita', 'iphone', 'lego', 'brompton']) {
    await getButton(page, 'New search').click();
    await fillField(page, 'Item', query);
    await getButton(page, 'Save search').click();
  }

  await expect(getButton(page, 'Run brompton')).toBeInViewport();
});

test('a press inside the status sheet does not open its flip', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({});
  await openAppAs();
  await getButton(page, 'Save').click();
  await openTab(page, 'Saved');
  await getButton(page, 'Status: Saved').click();

  await page.getByRole('heading', { name: 'Change status' }).click();
  await getButton(page, 'Close').click();

  await expect(
    page.getByRole('heading', { name: 'Saved flips' }),
  ).toBeVisible();
});
