import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import type { AccountResponse } from '../../src/api';
import { AppProviders } from '../../src/providers/AppProviders';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/types/navigation.types';
import { buildAccount } from './account-builders';
import { flushUpdates } from './device-events';
import { createFakeServices, type FakeServices } from './fake-services';
import { mockApi } from './mock-api';

type RouteParams = RootStackParamList & TabParamList;

export const SESSION_TOKEN = 'test-session-token';

const ROUTE_NAMES: (keyof RouteParams)[] = [
  'CardDetail',
  'Check',
  'CheckResult',
  'Deck',
  'Legal',
  'ListingBrowser',
  'Location',
  'MessageSeller',
  'Onboarding',
  'Paywall',
  'Profit',
  'RecordPurchase',
  'RecordSale',
  'SavedFlips',
  'SearchEditor',
  'Searches',
  'Settings',
  'SignIn',
  'Tabs',
  'VerifyCode',
];

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

export interface RenderOptions {
  /** The signed-in account, which GET /account returns. Null renders signed out. */
  account?: AccountResponse | null;
  services?: FakeServices;
}

interface ScreenOptions<Name extends keyof RouteParams> extends RenderOptions {
  name: Name;
  params?: RouteParams[Name];
  /** The route under the screen, which `goBack` returns to. Null leaves none. */
  previousRoute?: keyof RouteParams | null;
}

/** Stores a session for `account` on the fake device and mocks GET /account. */
export const prepareSession = async ({
  account = buildAccount(),
  services = createFakeServices(),
}: RenderOptions) => {
  if (account) {
    await services.tokenStore.setSession({
      userId: account.id,
      token: SESSION_TOKEN,
    });
    mockApi.onGet('/account').reply(200, account);
  }
  return services;
};

/** Renders one screen inside the real providers. Every other route is empty. */
export const renderScreen = async <Name extends keyof RouteParams, Props>(
  component: ComponentType<Props>,
  { name, params, previousRoute = 'Tabs', ...options }: ScreenOptions<Name>,
) => {
  const services = await prepareSession(options);
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const previousRoutes = previousRoute ? [{ name: previousRoute }] : [];

  render(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [...previousRoutes, { name, params }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {ROUTE_NAMES.map(routeName => (
            <Stack.Screen
              key={routeName}
              name={routeName}
              component={
                routeName === name ? (component as ComponentType) : EmptyScreen
              }
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();

  const queryClient: QueryClient =
    screen.UNSAFE_getByType(QueryClientProvider).props.client;
  return {
    services,
    queryClient,
    navigationRef,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
};

export const renderComponent = (
  element: ReactElement,
  options: RenderOptions = {},
) =>
  renderScreen(() => element, {
    name: 'Tabs',
    previousRoute: null,
    ...options,
  });
