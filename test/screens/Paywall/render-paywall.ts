import type { EntitlementResponse } from '../../../src/api';
import { PaywallScreen } from '../../../src/screens/Paywall/PaywallScreen';
import type { PaywallParams } from '../../../src/types/navigation.types';
import {
  buildAccount,
  buildEntitlement,
  type FakeServices,
  renderScreen,
} from '../../support';

interface PaywallOptions {
  params?: PaywallParams;
  entitlement?: Partial<EntitlementResponse>;
  services?: FakeServices;
}

export const renderPaywall = ({
  params = { reason: 'upgrade' },
  entitlement,
  services,
}: PaywallOptions = {}) =>
  renderScreen(PaywallScreen, {
    name: 'Paywall',
    params,
    account: buildAccount({ entitlement: buildEntitlement(entitlement) }),
    services,
  });
