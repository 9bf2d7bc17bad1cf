import { z } from 'zod';

const MAX_AMOUNT_GBP = 10_000_000;

// A comma must separate thousands: "12,50" could mean £12.50 or £1,250.
const AMOUNT_PATTERN =
  /^£?\s*(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d{0,2})?$/;

interface AmountLimits {
  minGBP?: number;
  maxGBP?: number;
}

/** Returns the pounds in `text` ("£1,250", " 1250.5 "), or null if malformed. */
export const parseAmount = (text: string): number | null =>
  AMOUNT_PATTERN.test(text.trim()) ? Number(text.replace(/[£,\s]/g, '')) : null;

/** Returns the text that prefills an AmountField: "150" or "25.90". */
export const formatAmountInput = (amountGBP: number): string =>
  amountGBP.toFixed(Number.isInteger(amountGBP) ? 0 : 2);

const formatLimit = (amountGBP: number): string =>
  `£${amountGBP.toLocaleString('en-GB', {
    minimumFractionDigits: Number.isInteger(amountGBP) ? 0 : 2,
  })}`;

/** Creates a schema from an AmountField's text to pounds within the limits. */
export const createAmountSchema = ({
  minGBP = 0,
  maxGBP = MAX_AMOUNT_GBP,
}: AmountLimits = {}): z.ZodType<number, string> => {
  const range = `${formatLimit(minGBP)} to ${formatLimit(maxGBP)}`;
  const rangeMessage = `Enter an amount from ${range}.`;
  return z
    .string()
    .transform(parseAmount)
    .pipe(
      z
        .number('Enter an amount in pounds, like 25 or 12.50.')
        .min(minGBP, rangeMessage)
        .max(maxGBP, rangeMessage),
    );
};
