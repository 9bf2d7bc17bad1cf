import { screen } from '@testing-library/react-native';

import { LocationScreen } from '../../../src/screens/Location/LocationScreen';
import type { LocationReason } from '../../../src/types/navigation.types';
import {
  buildAccount,
  buildErrorBody,
  createFakeServices,
  getRequestBodies,
  HOME_POSITION,
  mockApi,
  renderScreen,
} from '../../support';
import { fillField, pressButton } from '../../support/user-actions';

const LOCATION_PATH = '/account/location';

const renderLocation = (
  reason: LocationReason,
  services = createFakeServices(),
) =>
  renderScreen(LocationScreen, {
    name: 'Location',
    params: { reason },
    account: buildAccount(reason === 'missing' ? { location: null } : {}),
    services,
  });

const submitPostcode = async (postcode: string) => {
  await fillField('Postcode', postcode);
  await pressButton('Use this postcode');
};

beforeEach(() => {
  mockApi.onPut(LOCATION_PATH).reply(200, buildAccount());
});

describe('device location', () => {
  test('explains the purpose before requesting permission', async () => {
    const { services } = await renderLocation('missing');

    expect(screen.getByText(/bargains you can collect/)).toBeOnTheScreen();
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  test('saves the coordinates when permission is granted', async () => {
    await renderLocation('missing');

    await pressButton('Use my location');

    expect(getRequestBodies('put', LOCATION_PATH)).toEqual([HOME_POSITION]);
  });

  test('needs no press when permission was already granted', async () => {
    const services = createFakeServices();
    services.location.checkPermission.mockResolvedValue('granted');

    await renderLocation('missing', services);

    expect(getRequestBodies('put', LOCATION_PATH)).toEqual([HOME_POSITION]);
  });

  test('asks for a postcode when permission is denied', async () => {
    const { services } = await renderLocation('missing');
    services.location.requestPermission.mockResolvedValue('denied');

    await pressButton('Use my location');

    expect(screen.getByLabelText('Postcode')).toBeOnTheScreen();
  });

  test('offers the system settings when permission is blocked', async () => {
    const { services } = await renderLocation('missing');
    services.location.requestPermission.mockResolvedValue('blocked');
    await pressButton('Use my location');

    await pressButton('Open phone settings');

    expect(services.location.openSettings).toHaveBeenCalled();
  });

  test('explains a position timeout', async () => {
    const { services } = await renderLocation('missing');
    services.location.getCurrentPosition.mockRejectedValue(
      new Error('timeout'),
    );

    await pressButton('Use my location');

    expect(screen.getByText("We couldn't find you")).toBeOnTheScreen();
  });

  test('says "UK only" for coordinates outside the UK', async () => {
    mockApi.onPut(LOCATION_PATH).reply(422, buildErrorBody('outside_uk'));
    await renderLocation('missing');

    await pressButton('Use my location');

    expect(screen.getByRole('heading', { name: 'UK only' })).toBeOnTheScreen();
  });

  test('explains a failed request', async () => {
    mockApi.onPut(LOCATION_PATH).networkError();
    await renderLocation('missing');

    await pressButton('Use my location');

    expect(
      screen.getByText("We couldn't save your location"),
    ).toBeOnTheScreen();
  });

  test('starts at the postcode prompt after permission is revoked', async () => {
    await renderLocation('permission_revoked');

    expect(
      screen.getByText(/can't use your location any more/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Postcode')).toBeOnTheScreen();
  });
});

describe('postcode', () => {
  test('can be chosen without a permission request', async () => {
    const { services } = await renderLocation('missing');
    await pressButton('Enter a postcode');

    await submitPostcode(' sw1a1aa ');

    expect(getRequestBodies('put', LOCATION_PATH)).toEqual([
      { postcode: 'sw1a1aa' },
    ]);
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['JE2 3AB', 'outside_uk', 'Only UK locations are supported'],
    ['SW1', 'invalid_postcode', 'Enter a full postcode, like SW1A 1AA.'],
    [
      'ZZ9 9ZZ',
      'unknown_postcode',
      "We can't find that postcode. Check it and try again.",
    ],
  ])('%s shows the message for %s', async (postcode, code, expectedMessage) => {
    mockApi.onPut(LOCATION_PATH).reply(422, buildErrorBody(code));
    await renderLocation('change');

    await submitPostcode(postcode);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('is required', async () => {
    await renderLocation('change');

    await submitPostcode('  ');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter a full postcode/,
    );
    expect(mockApi.history.put).toEqual([]);
  });

  test('returns to the previous screen after a retry succeeds', async () => {
    mockApi.onPut(LOCATION_PATH).timeout();
    const { getCurrentRoute } = await renderLocation('change');
    await submitPostcode('M1 1AE');
    mockApi.onPut(LOCATION_PATH).reply(200, buildAccount());

    await pressButton('Retry');

    expect(getCurrentRoute()?.name).toBe('Tabs');
  });
});

test('a user without a location can reach Settings', async () => {
  const { getCurrentRoute } = await renderLocation('missing');

  await pressButton('Settings');

  expect(getCurrentRoute()?.name).toBe('Settings');
});
