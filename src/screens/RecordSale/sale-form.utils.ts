import { z } from 'zod';

import type { FeeRateResponse, SavedFlipResponse } from '../../api';
import {
  createAmountSchema,
  formatAmountInput,
} from '../../libs/utils/amount.utils';
import { convertToPence, sumAmounts } from '../../libs/utils/money.utils';
import {
  parseRecordDate,
  recordDateSchema,
} from '../../libs/utils/record-date.utils';
import { getDefaultPricePaid } from '../../libs/utils/saved-flip.utils';

// Scaling the rate to an integer makes half a penny round up, as on the server.
const RATE_SCALE = 1_000_000;

export const saleSchema = z.object({
  soldGBP: createAmountSchema(),
  paidGBP: createAmountSchema(),
  feesGBP: createAmountSchema(),
  postageGBP: createAmountSchema(),
  soldOn: recordDateSchema,
});

const formatOptionalAmount = (amountGBP: number | null | undefined): string =>
  typeof amountGBP === 'number' ? formatAmountInput(amountGBP) : '';

/** Prefills the recorded amounts, then the estimates of a flip that is not locked. */
export const getSaleFormValues = (
  flip: SavedFlipResponse,
): z.input<typeof saleSchema> => {
  const estimate = flip.locked ? null : flip.snapshot;
  return {
    soldGBP: formatOptionalAmount(flip.soldGBP ?? estimate?.soldMedianGBP),
    paidGBP: formatAmountInput(getDefaultPricePaid(flip)),
    feesGBP: formatOptionalAmount(flip.feesGBP ?? estimate?.feesGBP),
    postageGBP: formatOptionalAmount(flip.postageGBP ?? estimate?.postageGBP),
    soldOn: parseRecordDate(flip.soldOn),
  };
};

export const estimateFees = (
  soldGBP: number,
  feeRate: FeeRateResponse,
): number => {
  const scaledRate = Math.round(feeRate.finalValueRate * RATE_SCALE);
  const finalValuePence = Math.round(
    (convertToPence(soldGBP) * scaledRate) / RATE_SCALE,
  );
  return sumAmounts(finalValuePence / 100, feeRate.perOrderFeeGBP);
};

export const calculateSaleProfit = (
  sale: z.output<typeof saleSchema>,
): number =>
  sumAmounts(sale.soldGBP, -sale.paidGBP, -sale.feesGBP, -sale.postageGBP);
