import { isAxiosError } from 'axios';

import { getErrorMessage, getErrorStatus } from '../../libs/utils/error.utils';
import { formatMoney } from '../../libs/utils/money.utils';
import type { Product } from '../../services/billing.types';
import { isReceiptRefusal } from '../../services/purchase.service';
import type { PaywallParams } from '../../types/navigation.types';

export const HEADINGS: Record<
  PaywallParams['reason'],
  { title: string; subtitle: string }
> = {
  upgrade: {
    title: 'Find more with Plus',
    subtitle: 'Every flip, with every figure behind it.',
  },
  daily_limit: {
    title: "That's your 10 for today",
    subtitle: 'Keep going with Quidflip Plus.',
  },
  unlock: {
    title: 'See the full breakdown',
    subtitle: 'Unlock this flip, or all of them with Plus.',
  },
};

export const BENEFITS = [
  'Unlimited flips and full breakdowns',
  'Searches and alerts, at any radius',
  'Sort and set a minimum profit',
  'Check any item on the spot',
];

const formatPlanPrice = (plan: Product): string =>
  `${formatMoney(plan.priceGBP)} a ${
    plan.id === 'plus_yearly' ? 'year' : 'month'
  }`;

export const formatRenewalTerms = (plan: Product): string => {
  const price = formatPlanPrice(plan);
  const charge = plan.trialDays
    ? `Free for ${plan.trialDays} days, then ${price}`
    : price;
  return `${charge}.\nRenews until you cancel.`;
};

const REFUSAL_MESSAGES_BY_CODE = {
  invalid_receipt:
    "The store couldn't confirm that purchase. If you were charged, ask it for a refund.",
  transaction_conflict:
    'That purchase belongs to another Quidflip account. Sign in with that one to use it.',
};

export const getPurchaseErrorMessage = (error: unknown): string => {
  if (!isAxiosError(error)) {
    return "The purchase didn't go through.";
  }
  return isReceiptRefusal(error)
    ? getErrorMessage(error, REFUSAL_MESSAGES_BY_CODE)
    : "We couldn't confirm your purchase yet. You won't pay twice.";
};

export const getRestoreErrorMessage = (error: unknown): string =>
  isAxiosError(error)
    ? getErrorMessage(error, REFUSAL_MESSAGES_BY_CODE)
    : "We couldn't reach the store.";

// Without a response, the server may already have spent the credit.
export const getUnlockErrorMessage = (error: unknown): string =>
  getErrorStatus(error) === null
    ? "We couldn't confirm that unlock. You keep your credit unless it worked."
    : "That flip didn't unlock. Your credit is safe.";
