import {
  formatMoney,
  formatPrice,
  formatProfit,
  formatRoi,
  sumAmounts,
} from '../../../src/libs/utils/money.utils';

test.each([
  [345, '£345.00'],
  [-5, '−£5.00'],
  [12345.6, '£12,345.60'],
  [-0, '£0.00'],
])('formatMoney(%p) is %s', (amountGBP, expected) => {
  expect(formatMoney(amountGBP)).toBe(expected);
});

test.each([
  [345, '£345'],
  [44.4, '£44.40'],
  [-190, '−£190'],
  [-0, '£0'],
])('formatPrice(%p) is %s', (amountGBP, expected) => {
  expect(formatPrice(amountGBP)).toBe(expected);
});

test.each([
  [69.1, '+£69.10'],
  [-12, '−£12.00'],
  [0, '£0.00'],
])('formatProfit(%p) is %s', (profitGBP, expected) => {
  expect(formatProfit(profitGBP)).toBe(expected);
});

test.each([
  [69.1, '69.1%'],
  [50, '50.0%'],
  [-12.5, '−12.5%'],
  [1250.4, '1,250.4%'],
  [null, '—'],
])('formatRoi(%p) is %s', (roiPct, expected) => {
  expect(formatRoi(roiPct)).toBe(expected);
});

test('sumAmounts has no floating-point error', () => {
  expect(sumAmounts(0.1, 0.2, -0.3)).toBe(0);
});
