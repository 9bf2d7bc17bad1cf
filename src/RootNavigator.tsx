import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useAccount } from './libs/hooks/useAccount';
import { useServices } from './libs/hooks/useServices';
import { useSession } from './libs/hooks/useSession';
import { type Theme, useTheme } from './libs/theme';
import { CardDetailScreen } from './screens/CardDetail/CardDetailScreen';
import { CheckResultScreen } from './screens/CheckResult/CheckResultScreen';
import { LegalScreen } from './screens/Legal/LegalScreen';
import { ListingBrowserScreen } from './screens/ListingBrowser/ListingBrowserScreen';
import { LocationScreen } from './screens/Location/LocationScreen';
import { MessageSellerScreen } from './screens/MessageSeller/MessageSellerScreen';
import { OnboardingScreen } from './screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from './screens/Paywall/PaywallScreen';
import { ProfitScreen } from './screens/Profit/ProfitScreen';
import { RecordPurchaseScreen } from './screens/RecordPurchase/RecordPurchaseScreen';
import { RecordSaleScreen } from './screens/RecordSale/RecordSaleScreen';
import { SearchEditorScreen } from './screens/SearchEditor/SearchEditorScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { SignInScreen } from './screens/SignIn/SignInScreen';
import { VerifyCodeScreen } from './screens/VerifyCode/VerifyCodeScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types/navigation.types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = { headerShown: false };
// A native modal would cover the root toast host, so these are pushed screens.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;
const SIGN_IN_STATE = { routes: [{ name: 'Onboarding' }, { name: 'SignIn' }] };

const createNavigationTheme = ({ colors, isDark }: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.text,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
});

const SignedOutStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
  </Stack.Navigator>
);

const SignedInStack = () => {
  const { locationStatus } = useAccount();
  const needsLocation =
    locationStatus === 'missing' || locationStatus === 'permission_revoked';

  // The groups share route names. Their keys remove those routes on a switch.
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {needsLocation ? (
        <Stack.Group navigationKey="location-setup">
          <Stack.Screen
            name="Location"
            component={LocationScreen}
            initialParams={{ reason: locationStatus }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={SLIDE_UP_OPTIONS}
          />
        </Stack.Group>
      ) : (
        <Stack.Group navigationKey="main">
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CardDetail" component={CardDetailScreen} />
          <Stack.Screen name="CheckResult" component={CheckResultScreen} />
          <Stack.Screen name="Profit" component={ProfitScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Location" component={LocationScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
            <Stack.Screen
              name="MessageSeller"
              component={MessageSellerScreen}
            />
            <Stack.Screen
              name="ListingBrowser"
              component={ListingBrowserScreen}
            />
            <Stack.Screen
              name="RecordPurchase"
              component={RecordPurchaseScreen}
            />
            <Stack.Screen name="RecordSale" component={RecordSaleScreen} />
            <Stack.Screen name="SearchEditor" component={SearchEditorScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};

export const RootNavigator = () => {
  const theme = useTheme();
  const { crashReporter } = useServices();
  const { userId, signOutReason } = useSession();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // Only the name is recorded, because route parameters can hold an email.
  const handleStateChange = () => {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.addBreadcrumb('navigation', route.name);
    }
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={signOutReason ? SIGN_IN_STATE : undefined}
      onStateChange={handleStateChange}
    >
      {userId ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
};
