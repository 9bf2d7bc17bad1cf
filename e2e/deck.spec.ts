import type { APIRequestContext } from '@playwright/test';

import { dragAndRelease, getTopCard, getTopTitle } from './support/deck';
import { expect, test } from './support/fixtures';

const FIRST_CARD = { title: 'iPhone 12', askingGBP: 90 };
const SECOND_CARD = { title: 'Nintendo Switch OLED', askingGBP: 110 };
const THIRD_CARD = { title: 'Sony WH-1000XM5', askingGBP: 130 };

const listSavedTitles = async (request: APIRequestContext, token: string) => {
  const response = await request.get('/api/saved-flips', {
    headers: { Authorization: `Bearer ${token}` },
  });
  return (await response.json()).items.map(
    (flip: { title: string }) => flip.title,
  );
};

test.describe('with three cards', () => {
  let token: string;

  test.beforeEach(async ({ page, server, openAppAs }) => {
    await server.createCards(FIRST_CARD, SECOND_CARD, THIRD_CARD);
    ({ token } = await openAppAs({ unlockCredits: 1 }));
    await expect(getTopTitle(page)).toHaveText(FIRST_CARD.title);
  });

  test('dragging right saves and dragging left skips', async ({
    page,
    request,
  }) => {
    await dragAndRelease(getTopCard(page), -160);
    await expect(getTopTitle(page)).toHaveText(SECOND_CARD.title);
    await dragAndRelease(getTopCard(page), 160);

    await expect(getTopTitle(page)).toHaveText(THIRD_CARD.title);
    await expect
      .poll(() => listSavedTitles(request, token))
      .toEqual([SECOND_CARD.title]);
  });

  test('a short drag that starts on a button presses nothing', async ({
    page,
  }) => {
    for (const name of [/^Save$/, /^Skip$/, /^Unlock$/, /^iPhone 12/]) {
      await dragAndRelease(getTopCard(page).getByRole('button', { name }), -60);
    }

    // Hovering waits until the card has returned to rest.
    await getTopCard(page).hover();
    await expect(getTopTitle(page)).toHaveText(FIRST_CARD.title);
    await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
    await expect(page.getByText('10 of 10 left today')).toBeVisible();
  });

  test('undo returns the card and removes its saved flip, but not the view', async ({
    page,
    request,
  }) => {
    await dragAndRelease(getTopCard(page), 160);
    await expect.poll(() => listSavedTitles(request, token)).toHaveLength(1);

    await page.getByRole('button', { name: 'Undo last swipe' }).click();

    await expect(getTopTitle(page)).toHaveText(FIRST_CARD.title);
    await expect.poll(() => listSavedTitles(request, token)).toEqual([]);
    await expect(page.getByText('9 of 10 left today')).toBeVisible();
  });

  test('a swipe whose response is dropped is applied once', async ({
    page,
    request,
  }) => {
    await page.route(
      '**/api/swipes',
      async route => {
        await route.fetch();
        await route.abort('connectionreset');
      },
      { times: 1 },
    );
    const retryResponse = page.waitForResponse('**/api/swipes');

    await page.getByRole('button', { name: 'Save', exact: true }).click();

    expect(await (await retryResponse).json()).toMatchObject({
      allowance: { remaining: 9 },
    });
    expect(await listSavedTitles(request, token)).toEqual([FIRST_CARD.title]);
  });

  test('swipes queued when the app closes are applied in order at the next launch', async ({
    page,
    request,
  }) => {
    await page.route('**/api/swipes', route =>
      route.abort('connectionrefused'),
    );
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(getTopTitle(page)).toHaveText(SECOND_CARD.title);
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('2 swipes waiting to sync')).toBeVisible();

    await page.goto('about:blank');
    await page.unrouteAll();
    await page.goto('/');

    await expect(getTopTitle(page)).toHaveText(THIRD_CARD.title);
    await expect
      .poll(() => listSavedTitles(request, token))
      .toEqual([SECOND_CARD.title, FIRST_CARD.title]);
  });
});

test('"Finding flips near you" fills in by itself', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.enableSamples();

  await openAppAs();

  await expect(page.getByText('Finding flips near you')).toBeVisible();
  await expect(getTopCard(page)).toBeVisible({ timeout: 90_000 });
});

test('follows a theme change that arrives during a resize', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards(FIRST_CARD);
  await openAppAs();
  await expect(getTopTitle(page)).toBeVisible();

  await Promise.all([
    page.setViewportSize({ width: 320, height: 568 }),
    page.emulateMedia({ colorScheme: 'dark' }),
  ]);

  await expect(page.getByRole('heading', { name: 'Best nearby' })).toHaveCSS(
    'color',
    'rgb(245, 245, 245)',
  );
});
