import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useSwipeQueueState } from '../../libs/hooks/useSwipeQueueState';
import { useSwipes } from '../../libs/hooks/useSwipes';
import { spacing } from '../../libs/theme';
import { getErrorCode } from '../../libs/utils/error.utils';
import { CARD_MARGIN } from './useCardLayout';
import type { Deck } from './useDeck';

const describeLoadFailure = (error: Error): string =>
  getErrorCode(error) === 'timeout'
    ? 'Slow connection — prices may be stale'
    : "Couldn't refresh — prices may be stale";

const describeQueue = (operationCount: number): string =>
  `${operationCount} ${
    operationCount === 1 ? 'swipe' : 'swipes'
  } waiting to sync`;

interface DeckBannerProps {
  query: Deck['query'];
}

/** Explains why the deck on screen or the server may be out of date. */
export const DeckBanner = ({ query }: DeckBannerProps) => {
  const isOffline = useIsOffline();
  const { operations, failureCount } = useSwipeQueueState();
  const { flushSwipes } = useSwipes();
  const retry = useMutation({
    mutationFn: () => Promise.all([flushSwipes(), query.refetch()]),
  });

  if (isOffline) {
    return <OfflineBanner style={styles.banner} />;
  }
  if (!query.error && failureCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={query.error ? 'time-outline' : 'cloud-upload-outline'}
      message={
        query.error
          ? describeLoadFailure(query.error)
          : describeQueue(operations.length)
      }
      action={{
        label: 'Retry',
        loading: retry.isPending,
        onPress: () => retry.mutate(),
      }}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: CARD_MARGIN,
    marginTop: 2,
    marginBottom: spacing.xs,
  },
});
