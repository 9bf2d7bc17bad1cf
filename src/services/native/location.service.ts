import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import type { LocationPermission, LocationService } from '../device.types';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

const getLocationPermissions = (): Permission[] =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

/** One granted permission is enough: Android users may allow only an approximate location. */
const combineStatuses = (
  statusByPermission: Record<string, PermissionStatus>,
): LocationPermission => {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
};

export const locationService: LocationService = {
  checkPermission: async () =>
    combineStatuses(await checkMultiple(getLocationPermissions())),

  requestPermission: async () =>
    combineStatuses(await requestMultiple(getLocationPermissions())),

  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) =>
          reject(
            new Error(
              `getCurrentPosition failed with code ${code}: ${message}`,
            ),
          ),
        { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      );
    }),

  openSettings: () => openSettings('application'),
};
