import type { APIRequestContext } from '@playwright/test';

import { API_URL } from './addresses';

export interface UserOptions {
  email?: string;
  /** Negative for an expired subscription. Omitted for a free user. */
  subscriptionDays?: number;
  unlockCredits?: number;
  dailyFreeViewed?: number;
  /** Defaults to true, at SW1A 1AA. */
  hasLocation?: boolean;
}

/** The defaults give an iPhone 12 at SW1A 1AA: median £200, asking £100, score 67. */
export interface CardOptions {
  id?: string;
  title?: string;
  askingGBP?: number;
  soldMedianGBP?: number;
  saleCount?: number;
  description?: string;
  sellerDisplay?: string;
  photoUrl?: string | null;
  lat?: number;
  postedAt?: string;
}

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string | null;
  attachments: string[];
}

/** A client for the control routes in server/tests/browser_server. */
export const createTestServer = (request: APIRequestContext) => {
  const callRoute = async (method: string, path: string, data?: object) => {
    const response = await request.fetch(`${API_URL}/test/${path}`, {
      method,
      data,
      failOnStatusCode: true,
      maxRetries: 2,
    });
    return response.json();
  };

  return {
    /** Deletes all data and returns the server's time: noon today in the UK. */
    resetState: (): Promise<string> => callRoute('POST', 'reset'),
    /** Returns the server's new time. */
    advanceClock: (seconds: number): Promise<string> =>
      callRoute('POST', 'clock', { seconds }),
    createUser: (
      options: UserOptions,
    ): Promise<{ userId: string; token: string; email: string }> =>
      callRoute('POST', 'users', options),
    /** Stores and values the listings, and returns their IDs. */
    createCards: (...cards: CardOptions[]): Promise<string[]> =>
      callRoute('POST', 'cards', cards),
    createSales: (title: string, pricesGBP: number[]): Promise<void> =>
      callRoute('POST', 'sales', { title, pricesGBP }),
    updateListing: (
      listingId: string,
      changes: { askingGBP?: number; removed?: boolean },
    ): Promise<void> => callRoute('PATCH', `listings/${listingId}`, changes),
    /** Makes the sources return the development samples, which the worker then loads. */
    enableSamples: (): Promise<void> => callRoute('POST', 'samples'),
    listEmails: (): Promise<Email[]> => callRoute('GET', 'emails'),
  };
};

export type TestServer = ReturnType<typeof createTestServer>;
