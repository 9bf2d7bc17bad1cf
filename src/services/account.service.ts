import { type QueryClient, queryOptions } from '@tanstack/react-query';

import {
  type AccountResponse,
  type Allowance,
  type EntitlementResponse,
  getAccount,
} from '../api';
import type { Client } from '../api/client';
import { queryKeys } from './query-keys';

// Bounds the request rate when the device's clock is ahead of the server's.
const MIN_REFRESH_DELAY_MS = 60_000;

/** Returns the time until the daily reset or the subscription's expiry, whichever is first. */
const getRefreshDelayMs = ({
  tier,
  expiresAt,
  dailyResetAt,
}: EntitlementResponse): number => {
  const changeTimeMs = Math.min(
    Date.parse(dailyResetAt),
    tier === 'plus' && expiresAt ? Date.parse(expiresAt) : Infinity,
  );
  return Math.max(changeTimeMs - Date.now(), MIN_REFRESH_DELAY_MS);
};

export const createAccountQueryOptions = (client: Client) =>
  queryOptions({
    queryKey: queryKeys.account,
    queryFn: async ({ signal }) => (await getAccount({ client, signal })).data,
    refetchInterval: ({ state }) =>
      state.data ? getRefreshDelayMs(state.data.entitlement) : false,
  });

/** Stores a mutation's result, cancelling any older request that would overwrite it. */
export const updateCachedAccount = (
  queryClient: QueryClient,
  update: (account: AccountResponse) => AccountResponse,
): void => {
  queryClient.cancelQueries({ queryKey: queryKeys.account });
  queryClient.setQueryData<AccountResponse>(
    queryKeys.account,
    account => account && update(account),
  );
};

/** A null `allowance`, which a subscriber has, changes nothing. */
export const setCachedAllowance = (
  queryClient: QueryClient,
  allowance: Allowance | null,
): void => {
  if (!allowance) {
    return;
  }
  const dailyFreeViewed = allowance.limit - allowance.remaining;
  queryClient.setQueryData<AccountResponse>(
    queryKeys.account,
    account =>
      account && {
        ...account,
        entitlement: { ...account.entitlement, dailyFreeViewed },
      },
  );
};

/** Refetches the queries whose results depend on what changed in the account. */
export const refreshAccountDependents = (
  queryClient: QueryClient,
  previous: AccountResponse,
  current: AccountResponse,
): void => {
  const hasTierChanged = previous.entitlement.tier !== current.entitlement.tier;
  const hasMoved =
    previous.location?.lat !== current.location?.lat ||
    previous.location?.lng !== current.location?.lng;

  if (hasTierChanged || hasMoved) {
    // Cached cards have the wrong distances or locks, so they are not shown meanwhile.
    queryClient.resetQueries({ queryKey: queryKeys.decks });
    const { flips, savedFlips, searches, checks } = queryKeys;
    for (const queryKey of [flips, savedFlips, searches, checks]) {
      queryClient.invalidateQueries({ queryKey });
    }
  } else if (
    previous.defaultRadiusMiles !== current.defaultRadiusMiles ||
    previous.entitlement.dailyResetAt !== current.entitlement.dailyResetAt
  ) {
    queryClient.invalidateQueries({ queryKey: queryKeys.decks });
  }
};
