import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import { locationService } from '../../../src/services/native/location.service';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('requests only when-in-use location', async () => {
    await locationService.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([
      'ios.permission.LOCATION_WHEN_IN_USE',
    ]);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('reports status %s as %s', async (status, expectedPermission) => {
    (checkMultiple as jest.Mock).mockResolvedValueOnce({
      [LOCATION_WHEN_IN_USE]: status,
    });

    expect(await locationService.checkPermission()).toBe(expectedPermission);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('requests fine and coarse location together', async () => {
    await locationService.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  test.each([
    ['denied', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    'reports fine %s and coarse %s as %s',
    async (fineStatus, coarseStatus, expectedPermission) => {
      (requestMultiple as jest.Mock).mockResolvedValueOnce({
        [ACCESS_FINE_LOCATION]: fineStatus,
        [ACCESS_COARSE_LOCATION]: coarseStatus,
      });

      expect(await locationService.requestPermission()).toBe(
        expectedPermission,
      );
    },
  );
});

describe('getCurrentPosition', () => {
  const getNativePosition = Geolocation.getCurrentPosition as jest.Mock;

  test('returns the coordinates', async () => {
    getNativePosition.mockImplementationOnce(onSuccess =>
      onSuccess({ coords: { latitude: 53.8, longitude: -1.55 } }),
    );

    expect(await locationService.getCurrentPosition()).toEqual({
      lat: 53.8,
      lng: -1.55,
    });
  });

  test('rejects after a 15-second timeout', async () => {
    getNativePosition.mockImplementationOnce(
      (_onSuccess, onError, { timeout }) =>
        onError({ code: 3, message: `Timed out after ${timeout} ms` }),
    );

    await expect(locationService.getCurrentPosition()).rejects.toThrow(
      'code 3: Timed out after 15000 ms',
    );
  });
});
