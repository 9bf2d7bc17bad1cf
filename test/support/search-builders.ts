import type { SearchResponse } from '../../src/api';

export const buildSearch = (
  overrides: Partial<SearchResponse> = {},
): SearchResponse => ({
  id: 'search-1',
  query: 'ps5',
  radiusMiles: 25,
  minProfitGBP: 30,
  sort: 'profit',
  alertsEnabled: false,
  newFlipCount: 3,
  bestProfitGBP: 65.02,
  ...overrides,
});
