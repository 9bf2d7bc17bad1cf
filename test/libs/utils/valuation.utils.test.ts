import {
  formatExclusion,
  formatFeeRate,
  formatProfitCaption,
  formatProfitRangeCaption,
  formatSalesRate,
} from '../../../src/libs/utils/valuation.utils';
import { buildValuation } from '../../support/flip-builders';

test.each([
  [{}, 'Estimated profit · 69.1% ROI'],
  [{ roiPct: null }, 'Estimated profit · ROI —'],
  [{ profitGBP: -10, roiPct: -10 }, 'Estimated loss · −10.0% ROI'],
  [{ issues: ['faulty_words'] }, 'Estimated profit if it works'],
  [{ issues: ['locked_words'] }, 'Estimated profit if it works'],
  [{ issues: ['too_cheap'] }, 'Estimated profit · 69.1% ROI'],
])('formatProfitCaption with %j is %s', (overrides, expected) => {
  expect(formatProfitCaption(buildValuation(overrides))).toBe(expected);
});

test.each([
  [{}, 'Likely +\u2060£60.38 to +\u2060£77.82'],
  [
    { issues: ['faulty_words'] },
    'Likely +\u2060£60.38 to +\u2060£77.82 if it works',
  ],
  [
    { profitRange: { lowGBP: -4, highGBP: 9 } },
    'Likely −\u2060£4.00 to +\u2060£9.00',
  ],
  [
    { profitRange: { lowGBP: 69.1, highGBP: 69.1 } },
    'Estimated profit · 69.1% ROI',
  ],
  [{ profitRange: null }, 'Estimated profit · 69.1% ROI'],
])('formatProfitRangeCaption with %j is %s', (overrides, expected) => {
  expect(formatProfitRangeCaption(buildValuation(overrides))).toBe(expected);
});

test.each([
  [0.128, 0.3, '12.8% + 30p'],
  [0.07, 1.5, '7% + £1.50'],
])(
  'formatFeeRate(%p, %p) is %s',
  (finalValueRate, perOrderFeeGBP, expected) => {
    expect(formatFeeRate({ finalValueRate, perOrderFeeGBP })).toBe(expected);
  },
);

test.each([
  [1.8, 'About 2 a week'],
  [0.7, 'About 3 a month'],
  [0.2, 'About 1 a month'],
])('formatSalesRate(%p) is %s', (salesPerWeek, expected) => {
  expect(formatSalesRate(salesPerWeek)).toBe(expected);
});

test.each([
  ['accessory', 1, '1 accessory'],
  ['accessory', 12, '12 accessories'],
  ['faulty', 4, '4 faulty'],
] as const)('formatExclusion(%s, %p) is %s', (reason, count, expected) => {
  expect(formatExclusion({ reason, count })).toBe(expected);
});
