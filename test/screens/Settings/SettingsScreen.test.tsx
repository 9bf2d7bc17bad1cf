import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { EntitlementResponse } from '../../../src/api';
import { useSession } from '../../../src/libs/hooks/useSession';
import { SettingsScreen } from '../../../src/screens/Settings/SettingsScreen';
import { createApiClient } from '../../../src/services/api.service';
import { purchaseProduct } from '../../../src/services/purchase.service';
import type { RootScreenProps } from '../../../src/types/navigation.types';
import {
  buildAccount,
  buildEntitlement,
  buildSubscriber,
  HOME_POSITION,
  mockApi,
  renderScreen,
} from '../../support';
import { fillField, pressButton } from '../../support/user-actions';

// RootNavigator unmounts the signed-in screens at sign-out.
const SignedInSettings = (props: RootScreenProps<'Settings'>) =>
  useSession().userId ? <SettingsScreen {...props} /> : null;

const renderSettings = (account = buildAccount()) =>
  renderScreen(SignedInSettings, { name: 'Settings', account });

describe('plan', () => {
  test('shows the remaining flips and credits', async () => {
    await renderSettings(
      buildAccount({
        entitlement: buildEntitlement({ dailyFreeViewed: 3, unlockCredits: 2 }),
      }),
    );

    expect(
      screen.getByLabelText('Flips left today: 7 of 10'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Unlock credits: 2')).toBeOnTheScreen();
  });

  test.each<[string, Partial<EntitlementResponse>]>([
    [
      'Active until 1 February 2027',
      { tier: 'plus', plan: 'monthly', expiresAt: '2027-02-01T12:00:00Z' },
    ],
    [
      'Free trial until 16 January 2027',
      {
        tier: 'plus',
        plan: 'yearly',
        trialEndsAt: '2027-01-16T12:00:00Z',
        expiresAt: '2028-01-16T12:00:00Z',
      },
    ],
    ['Plus ended on 1 January 2027', { expiresAt: '2027-01-01T12:00:00Z' }],
  ])('reads "%s"', async (expectedText, entitlement) => {
    await renderSettings(
      buildAccount({ entitlement: buildEntitlement(entitlement) }),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("is managed on the store's page", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderSettings(buildSubscriber());

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://store.example/subscriptions',
    );
  });
});

describe('location', () => {
  test('names the device as its source', async () => {
    await renderSettings(
      buildAccount({
        location: { ...HOME_POSITION, postcode: null, source: 'device' },
      }),
    );

    expect(screen.getByText("This phone's location")).toBeOnTheScreen();
  });

  test('shows the postcode and opens the location screen', async () => {
    const { getCurrentRoute } = await renderSettings();

    await pressButton(/Postcode SW1A 1AA/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'Location',
      params: { reason: 'change' },
    });
  });

  test('a subscriber changes the default radius', async () => {
    mockApi
      .onPatch('/account', { defaultRadiusMiles: 35 })
      .reply(200, buildSubscriber({ defaultRadiusMiles: 35 }));
    await renderSettings(buildSubscriber());

    await pressButton('Default radius, 10 miles');
    await fillField('Radius', '35');
    await pressButton('Save');

    expect(screen.getByText('35 miles')).toBeOnTheScreen();
  });

  test('a failed radius change stays open with its error', async () => {
    mockApi.onPatch('/account').networkError();
    await renderSettings(buildSubscriber());
    await pressButton('Default radius, 10 miles');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't reach/);
  });

  test("a free user's radius is 10 miles and opens the paywall", async () => {
    const { getCurrentRoute } = await renderSettings(
      buildAccount({ defaultRadiusMiles: 50 }),
    );

    await pressButton('Default radius, 10 miles');

    expect(getCurrentRoute()?.name).toBe('Paywall');
  });
});

test.each([/Profits are estimates/, /not affiliated/])(
  'shows the notice %s',
  async notice => {
    await renderSettings();

    expect(screen.getByText(notice)).toBeOnTheScreen();
  },
);

describe('sign-out', () => {
  const renderWithPendingPurchase = async () => {
    mockApi.onPost('/entitlements/verify').networkError();
    const { services } = await renderSettings();
    const context = {
      ...services,
      client: createApiClient(''),
      userId: 'user-1',
    };
    await expect(purchaseProduct(context, 'single_flip')).rejects.toThrow();
    return services;
  };

  test('clears the session when nothing is pending', async () => {
    const { services } = await renderSettings();

    await pressButton('Sign out');

    expect(await services.tokenStore.getSession()).toBeNull();
  });

  test('warns and keeps the session when a purchase cannot be sent', async () => {
    const services = await renderWithPendingPurchase();

    await pressButton('Sign out');

    expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();
    expect(await services.tokenStore.getSession()).not.toBeNull();
  });

  test('proceeds when the warning is confirmed', async () => {
    const services = await renderWithPendingPurchase();
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(await services.tokenStore.getSession()).toBeNull();
  });
});

describe('account deletion', () => {
  test('first says that store billing continues', async () => {
    await renderSettings();

    await pressButton('Delete account');

    expect(
      screen.getByText(/keeps billing you until you cancel/),
    ).toBeOnTheScreen();
    expect(mockApi.history.delete).toEqual([]);
  });

  test('signs out once the server has deleted the account', async () => {
    mockApi.onDelete('/account').reply(204);
    const { services } = await renderSettings();
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(await services.tokenStore.getSession()).toBeNull();
  });

  test('shows a failure and keeps the session', async () => {
    mockApi.onDelete('/account').networkError();
    const { services } = await renderSettings();
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't reach/);
    expect(await services.tokenStore.getSession()).not.toBeNull();
  });
});
