import { screen } from '@testing-library/react-native';

import { getUserStorageKey } from '../../src/services/user-storage.service';
import {
  buildAccount,
  buildSavedFlip,
  buildSubscriber,
  type FakeServices,
  getRequestBodies,
  mockApi,
  returnToForeground,
  SESSION_TOKEN,
  setOnline,
} from '../support';
import {
  getDeckRequests,
  getSentSwipes,
  getTopTitle,
  mockFreeDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
} from '../support/deck';
import { closeApp, launchApp, renderApp } from '../support/render-app';
import { selectOption } from '../support/user-actions';
import { getStoredText, mockSignedInRoutes } from './app-support';

const CACHE_KEY = getUserStorageKey('user-1', 'query-cache');

let services: FakeServices;

const withholdResponses = () => {
  mockApi.reset();
  mockApi.onAny().reply(() => new Promise(() => {}));
};

const relaunchOffline = async () => {
  await closeApp();
  services.network.setOnline(false);
  await launchApp(services);
};

const editStoredCache = (edit: (text: string) => string) =>
  services.storage.items.set(
    CACHE_KEY,
    edit(services.storage.items.get(CACHE_KEY)!),
  );

const silenceConsole = () => {
  jest.mocked(console.error).mockImplementation();
  jest.mocked(console.warn).mockImplementation();
};

beforeEach(async () => {
  mockSignedInRoutes();
  ({ services } = await renderApp({ account: buildSubscriber() }));
});

describe('cache', () => {
  test('shows the deck before any response', async () => {
    await closeApp();
    withholdResponses();

    await launchApp(services);

    expect(getTopTitle()).toBe('Item 1');
  });

  test('shows the deck offline, with its banner and swiping disabled', async () => {
    await relaunchOffline();

    expect(screen.getByText('Offline — prices may be stale')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('does not show a swiped card again', async () => {
    await pressButtonAndWait('Skip');

    await relaunchOffline();

    expect(getTopTitle()).toBe('Item 2');
  });

  test('holds saved flips that were never opened', async () => {
    mockApi
      .onGet('/saved-flips')
      .reply(200, { items: [buildSavedFlip()], nextCursor: null });
    await returnToForeground();

    await relaunchOffline();
    await pressButtonAndWait('Saved');

    expect(screen.getByText('Canon EOS 250D')).toBeOnTheScreen();
  });

  test('keeps a deck whose last refetch failed', async () => {
    mockApi.onGet('/deck').timeout();
    await returnToForeground();

    await relaunchOffline();

    expect(getTopTitle()).toBe('Item 1');
  });

  test('does not store the token of a failed request', async () => {
    mockApi.onGet('/deck').reply(500);
    await returnToForeground();

    await closeApp();

    expect(getStoredText(services)).toContain('Item 1');
    expect(getStoredText(services)).not.toContain(SESSION_TOKEN);
  });

  test('is corrected when the subscription has expired', async () => {
    await closeApp();
    mockApi.onGet('/account').reply(200, buildAccount());
    mockFreeDeck(10);

    await launchApp(services);

    expect(
      screen.getByRole('button', { name: 'Sort: Flip score, locked' }),
    ).toBeOnTheScreen();
  });

  test('of another format version is discarded', async () => {
    await closeApp();
    editStoredCache(text =>
      JSON.stringify({ ...JSON.parse(text), buster: '0' }),
    );
    mockApi.onGet('/deck').timeout();

    await launchApp(services);

    expect(screen.getByText("Your flips didn't load")).toBeOnTheScreen();
  });
});

describe('queue', () => {
  const queueSwipes = async () => {
    mockApi.onPost('/swipes').networkError();
    await pressButtonAndWait('Save');
    await pressButtonAndWait('Skip');
    await pressButtonAndWait('Save');
  };

  const restoreServer = () => {
    mockSwipeRoutes();
    mockApi.resetHistory();
  };

  test('is sent in order after the app was closed', async () => {
    await queueSwipes();
    screen.unmount();
    restoreServer();

    await launchApp(services);

    expect(getSentSwipes().map(swipe => swipe.listingId)).toEqual([
      'listing-1',
      'listing-2',
      'listing-3',
    ]);
  });

  test('shows its saves in Saved flips', async () => {
    await queueSwipes();

    await relaunchOffline();
    await pressButtonAndWait('Saved');

    expect(
      screen.getAllByText(/^Item/).map(title => title.props.children),
    ).toEqual(['Item 3', 'Item 1']);
  });

  test('takes a save from Card detail offline and sends it on reconnection', async () => {
    await relaunchOffline();
    await pressButtonAndWait(/^Item 1/);
    await pressButtonAndWait('Save');
    expect(getSentSwipes()).toEqual([]);

    await setOnline(services, true);

    expect(getSentSwipes()).toMatchObject([
      { listingId: 'listing-1', direction: 'right' },
    ]);
  });

  test('survives a truncated query cache', async () => {
    await queueSwipes();
    await closeApp();
    editStoredCache(text => text.slice(0, 100));
    restoreServer();
    silenceConsole();

    await launchApp(services);

    expect(getSentSwipes()).toHaveLength(3);
    expect(getTopTitle()).toBe('Item 4');
  });
});

test('an unverified purchase is sent at the next launch', async () => {
  await closeApp();
  services.storage.items.set(
    getUserStorageKey('user-1', 'pending-credit-receipt'),
    JSON.stringify({ version: 1, value: 'receipt-1' }),
  );
  mockApi
    .onPost('/entitlements/verify')
    .reply(200, buildSubscriber().entitlement);

  await launchApp(services);
  await returnToForeground();

  expect(getRequestBodies('post', '/entitlements/verify')).toEqual([
    { receipt: 'receipt-1' },
  ]);
});

describe('cached data that breaks rendering', () => {
  beforeEach(async () => {
    await closeApp();
    editStoredCache(text => text.replaceAll('"issues":[]', '"issues":null'));
    silenceConsole();
    await launchApp(services);
  });

  test('is reported', () => {
    expect(services.crashReporter.captureError).toHaveBeenCalledWith(
      expect.any(TypeError),
    );
  });

  test('leaves a way back to the deck', async () => {
    await pressButtonAndWait('Back to Quidflip');

    expect(getTopTitle()).toBe('Item 1');
  });
});

test('keeps the filters of Best nearby', async () => {
  await pressButtonAndWait(/^Sort:/);
  await selectOption('ROI');
  await pressButtonAndWait('Show flips');
  await closeApp();
  mockApi.resetHistory();

  await launchApp(services);

  expect(getDeckRequests()).toEqual([
    { radius: 10, sort: 'roi', minProfit: 5 },
  ]);
});
