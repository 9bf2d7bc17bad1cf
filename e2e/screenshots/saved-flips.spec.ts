import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from '../support/account-actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  dragRowLeft,
  getPictureUrl,
  saveFlip,
  selectStatus,
} from '../support/flips';

const buildCardOptions = (
  title: string,
  picture: string,
  soldMedianGBP: number,
  askingGBP: number,
) => ({
  title,
  photoUrl: getPictureUrl(picture),
  soldMedianGBP,
  askingGBP,
});

test.describe('with saved flips', () => {
  test.beforeEach(async ({ page, server, openAppAs }) => {
    const [laptop, headphones, phone, gamesConsole, camera] =
      await server.createCards(
        buildCardOptions('MacBook Air M1 256GB', 'laptop', 420, 280),
        buildCardOptions('Sony WH-1000XM5 headphones', 'headphone', 165, 85),
        { description: 'Cracked screen.' },
        buildCardOptions('PS5 disc console', 'video-game', 335, 220),
        buildCardOptions('Canon EOS 250D + 18-55mm lens', 'camera', 345, 190),
      );
    const { token } = await openAppAs({ subscriptionDays: 30 });
    await saveFlip(page, token, laptop);
    await saveFlip(page, token, headphones, {
      status: 'sold',
      paidGBP: 75,
      soldGBP: 172,
      feesGBP: 22.32,
      postageGBP: 4.5,
    });
    await saveFlip(page, token, phone, { status: 'bought', paidGBP: 90 });
    await saveFlip(page, token, gamesConsole);
    await saveFlip(page, token, camera, { status: 'contacted' });
    await server.updateListing(laptop, { removed: true });
    await server.updateListing(gamesConsole, { askingGBP: 195 });
    await openTab(page, 'Saved');
    await getButton(page, /^Canon/).waitFor();
  });

  test('list', async ({ page, context }) => {
    await captureScreen(page, 'saved');

    await getButton(page, 'Status: Contacted').click();
    await captureScreen(page, 'saved-status');
    await getButton(page, 'Close').click();

    await dragRowLeft(page, getButton(page, /^iPhone/));
    await captureScreen(page, 'saved-swiped');
    await getButton(page, 'Delete').click();
    await captureScreen(page, 'saved-delete');
    await getButton(page, 'Keep it').click();

    await page.getByRole('radio', { name: 'Passed' }).click();
    await getButton(page, 'Show all flips').waitFor();
    await captureScreen(page, 'saved-empty-filter');

    await context.setOffline(true);
    await page.getByRole('radio', { name: 'Saved' }).click();
    await captureScreen(page, 'saved-offline');
  });

  test('detail', async ({ page }) => {
    for (const [title, name] of [
      [/^PS5/, 'price-drop'],
      [/^iPhone/, 'bought'],
      [/^Sony/, 'sold'],
      [/^MacBook/, 'unavailable'],
    ]) {
      await getButton(page, title).click();
      await captureScreen(page, `saved-detail-${name}`);
      await getButton(page, 'Back').click();
    }
  });

  test('forms', async ({ page }) => {
    await selectStatus(page, 'Contacted', 'Bought');
    await captureScreen(page, 'record-purchase');
    await getButton(page, 'Close').click();

    await selectStatus(page, 'Contacted', 'Sold');
    await captureScreen(page, 'record-sale');

    await fillField(page, 'Fees', '12,50');
    await getButton(page, 'Save sale').click();
    await captureScreen(page, 'record-sale-invalid');
  });
});

test('empty', async ({ page, openAppAs }) => {
  await openAppAs();
  await openTab(page, 'Saved');
  await getVisibleText(page, 'Nothing saved yet').waitFor();
  await captureScreen(page, 'saved-empty');
});

test('loading and timeout', async ({ page, openAppAs }) => {
  await page.route('**/api/saved-flips', () => {});
  await openAppAs();
  await openTab(page, 'Saved');
  await captureScreen(page, 'saved-loading');

  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'saved-error');
});
