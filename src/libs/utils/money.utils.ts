const MINUS_SIGN = '−';
const WORD_JOINER = '\u2060';

const createCurrencyFormat = (fractionDigits: number): Intl.NumberFormat =>
  new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency: 'GBP',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });

const penceFormat = createCurrencyFormat(2);
const poundsFormat = createCurrencyFormat(0);

const formatAmount = (amountGBP: number, format: Intl.NumberFormat): string =>
  (amountGBP < 0 ? MINUS_SIGN : '') + format.format(Math.abs(amountGBP));

export const convertToPence = (amountGBP: number): number =>
  Math.round(amountGBP * 100);

/** Adds in integer pence, so the result has no floating-point error. */
export const sumAmounts = (...amountsGBP: number[]): number =>
  amountsGBP.reduce((total, amount) => total + convertToPence(amount), 0) / 100;

/** Always shows pence: "£345.00", "−£5.00". */
export const formatMoney = (amountGBP: number): string =>
  formatAmount(amountGBP, penceFormat);

/** Omits zero pence: "£345", "£44.46", "−£5". */
export const formatPrice = (amountGBP: number): string =>
  formatAmount(
    amountGBP,
    Number.isInteger(amountGBP) ? poundsFormat : penceFormat,
  );

/** Shows the sign and pence: "+£69.10", "−£12.00". Zero has no sign. */
export const formatProfit = (profitGBP: number): string =>
  (profitGBP > 0 ? '+' : '') + formatMoney(profitGBP);

/** For running text, where a line could break between the sign and "£". */
export const formatInlineProfit = (profitGBP: number): string =>
  formatProfit(profitGBP).replace(/^[+−]/, sign => sign + WORD_JOINER);

/** `roiPct` is null when the asking price is £0. */
export const formatRoi = (roiPct: number | null): string => {
  if (roiPct === null) {
    return '—';
  }
  const digits = Math.abs(roiPct).toLocaleString('en-GB', {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return `${roiPct < 0 ? MINUS_SIGN : ''}${digits}%`;
};
