import { createContext } from 'react';

import type {
  SessionManager,
  SignOutReason,
} from '../../services/session.service';
import { useRequiredContext } from './useRequiredContext';

export interface SessionControls
  extends Pick<SessionManager, 'signIn' | 'signOut' | 'deleteAccount'> {
  userId: string | null;
  /** Null while signed in, and on a launch without a stored session. */
  signOutReason: SignOutReason | null;
  /** Sends queued swipes and unverified purchases. Resolves to whether none remains. */
  flushPendingChanges: () => Promise<boolean>;
}

export const SessionContext = createContext<SessionControls | null>(null);

export const useSession = (): SessionControls =>
  useRequiredContext(SessionContext, 'SessionContext');
