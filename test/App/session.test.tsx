import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorBody,
  buildSubscriber,
  createFakeServices,
  mockApi,
  returnToForeground,
} from '../support';
import {
  getSentSwipes,
  getTopTitle,
  mockDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
} from '../support/deck';
import { closeApp, launchApp, renderApp } from '../support/render-app';
import {
  getStoredText,
  mockSignedInRoutes,
  querySignInHeading,
  signInAs,
} from './app-support';

const OTHER_ACCOUNT = buildSubscriber({
  id: 'user-2',
  email: 'other@example.com',
});

const signOut = async () => {
  await pressButtonAndWait('Settings');
  await pressButtonAndWait('Sign out');
};

beforeEach(mockSignedInRoutes);

describe('launch', () => {
  test('keeps the splash screen while the session is being restored', async () => {
    const services = createFakeServices();
    services.tokenStore.getSession.mockReturnValue(new Promise(() => {}));

    await launchApp(services);

    expect(services.splash.hide).not.toHaveBeenCalled();
  });

  test('hides the splash screen over the deck of a stored session', async () => {
    const { services } = await renderApp({ account: buildSubscriber() });

    expect(services.splash.hide).toHaveBeenCalledTimes(1);
    expect(getTopTitle()).toBe('Item 1');
  });

  test('shows onboarding and requests nothing without a session', async () => {
    await renderApp({ account: null });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(mockApi.history.get).toEqual([]);
  });

  test('offers Retry when the account is neither cached nor reachable', async () => {
    const services = createFakeServices();
    await services.tokenStore.setSession({ userId: 'user-1', token: 'token' });
    mockApi.onGet('/account').timeout();
    await launchApp(services);
    mockApi.onGet('/account').reply(200, buildSubscriber());

    await pressButtonAndWait('Retry');

    expect(getTopTitle()).toBe('Item 1');
  });
});

describe('expired session with queued swipes', () => {
  const expireSession = async () => {
    const { services } = await renderApp({ account: buildSubscriber() });
    mockApi.onPost('/swipes').networkError();
    await pressButtonAndWait('Save');
    await pressButtonAndWait('Skip');
    mockApi.onPost('/swipes').reply(401, buildErrorBody('invalid_session'));
    await advanceTime(5000);
    mockSwipeRoutes();
    mockApi.resetHistory();
    return services;
  };

  test('returns to Sign-in and clears the token', async () => {
    const services = await expireSession();

    expect(screen.getByText(/You've been signed out/)).toBeOnTheScreen();
    expect(await services.tokenStore.getSession()).toBeNull();
  });

  test('sends them in order once the same user signs in', async () => {
    await expireSession();

    await signInAs(buildSubscriber());

    expect(getSentSwipes()).toMatchObject([
      { listingId: 'listing-1' },
      { listingId: 'listing-2' },
    ]);
  });

  test('does not send them for another user', async () => {
    await expireSession();

    await signInAs(OTHER_ACCOUNT);
    await advanceTime(60_000);

    expect(getTopTitle()).toBe('Item 1');
    expect(getSentSwipes()).toEqual([]);
  });

  test('shows another user neither the cached deck nor the queued saves', async () => {
    await expireSession();
    mockApi.onGet('/deck').timeout();

    await signInAs(OTHER_ACCOUNT);
    await pressButtonAndWait('Saved');

    expect(
      screen.queryByText(/^Item/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("removes the previous user's cached account when another signs in", async () => {
    const services = await expireSession();
    expect(getStoredText(services)).toContain('reseller@example.com');

    await signInAs(OTHER_ACCOUNT);

    expect(getStoredText(services)).not.toContain('reseller@example.com');
  });
});

describe('sign-out', () => {
  test('sends queued swipes before revoking the session', async () => {
    await renderApp({ account: buildSubscriber() });
    mockApi.onPost('/swipes').networkError();
    await pressButtonAndWait('Save');
    await advanceTime(35_000);
    mockSwipeRoutes();
    mockApi.resetHistory();

    await signOut();

    expect(mockApi.history.post.map(({ url }) => url)).toEqual([
      '/swipes',
      '/auth/sign-out',
    ]);
  });

  test('leaves nothing on the device, even after a throttled cache write', async () => {
    const { services } = await renderApp({ account: buildSubscriber() });
    await pressButtonAndWait('Save');

    await signOut();
    await advanceTime(5000);

    expect(services.storage.items.size).toBe(0);
    expect(await services.tokenStore.getSession()).toBeNull();
  });

  test("a late 401 for the old session does not end the next user's", async () => {
    mockApi
      .onPost('/auth/sign-out')
      .reply(
        () =>
          new Promise(resolve =>
            setTimeout(
              () => resolve([401, buildErrorBody('invalid_session')]),
              5000,
            ),
          ),
      );
    await renderApp({ account: buildSubscriber() });
    await signOut();
    await signInAs(OTHER_ACCOUNT);

    await advanceTime(5000);

    expect(getTopTitle()).toBe('Item 1');
  });
});

test('account deletion removes the cache and the queue', async () => {
  const { services } = await renderApp({ account: buildSubscriber() });
  mockApi.onPost('/swipes').networkError();
  mockApi.onDelete('/account').reply(204);
  await pressButtonAndWait('Save');

  await pressButtonAndWait('Settings');
  await pressButtonAndWait('Delete account');
  await pressButtonAndWait('Delete everything');
  await advanceTime(5000);

  expect(services.storage.items.size).toBe(0);
});

describe('keychain failure', () => {
  const keychainError = new Error('keychain unavailable');

  test('on reading leads to Sign-in', async () => {
    const services = createFakeServices();
    services.tokenStore.getSession.mockRejectedValue(keychainError);

    await launchApp(services);

    expect(screen.getByText(/couldn't read your sign-in/)).toBeOnTheScreen();
    expect(services.splash.hide).toHaveBeenCalled();
  });

  test('on writing still signs the user in, with a notice', async () => {
    const services = createFakeServices();
    services.tokenStore.getSession.mockRejectedValue(keychainError);
    services.tokenStore.setSession.mockRejectedValue(keychainError);
    await launchApp(services);

    await signInAs(buildSubscriber());

    expect(getTopTitle()).toBe('Item 1');
    expect(screen.getByText(/sign in again next time/)).toBeOnTheScreen();
  });

  test('on deleting does not restore the session at the next launch', async () => {
    const { services } = await renderApp({ account: buildSubscriber() });
    services.tokenStore.clearSession.mockRejectedValue(keychainError);
    await signOut();
    expect(querySignInHeading()).toBeOnTheScreen();

    await closeApp();
    await launchApp(services);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});

test('returning to the foreground refreshes the deck', async () => {
  mockDeck({ cards: [] });
  await renderApp({ account: buildSubscriber() });
  mockDeck();

  await returnToForeground();

  expect(getTopTitle()).toBe('Item 1');
});
