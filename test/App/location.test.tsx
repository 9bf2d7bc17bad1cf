import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildSubscriber,
  createFakeServices,
  getRequestBodies,
  HOME_POSITION,
  mockApi,
  returnToForeground,
} from '../support';
import { getTopTitle, pressButtonAndWait } from '../support/deck';
import { renderApp } from '../support/render-app';
import { mockSignedInRoutes } from './app-support';

const LEEDS_POSITION = { lat: 53.8, lng: -1.55 };

const buildDeviceAccount = (position = HOME_POSITION) =>
  buildSubscriber({
    location: { ...position, postcode: null, source: 'device' },
  });

const renderWithDeviceLocation = async () => {
  const services = createFakeServices();
  services.location.checkPermission.mockResolvedValue('granted');
  await renderApp({ services, account: buildDeviceAccount() });
  return services.location;
};

const revokePermission = async () => {
  const location = await renderWithDeviceLocation();
  location.checkPermission.mockResolvedValue('denied');
  await returnToForeground();
  return location;
};

beforeEach(mockSignedInRoutes);

test('an account without a location reaches the deck after giving one', async () => {
  const { services } = await renderApp({
    account: buildSubscriber({ location: null }),
  });
  expect(getTopTitle()).toBeUndefined();
  services.location.checkPermission.mockResolvedValue('granted');
  mockApi.onPut('/account/location').reply(200, buildDeviceAccount());

  await pressButtonAndWait('Use my location');

  expect(getTopTitle()).toBe('Item 1');
});

describe('revoked permission', () => {
  test('asks for a postcode, which restores the deck', async () => {
    await revokePermission();
    mockApi.onPut('/account/location').reply(200, buildSubscriber());

    fireEvent.changeText(screen.getByLabelText('Postcode'), 'SW1A 1AA');
    await pressButtonAndWait('Use this postcode');

    expect(getTopTitle()).toBe('Item 1');
  });

  test('restores the deck when it is granted again', async () => {
    const location = await revokePermission();
    location.checkPermission.mockResolvedValue('granted');
    mockApi.onPut('/account/location').reply(200, buildDeviceAccount());

    await pressButtonAndWait('Use my location');

    expect(getTopTitle()).toBe('Item 1');
  });
});

describe('return to the foreground', () => {
  const returnAfterFiveMinutes = async () => {
    await advanceTime(300_000);
    await returnToForeground();
  };

  test('from a dismissed location dialog does not read the position again', async () => {
    const location = await renderWithDeviceLocation();

    await returnToForeground();

    expect(location.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  test('sends a changed position', async () => {
    const location = await renderWithDeviceLocation();
    location.getCurrentPosition.mockResolvedValue(LEEDS_POSITION);
    mockApi
      .onPut('/account/location')
      .reply(200, buildDeviceAccount(LEEDS_POSITION));

    await returnAfterFiveMinutes();

    expect(getRequestBodies('put', '/account/location')).toEqual([
      LEEDS_POSITION,
    ]);
  });

  test('ignores a move of a few metres', async () => {
    const location = await renderWithDeviceLocation();
    location.getCurrentPosition.mockResolvedValue({
      ...HOME_POSITION,
      lat: 51.5013,
    });

    await returnAfterFiveMinutes();

    expect(mockApi.history.put).toEqual([]);
  });

  test('keeps the deck when no position is available', async () => {
    const location = await renderWithDeviceLocation();
    location.getCurrentPosition.mockRejectedValue(new Error('timeout'));

    await returnAfterFiveMinutes();

    expect(getTopTitle()).toBe('Item 1');
  });

  test('never reads the position of a postcode user', async () => {
    const services = createFakeServices();
    services.location.checkPermission.mockResolvedValue('granted');
    await renderApp({ services, account: buildSubscriber() });

    await returnAfterFiveMinutes();

    expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
  });
});
