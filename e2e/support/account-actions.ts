import type { Page } from '@playwright/test';

import type { SearchRequest } from '../../src/api';
import { API_URL } from './addresses';
import type { TestServer } from './test-server';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Excludes the screens that stay mounted behind the current one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

export const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const finishOnboarding = async (page: Page) => {
  for (const pageNumber of [1, 2, 3]) {
    await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
    await getButton(page, 'Continue').click();
  }
};

export const requestCode = async (page: Page, email: string) => {
  await fillField(page, 'Email', email);
  await getButton(page, 'Send code').click();
  await getVisibleText(page, 'Check your email').waitFor();
};

/** Signs in from the Sign-in screen with the code that the server emails. */
export const signIn = async (page: Page, server: TestServer, email: string) => {
  await requestCode(page, email);
  const emails = await server.listEmails();
  const code = emails.at(-1)?.text.match(/\d{6}/)?.[0];
  await fillField(page, 'Six-digit code', code ?? '');
};

export const createSearch = (
  page: Page,
  token: string,
  search: SearchRequest,
) =>
  page.request.post(`${API_URL}/searches`, {
    data: search,
    headers: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
