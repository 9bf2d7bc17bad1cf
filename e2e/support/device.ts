import type { Page } from '@playwright/test';

/** Restarts the app with no connection. Like an installed app, its own files still load. */
export const relaunchOffline = async (page: Page): Promise<void> => {
  await page.route(
    url => url.pathname.startsWith('/api/'),
    route => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {
      value: false,
      configurable: true,
    }),
  );
  await page.reload();
};
