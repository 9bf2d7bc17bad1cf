import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '../../libs/hooks/useAccount';
import { useApiClient } from '../../libs/hooks/useApiClient';
import { useServices } from '../../libs/hooks/useServices';
import { useSetAccount } from '../../libs/hooks/useSetAccount';
import { useUnlockFlip } from '../../libs/hooks/useUnlockFlip';
import { showToast } from '../../libs/utils/toast.utils';
import type { ProductId } from '../../services/billing.types';
import {
  purchaseProduct,
  restorePurchases,
} from '../../services/purchase.service';
import { getUnlockErrorMessage } from './paywall-text';

export type PaywallAction = ProductId | 'restore';

interface PaywallActionOptions {
  /** The listing that a single flip unlocks, or null for the next-best card. */
  listingId: string | null;
  onFinished: () => void;
}

/** Runs one action at a time. Its result says whether the paywall should close. */
export const usePaywallAction = ({
  listingId,
  onFinished,
}: PaywallActionOptions): UseMutationResult<boolean, Error, PaywallAction> => {
  const client = useApiClient();
  const { billing, crashReporter, haptics, storage } = useServices();
  const { account } = useAccount();
  const { setEntitlement } = useSetAccount();
  const { spendCredit } = useUnlockFlip();
  const { unlockCredits } = account.entitlement;
  const context = {
    billing,
    client,
    crashReporter,
    storage,
    userId: account.id,
  };

  const reportSuccess = (message: string): void => {
    haptics.triggerFeedback('success');
    showToast('success', message);
  };

  // The purchase has succeeded by now, so a failure here must not offer Retry.
  const unlockFlip = (): Promise<unknown> =>
    spendCredit(listingId).catch(error =>
      showToast('error', getUnlockErrorMessage(error)),
    );

  const buyProduct = async (productId: ProductId): Promise<boolean> => {
    const outcome = await purchaseProduct(context, productId);
    if (outcome.status === 'unavailable') {
      showToast('error', 'Purchases are unavailable');
      return false;
    }
    if (outcome.status === 'verified') {
      setEntitlement(outcome.entitlement);
      if (productId === 'single_flip') {
        await unlockFlip();
      } else if (outcome.entitlement.tier === 'plus') {
        reportSuccess('Welcome to Quidflip Plus');
      }
    }
    return true;
  };

  const restoreEntitlement = async (): Promise<boolean> => {
    const entitlement =
      (await restorePurchases(context)) ?? account.entitlement;
    setEntitlement(entitlement);
    const isRestored =
      entitlement.tier === 'plus' || entitlement.unlockCredits > unlockCredits;
    if (isRestored) {
      reportSuccess('Purchases restored');
    } else {
      showToast('info', 'No active purchases to restore');
    }
    return isRestored;
  };

  return useMutation({
    mutationFn: async action => {
      if (action === 'single_flip' && unlockCredits > 0) {
        await unlockFlip();
        return true;
      }
      return action === 'restore' ? restoreEntitlement() : buyProduct(action);
    },
    onSuccess: shouldClose => shouldClose && onFinished(),
  });
};
