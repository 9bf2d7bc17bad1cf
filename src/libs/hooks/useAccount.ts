import { createContext } from 'react';

import type { AccountResponse } from '../../api';
import { useRequiredContext } from './useRequiredContext';

export type LocationStatus =
  | 'ready'
  | 'missing'
  | 'permission_revoked'
  | 'outside_uk';

export interface AccountState {
  account: AccountResponse;
  isSubscriber: boolean;
  locationStatus: LocationStatus;
}

export const AccountContext = createContext<AccountState | null>(null);

/** Throws when no user is signed in. */
export const useAccount = (): AccountState =>
  useRequiredContext(AccountContext, 'AccountContext');
