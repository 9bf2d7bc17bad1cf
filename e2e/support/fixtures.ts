import { test as baseTest, expect } from '@playwright/test';

import {
  createTestServer,
  type TestServer,
  type UserOptions,
} from './test-server';

interface Fixtures {
  server: TestServer;
  /** Creates a user and opens the app with that user's session. */
  openAppAs: (options?: UserOptions) => ReturnType<TestServer['createUser']>;
}

export const test = baseTest.extend<Fixtures>({
  server: [
    async ({ request, page }, provideFixture) => {
      const server = createTestServer(request);
      await page.clock.setSystemTime(await server.resetState());
      const pageErrors: Error[] = [];
      page.on('pageerror', error => pageErrors.push(error));

      await provideFixture(server);

      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],

  openAppAs: ({ page, server }, provideFixture) =>
    provideFixture(async (options = {}) => {
      const user = await server.createUser(options);
      // Any document on the preview's origin gives access to its storage.
      await page.goto('/api/health');
      await page.evaluate(
        ({ userId, token }) =>
          localStorage.setItem(
            'preview/session',
            JSON.stringify({ userId, token }),
          ),
        user,
      );
      await page.goto('/');
      return user;
    }),
});

export { expect };
