import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AccountResponse, EntitlementResponse } from '../../api';
import { updateCachedAccount } from '../../services/account.service';
import { queryKeys } from '../../services/query-keys';

interface AccountSetters {
  setAccount: (account: AccountResponse) => void;
  setEntitlement: (entitlement: Partial<EntitlementResponse>) => void;
}

/** Stores a mutation's response. AccountProvider then refetches what depends on it. */
export const useSetAccount = (): AccountSetters => {
  const queryClient = useQueryClient();
  return useMemo(
    () => ({
      setAccount: account => {
        updateCachedAccount(queryClient, () => account);
        queryClient.resetQueries({ queryKey: queryKeys.deviceLocation });
      },
      setEntitlement: entitlement =>
        updateCachedAccount(queryClient, account => ({
          ...account,
          entitlement: { ...account.entitlement, ...entitlement },
        })),
    }),
    [queryClient],
  );
};
