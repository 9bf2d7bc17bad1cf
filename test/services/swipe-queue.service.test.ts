import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '../../src/services/api.service';
import { openSwipeQueue } from '../../src/services/swipe-queue.service';
import { createSwipeStorage } from '../../src/services/swipe-storage.service';
import { createSwipeSync } from '../../src/services/swipe-sync.service';
import type { Swipe } from '../../src/services/swipe.types';
import { getUserStorageKey } from '../../src/services/user-storage.service';
import {
  buildCard,
  buildErrorBody,
  createFakeServices,
  type FakeServices,
  getRequestBodies,
  mockApi,
} from '../support';

const QUEUE_KEY = getUserStorageKey('user-1', 'swipe-queue');

let services: FakeServices;

const openQueue = () =>
  openSwipeQueue({
    storage: createSwipeStorage(services.storage, 'user-1'),
    sync: createSwipeSync(createApiClient(''), new QueryClient()),
    onStorageError: services.crashReporter.captureError,
  });

const buildSwipe = (id: string): Swipe => ({
  id,
  direction: 'right',
  card: buildCard(),
  swipedAt: '2027-01-09T12:00:00Z',
});

const getSentIds = () =>
  getRequestBodies('post', '/swipes').map(({ id }) => id);

beforeEach(() => {
  // Cancels the retries of the previous test's queue.
  jest.clearAllTimers();
  services = createFakeServices();
  mockApi.onPost('/swipes').reply(200, {});
  mockApi.onDelete().reply(204);
});

test('sends one request at a time', async () => {
  mockApi.onPost('/swipes').reply(() => new Promise(() => {}));
  const queue = await openQueue();

  queue.enqueueSwipe(buildSwipe('a'));
  queue.enqueueSwipe(buildSwipe('b'));
  queue.flush();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentIds()).toEqual(['a']);
});

test('repeats a swipe with the same ID after a dropped response, before the next', async () => {
  mockApi.onPost('/swipes').timeout();
  const queue = await openQueue();
  queue.enqueueSwipe(buildSwipe('a'));
  queue.enqueueSwipe(buildSwipe('b'));
  await queue.flush();

  mockApi.onPost('/swipes').reply(200, {});
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentIds()).toEqual(['a', 'a', 'b']);
});

test('doubles the retry delay up to 30 seconds', async () => {
  const startTimeMs = Date.now();
  const attemptSeconds: number[] = [];
  mockApi.onPost('/swipes').reply(() => {
    attemptSeconds.push((Date.now() - startTimeMs) / 1000);
    return [503];
  });
  const queue = await openQueue();

  queue.enqueueSwipe(buildSwipe('a'));
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test.each([
  [401, buildErrorBody('invalid_session')],
  [429, buildErrorBody('rate_limited')],
  [500, buildErrorBody('internal_error')],
  [403, '<html>Sign in to this network</html>'],
])('keeps a swipe after a %d with the body %j', async (status, body) => {
  mockApi.onPost('/swipes').reply(status, body);
  const queue = await openQueue();

  queue.enqueueSwipe(buildSwipe('a'));

  expect(await queue.flush()).toBe(false);
  expect(queue.getState().operations).toHaveLength(1);
});

test('a refused swipe does not block the next one', async () => {
  mockApi
    .onPost('/swipes')
    .reply(({ data }) =>
      JSON.parse(data).id === 'a'
        ? [404, buildErrorBody('not_found')]
        : [200, {}],
    );
  const queue = await openQueue();

  queue.enqueueSwipe(buildSwipe('a'));
  queue.enqueueSwipe(buildSwipe('b'));

  expect(await queue.flush()).toBe(true);
  expect(getSentIds()).toEqual(['a', 'b']);
});

test('sends an undo after its unsent swipe', async () => {
  const queue = await openQueue();

  queue.enqueueSwipe(buildSwipe('a'));
  queue.enqueueUndo('a');
  await queue.flush();

  expect(mockApi.history.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'post /swipes',
    'delete /swipes/a',
  ]);
});

describe('past the daily limit', () => {
  beforeEach(() => {
    mockApi.onPost('/swipes').reply(403, buildErrorBody('daily_limit_reached'));
  });

  test('a save is kept across a restart', async () => {
    const queue = await openQueue();
    queue.enqueueSwipe(buildSwipe('a'));
    await queue.flush();
    await queue.stop();

    const reopenedQueue = await openQueue();

    expect(reopenedQueue.getState().deferredSaves).toEqual([buildSwipe('a')]);
  });

  test('an undone save is not kept', async () => {
    const queue = await openQueue();

    queue.enqueueSwipe(buildSwipe('a'));
    queue.enqueueUndo('a');
    await queue.flush();

    expect(queue.getState().deferredSaves).toEqual([]);
  });
});

describe('storage', () => {
  test('carries a format version', async () => {
    const queue = await openQueue();

    queue.enqueueSwipe(buildSwipe('a'));
    await queue.stop();

    expect(JSON.parse(services.storage.items.get(QUEUE_KEY)!).version).toBe(1);
  });

  test.each([
    '{"version":1,"val',
    'null',
    '{"version":1,"value":{"operations":[{}]}}',
  ])('opens empty over the corrupt record %s', async text => {
    services.storage.items.set(QUEUE_KEY, text);

    const queue = await openQueue();

    expect(queue.getState().operations).toEqual([]);
  });

  test('a write failure is reported and the swipe is still sent', async () => {
    const storageError = new Error('disk full');
    services.storage.setItem.mockRejectedValue(storageError);
    const queue = await openQueue();

    queue.enqueueSwipe(buildSwipe('a'));
    await queue.flush();

    expect(getSentIds()).toEqual(['a']);
    expect(services.crashReporter.captureError).toHaveBeenCalledWith(
      storageError,
    );
  });

  test('a response that arrives after stop writes nothing', async () => {
    mockApi
      .onPost('/swipes')
      .reply(
        () =>
          new Promise(resolve => setTimeout(() => resolve([200, {}]), 1000)),
      );
    const queue = await openQueue();
    queue.enqueueSwipe(buildSwipe('a'));
    await queue.stop();
    services.storage.items.clear();

    await jest.advanceTimersByTimeAsync(2000);

    expect(services.storage.items.size).toBe(0);
  });
});
