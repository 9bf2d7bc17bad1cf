import { createContext } from 'react';

import type { UserScope } from '../../services/user-scope.service';
import { useRequiredContext } from './useRequiredContext';

export const UserScopeContext = createContext<UserScope | null>(null);

/** Throws when no user is signed in. */
export const useUserScope = (): UserScope =>
  useRequiredContext(UserScopeContext, 'UserScopeContext');
