import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const ANIMATION_DURATION_MS = 350;

/** Saves the current screen to screenshots/ at each size and in each theme. */
export const captureScreen = async (
  page: Page,
  name: string,
): Promise<void> => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
};
