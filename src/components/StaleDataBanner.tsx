import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOffline } from '../libs/hooks/useIsOffline';
import { OfflineBanner } from './OfflineBanner';
import type { RefetchableQuery } from './QueryFallback';

interface StaleDataBannerProps {
  query: RefetchableQuery;
  offlineMessage?: string;
  style?: StyleProp<ViewStyle>;
}

/** Marks cached data while the device is offline or `query` has failed. */
export const StaleDataBanner = ({
  query,
  offlineMessage,
  style,
}: StaleDataBannerProps) => {
  if (useIsOffline()) {
    return <OfflineBanner message={offlineMessage} style={style} />;
  }
  if (!query.error) {
    return null;
  }
  return (
    <OfflineBanner
      message="Couldn't refresh these figures"
      action={{
        label: 'Retry',
        loading: query.isFetching,
        onPress: () => query.refetch(),
      }}
      style={style}
    />
  );
};
