import { isFuture, isWithinInterval, parseISO } from 'date-fns';
import { z } from 'zod';

import { createAmountSchema } from '../../libs/utils/amount.utils';
import { formatPrice } from '../../libs/utils/money.utils';
import {
  getCollectionInterval,
  getDefaultCollectionTime,
  getDefaultOffer,
  MAX_COLLECTION_DAYS,
  MIN_OFFER_GBP,
} from '../../libs/utils/offer.utils';
import type { MessageSubject } from './useMessageSubject';

interface MessageFormValues {
  offerGBP: string;
  collectAt: Date;
}

export interface MessageTerms {
  offerGBP: number | null;
  collectAt: Date;
}

export const createOfferSchema = (
  askingGBP: number,
): z.ZodType<number | null, string> =>
  askingGBP < MIN_OFFER_GBP
    ? z.string().transform(() => null)
    : createAmountSchema({ minGBP: MIN_OFFER_GBP, maxGBP: askingGBP });

export const createMessageSchema = (
  askingGBP: number,
): z.ZodType<MessageTerms, MessageFormValues> =>
  z.object({
    offerGBP: createOfferSchema(askingGBP),
    collectAt: z
      .date()
      .refine(
        collectAt =>
          isWithinInterval(collectAt, getCollectionInterval(new Date())),
        `Pick a time in the next ${MAX_COLLECTION_DAYS} days.`,
      ),
  });

/** Reuses the previous offer and collection time while they are still valid. */
export const getMessageFormValues = ({
  listing: { askingGBP },
  previousOfferGBP,
  previousCollectAt,
}: MessageSubject): MessageFormValues => {
  const offerGBP =
    previousOfferGBP !== null && previousOfferGBP <= askingGBP
      ? previousOfferGBP
      : getDefaultOffer(askingGBP);
  const collectAt = previousCollectAt && parseISO(previousCollectAt);
  return {
    offerGBP: offerGBP === null ? '' : formatPrice(offerGBP),
    collectAt:
      collectAt && isFuture(collectAt)
        ? collectAt
        : getDefaultCollectionTime(new Date()),
  };
};
