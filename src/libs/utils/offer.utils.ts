import { addDays, set, startOfMinute } from 'date-fns';

import { formatCollectionTime } from './date.utils';
import { convertToPence, formatPrice, sumAmounts } from './money.utils';

export const MIN_OFFER_GBP = 1;
export const MAX_COLLECTION_DAYS = 14;

const DEFAULT_OFFER_PERCENT = 90;
const OFFER_STEP_GBP = 5;
// At or below this asking price the stepper moves by £1 instead.
const MAX_FINE_STEP_ASKING_GBP = 20;
const DEFAULT_COLLECTION_HOUR = 14;

/** Returns null when `askingGBP` is below the minimum offer. */
export const getDefaultOffer = (askingGBP: number): number | null => {
  if (askingGBP < MIN_OFFER_GBP) {
    return null;
  }
  const wholePounds = Math.floor(
    (convertToPence(askingGBP) * DEFAULT_OFFER_PERCENT) / 10_000,
  );
  return wholePounds >= OFFER_STEP_GBP
    ? wholePounds - (wholePounds % OFFER_STEP_GBP)
    : Math.max(wholePounds, MIN_OFFER_GBP);
};

/** Returns the next multiple of the step, between £1 and `askingGBP`. */
export const stepOffer = (
  offerGBP: number,
  direction: 'up' | 'down',
  askingGBP: number,
): number => {
  const stepGBP = askingGBP <= MAX_FINE_STEP_ASKING_GBP ? 1 : OFFER_STEP_GBP;
  const stepCount =
    direction === 'up'
      ? Math.floor(offerGBP / stepGBP) + 1
      : Math.ceil(offerGBP / stepGBP) - 1;
  return Math.min(Math.max(stepCount * stepGBP, MIN_OFFER_GBP), askingGBP);
};

/** Fees and postage do not depend on the price paid, so locked cards work too. */
export const calculateProfitAtPrice = (
  valuation: { profitGBP: number; askingGBP: number },
  priceGBP: number,
): number => sumAmounts(valuation.profitGBP, valuation.askingGBP, -priceGBP);

export const getDefaultCollectionTime = (now: Date): Date =>
  set(addDays(now, 1), {
    hours: DEFAULT_COLLECTION_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });

export const getCollectionInterval = (
  now: Date,
): { start: Date; end: Date } => ({
  start: startOfMinute(now),
  end: addDays(now, MAX_COLLECTION_DAYS),
});

export const buildSellerMessage = (
  offerGBP: number | null,
  collectAt: Date,
  now = new Date(),
): string => {
  const offer = offerGBP === null ? '' : `offer ${formatPrice(offerGBP)} and `;
  const time = formatCollectionTime(collectAt, now);
  return `Hi, is this still available? I could ${offer}collect on ${time}.`;
};
