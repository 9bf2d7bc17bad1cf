import type {
  CheckResponse,
  ProfitSummaryResponse,
  SavedFlipResponse,
  ValuationResponse,
} from '../../src/api';
import { buildSavedFlip, buildValuation } from './flip-builders';

/** Adds ten sales, titled "Sale 1" to "Sale 10", from £191 to £200. */
export const buildValuationWithSales = (
  overrides: Partial<ValuationResponse> = {},
) => {
  const sales = Array.from({ length: 10 }, (_, index) => ({
    title: `Sale ${index + 1}`,
    priceGBP: 191 + index,
    soldAt: '2027-01-08',
  }));
  return buildValuation({
    soldComparables: sales,
    saleHistory: sales,
    ...overrides,
  });
};

export const buildBoughtFlip = (overrides: Partial<SavedFlipResponse> = {}) =>
  buildSavedFlip({
    status: 'bought',
    paidGBP: 90,
    boughtOn: '2027-01-04',
    ...overrides,
  });

export const buildSoldFlip = (overrides: Partial<SavedFlipResponse> = {}) =>
  buildBoughtFlip({
    status: 'sold',
    soldGBP: 210,
    soldOn: '2027-01-08',
    feesGBP: 27,
    postageGBP: 4.5,
    actualProfitGBP: 88.5,
    ...overrides,
  });

export const buildCheck = (
  overrides: Partial<CheckResponse> = {},
): CheckResponse => ({
  id: 'check-1',
  title: 'Canon EOS 250D',
  askingGBP: 100,
  valuation: buildValuationWithSales(),
  noCardReason: null,
  suggestedWords: [],
  savedFlipId: null,
  checkedAt: '2027-01-09T10:00:00Z',
  ...overrides,
});

export const buildProfitSummary = (
  overrides: Partial<ProfitSummaryResponse> = {},
): ProfitSummaryResponse => ({
  taxYear: { label: '2026/27', startsOn: '2026-04-06', endsOn: '2027-04-05' },
  soldCount: 6,
  profitGBP: 412.3,
  estimatedProfitGBP: 400,
  months: [
    {
      month: '2026-11-01',
      soldCount: 1,
      profitGBP: -20,
      estimatedProfitGBP: 30,
    },
    { month: '2026-12-01', soldCount: 0, profitGBP: 0, estimatedProfitGBP: 0 },
    {
      month: '2027-01-01',
      soldCount: 5,
      profitGBP: 432.3,
      estimatedProfitGBP: 370,
    },
  ],
  stock: { itemCount: 2, paidGBP: 260, estimatedProfitGBP: 110.5 },
  recentSales: [
    {
      savedFlipId: 'saved-flip-1',
      title: 'Canon EOS 250D',
      soldOn: '2027-01-08',
      profitGBP: 88.5,
      estimatedProfitGBP: 69.1,
    },
  ],
  ...overrides,
});
