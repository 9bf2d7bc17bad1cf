import type { Locator, Page } from '@playwright/test';

// A pause before the release brings the velocity to zero, so the drag is not a flick.
const PAUSE_DURATION_MS = 150;

export const getTopCard = (page: Page): Locator => page.getByTestId('top-card');

export const getTopTitle = (page: Page): Locator =>
  getTopCard(page).getByTestId('card-title');

/** Presses the mouse on `target` and moves it horizontally, without releasing it. */
export const startDrag = async (
  target: Locator,
  distanceX: number,
): Promise<void> => {
  const page = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const [endX, endY] = [x + width / 2 + distanceX, y + height / 2];
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 10 });
  await page.waitForTimeout(PAUSE_DURATION_MS);
  await page.mouse.move(endX, endY + 1);
};

export const dragAndRelease = async (
  target: Locator,
  distanceX: number,
): Promise<void> => {
  await startDrag(target, distanceX);
  await target.page().mouse.up();
};
