import { fireEvent, screen } from '@testing-library/react-native';

import type { AccountResponse } from '../../src/api';
import { type FakeServices, flushUpdates, mockApi } from '../support';
import { mockDeck, mockSwipeRoutes, pressButtonAndWait } from '../support/deck';

export const mockSignedInRoutes = () => {
  mockDeck();
  mockSwipeRoutes();
  mockApi.onGet('/saved-flips').reply(200, { items: [], nextCursor: null });
  mockApi.onPost('/auth/sign-out').reply(204);
};

/** Signs in from the Sign-in screen. */
export const signInAs = async (account: AccountResponse) => {
  mockApi.onPost('/auth/code').reply(204);
  mockApi
    .onPost('/auth/verify')
    .reply(200, { token: `token-of-${account.id}`, account });
  mockApi.onGet('/account').reply(200, account);

  fireEvent.changeText(screen.getByLabelText('Email'), account.email);
  await pressButtonAndWait('Send code');
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123456');
  await flushUpdates();
};

export const querySignInHeading = () =>
  screen.queryByText('Sign in or sign up');

export const getStoredText = (services: FakeServices) =>
  [...services.storage.items.values()].join();
