import { createQueryClient } from '../../src/services/query-client.service';
import { queryKeys } from '../../src/services/query-keys';
import { startQueryPersistence } from '../../src/services/query-persistence.service';
import { createFakeServices } from '../support';

/** Stores `entries` in order and returns the client that the next launch restores. */
const persistAndRestore = async (
  ...entries: [readonly unknown[], unknown][]
) => {
  const services = createFakeServices();
  const queryClient = createQueryClient(services.crashReporter);
  const restoredClient = createQueryClient(services.crashReporter);
  await startQueryPersistence(queryClient, 'user-1', services);
  for (const [queryKey, data] of entries) {
    queryClient.setQueryData(queryKey, data);
    await jest.advanceTimersByTimeAsync(3000);
  }
  await startQueryPersistence(restoredClient, 'user-1', services);
  return restoredClient;
};

test('stores the first ten pages of a long list', async () => {
  const pages = Array.from({ length: 40 }, (_, index) => index);

  const client = await persistAndRestore([
    queryKeys.savedFlipList(null),
    { pages, pageParams: pages },
  ]);

  expect(client.getQueryData(queryKeys.savedFlipList(null))).toEqual({
    pages: pages.slice(0, 10),
    pageParams: pages.slice(0, 10),
  });
});

test('prefers an older deck to a newer card when both do not fit', async () => {
  const largeText = 'x'.repeat(1_000_000);

  const client = await persistAndRestore(
    [queryKeys.deck({}), largeText],
    [queryKeys.flip('listing-1'), largeText],
  );

  expect(
    client
      .getQueryCache()
      .getAll()
      .map(query => query.queryKey),
  ).toEqual([queryKeys.deck({})]);
});

test('does not store transient queries', async () => {
  const client = await persistAndRestore([
    queryKeys.locationPermission,
    'denied',
  ]);

  expect(client.getQueryData(queryKeys.locationPermission)).toBeUndefined();
});

test('measures the size limit in UTF-8 bytes', async () => {
  const client = await persistAndRestore([
    queryKeys.deck({}),
    '★'.repeat(700_000),
  ]);

  expect(client.getQueryCache().getAll()).toHaveLength(0);
});

test("prefers Best nearby to a search's newer deck when both do not fit", async () => {
  const largeText = 'x'.repeat(1_000_000);

  const client = await persistAndRestore(
    [queryKeys.deck({}), largeText],
    [queryKeys.deck({ search: 'search-1' }), largeText],
  );

  expect(client.getQueryState(queryKeys.deck({}))?.status).toBe('success');
});
