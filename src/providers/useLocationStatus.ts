import { useQuery, useQueryClient } from '@tanstack/react-query';

import { type AccountResponse, setLocation } from '../api';
import { updateCachedAccount } from '../services/account.service';
import type { Coordinates } from '../services/device.types';
import { queryKeys } from '../services/query-keys';
import { getErrorCode } from '../libs/utils/error.utils';
import type { LocationStatus } from '../libs/hooks/useAccount';
import { useApiClient } from '../libs/hooks/useApiClient';
import { useIsOffline } from '../libs/hooks/useIsOffline';
import { useServices } from '../libs/hooks/useServices';

// About half a mile at UK latitudes: above GPS noise, and small against any radius.
const MIN_MOVE_DEGREES = { lat: 0.007, lng: 0.012 };

// Reading the position can open a system dialog, whose dismissal is itself a
// return to the foreground. Without a stale time the dialog would reopen.
const POSITION_STALE_TIME_MS = 120_000;

const hasMoved = (from: Coordinates, to: Coordinates): boolean =>
  Math.abs(to.lat - from.lat) > MIN_MOVE_DEGREES.lat ||
  Math.abs(to.lng - from.lng) > MIN_MOVE_DEGREES.lng;

/**
 * For an account that uses the device's position, checks the permission and
 * sends a changed position at launch and on each return to the foreground.
 */
export const useLocationStatus = (account: AccountResponse): LocationStatus => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { location } = useServices();
  const isOffline = useIsOffline();
  const usesDevice = account.location?.source === 'device';

  const syncPosition = async (): Promise<LocationStatus> => {
    // Without a position fix, the stored location is the best available.
    const position = await location.getCurrentPosition().catch(() => null);
    // The user may have entered a postcode while the position was being read.
    const stored = queryClient.getQueryData<AccountResponse>(
      queryKeys.account,
    )?.location;
    if (
      !position ||
      stored?.source !== 'device' ||
      !hasMoved(stored, position)
    ) {
      return 'ready';
    }
    try {
      const { data } = await setLocation({ client, body: position });
      updateCachedAccount(queryClient, () => data);
      return 'ready';
    } catch (error) {
      if (getErrorCode(error) === 'outside_uk') {
        return 'outside_uk';
      }
      throw error;
    }
  };

  const { data: permission } = useQuery({
    queryKey: queryKeys.locationPermission,
    queryFn: () => location.checkPermission(),
    enabled: usesDevice,
  });
  const { data: positionStatus = 'ready' } = useQuery({
    queryKey: queryKeys.positionSync,
    queryFn: syncPosition,
    staleTime: POSITION_STALE_TIME_MS,
    enabled: usesDevice && permission === 'granted',
  });

  if (!usesDevice) {
    return account.location ? 'ready' : 'missing';
  }
  // Offline, the postcode prompt could not be answered and would hide the cached deck.
  return permission && permission !== 'granted' && !isOffline
    ? 'permission_revoked'
    : positionStatus;
};
