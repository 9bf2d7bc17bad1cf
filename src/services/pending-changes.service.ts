import { updateCachedAccount } from './account.service';
import type { KeyValueStorage } from './device.types';
import { verifyPendingPurchases } from './purchase.service';
import type { UserScope } from './user-scope.service';

const flushPurchases = async (
  { apiClient, queryClient, userId }: UserScope,
  storage: KeyValueStorage,
): Promise<boolean> => {
  try {
    const entitlement = await verifyPendingPurchases({
      client: apiClient,
      storage,
      userId,
    });
    if (entitlement) {
      updateCachedAccount(queryClient, account => ({
        ...account,
        entitlement,
      }));
    }
    return true;
  } catch {
    // The receipt stays on the device for the next attempt.
    return false;
  }
};

/** Sends unverified purchases and queued swipes. Resolves to whether none remains. */
export const flushPendingChanges = async (
  scope: UserScope,
  storage: KeyValueStorage,
): Promise<boolean> => {
  const results = await Promise.all([
    flushPurchases(scope, storage),
    scope.swipeQueue.flush(),
  ]);
  const { deferredSaves } = scope.swipeQueue.getState();
  return results.every(Boolean) && deferredSaves.length === 0;
};
