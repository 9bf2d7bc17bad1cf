import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { AccountResponse } from '../api';
import { ErrorState } from '../components/ErrorState';
import { Header } from '../components/Header';
import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { AccountContext } from '../libs/hooks/useAccount';
import { useApiClient } from '../libs/hooks/useApiClient';
import { useUserScope } from '../libs/hooks/useUserScope';
import { useTheme } from '../libs/theme';
import { getErrorMessage } from '../libs/utils/error.utils';
import {
  createAccountQueryOptions,
  refreshAccountDependents,
} from '../services/account.service';
import { useBackgroundSync } from './useBackgroundSync';
import { useLocationStatus } from './useLocationStatus';

interface AccountProviderProps {
  children: ReactNode;
}

interface LoadedAccountProviderProps extends AccountProviderProps {
  account: AccountResponse;
}

const LoadedAccountProvider = ({
  account,
  children,
}: LoadedAccountProviderProps) => {
  const { queryClient, swipeQueue } = useUserScope();
  const locationStatus = useLocationStatus(account);
  const previousAccountRef = useRef(account);
  const { tier, dailyFreeViewed, dailyFreeLimit } = account.entitlement;
  const isSubscriber = tier === 'plus';
  const hasAllowance = isSubscriber || dailyFreeViewed < dailyFreeLimit;

  useEffect(() => {
    if (hasAllowance) {
      swipeQueue.enqueueDeferredSaves();
    }
  }, [hasAllowance, swipeQueue]);

  useEffect(() => {
    refreshAccountDependents(queryClient, previousAccountRef.current, account);
    previousAccountRef.current = account;
  }, [account, queryClient]);

  const value = useMemo(
    () => ({ account, isSubscriber, locationStatus }),
    [account, isSubscriber, locationStatus],
  );
  return <AccountContext value={value}>{children}</AccountContext>;
};

/** Renders `children` once the account is available from the cache or the server. */
export const AccountProvider = ({ children }: AccountProviderProps) => {
  const { colors } = useTheme();
  const {
    data: account,
    error,
    isFetching,
    isPaused,
    refetch,
  } = useQuery(createAccountQueryOptions(useApiClient()));
  useBackgroundSync();

  if (account) {
    return (
      <LoadedAccountProvider account={account}>
        {children}
      </LoadedAccountProvider>
    );
  }
  return (
    <Screen header={<Header title="Quidflip" />}>
      {isFetching ? (
        <LoadingView label="Loading your account" style={styles.spinner}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        </LoadingView>
      ) : (
        <ErrorState
          message={getErrorMessage(error)}
          isOffline={isPaused}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  spinner: { flex: 1, justifyContent: 'center' },
});
