import type { ReactNode } from 'react';

import { useIsOffline } from '../libs/hooks/useIsOffline';
import { getErrorMessage } from '../libs/utils/error.utils';
import { ErrorState } from './ErrorState';

export interface RefetchableQuery {
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: RefetchableQuery;
  skeleton: ReactNode;
}

/** Fills a screen whose query has no data: offline, failed or loading. */
export const QueryFallback = ({ query, skeleton }: QueryFallbackProps) => {
  const isOffline = useIsOffline();
  if (!isOffline && !query.error) {
    return skeleton;
  }
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      isOffline={isOffline}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
};
