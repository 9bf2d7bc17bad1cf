import type {
  Coordinates,
  LocationPermission,
  LocationService,
} from '../../src/services/device.types';

const POSITION_TIMEOUT_MS = 15_000;

const PERMISSION_BY_STATE: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

const checkPermission = async (): Promise<LocationPermission> => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_BY_STATE[state];
};

const getCurrentPosition = (): Promise<Coordinates> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { timeout: POSITION_TIMEOUT_MS },
    ),
  );

export const browserLocation: LocationService = {
  checkPermission,
  // A browser prompts for permission only when a position is requested.
  requestPermission: () =>
    getCurrentPosition().then(checkPermission, checkPermission),
  getCurrentPosition,
  openSettings: async () =>
    console.info("Allow location in the browser's site settings."),
};
