import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { UpdateSavedFlipRequest } from '../../src/api';
import { fillField, getButton } from './account-actions';
import { API_URL } from './addresses';

export const getPictureUrl = (name: string) =>
  `${API_URL}/samples/pictures/${name}.jpg`;

export const openTopCard = async (page: Page) => {
  await page
    .getByTestId('top-card')
    .getByRole('button', { name: /Flip score/ })
    .click();
  await getButton(page, 'Message seller').waitFor();
};

/** Saves a listing through the API, then applies `changes` to its saved flip. */
export const saveFlip = async (
  page: Page,
  token: string,
  listingId: string,
  changes: UpdateSavedFlipRequest = {},
) => {
  const callApi = async (method: string, path: string, data?: object) => {
    const response = await page.request.fetch(API_URL + path, {
      method,
      data,
      headers: { Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    });
    return response.json();
  };
  const id = randomUUID();
  const { valuation } = await callApi('GET', `/flips/${listingId}`);
  await callApi('POST', '/swipes', {
    id,
    listingId,
    valuationId: valuation.id,
    direction: 'right',
  });
  await callApi('PATCH', `/saved-flips/${id}`, changes);
};

export const selectStatus = async (
  page: Page,
  currentStatus: string,
  newStatus: string,
) => {
  await getButton(page, `Status: ${currentStatus}`).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: newStatus })
    .click();
};

export const dragRowLeft = async (page: Page, row: Locator) => {
  await row.hover();
  const { x, y, width } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + 10, { steps: 10 });
  await page.mouse.up();
};

export const submitCheck = async (page: Page, title: string, price: string) => {
  await fillField(page, 'Item', title);
  await fillField(page, 'Asking price', price);
  await getButton(page, 'Check profit').click();
};
