import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SearchResponse } from '../api';

export type TabParamList = {
  /** Without `searchId` the deck is "Best nearby". */
  Deck: { searchId?: string } | undefined;
  Searches: undefined;
  Check: undefined;
  SavedFlips: undefined;
};

/**
 * With `missing` and `permission_revoked` the screen is the only route, and the
 * navigator replaces it once the account has a usable location. With the others
 * it was pushed, and goes back itself.
 */
export type LocationReason =
  | 'missing'
  | 'permission_revoked'
  | 'outside_uk'
  | 'change';

export type PaywallParams =
  | { reason: 'upgrade' }
  | { reason: 'daily_limit'; hasNextFlip: boolean }
  | { reason: 'unlock'; listingId: string };

export type FlipReference = { listingId: string } | { savedFlipId: string };

export type RootStackParamList = {
  Onboarding: undefined;
  SignIn: undefined;
  VerifyCode: { email: string; resendDelaySeconds: number };
  Location: { reason: LocationReason };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CardDetail: FlipReference;
  CheckResult: { checkId: string };
  MessageSeller: FlipReference;
  ListingBrowser: { url: string };
  SearchEditor: { search: SearchResponse } | undefined;
  Paywall: PaywallParams;
  Settings: undefined;
  Legal: { document: 'terms' | 'privacy' };
  RecordPurchase: { savedFlipId: string } | { checkId: string };
  RecordSale: { savedFlipId: string };
  Profit: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>;

export type TabScreenProps<Route extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Route>,
    RootScreenProps<keyof RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
