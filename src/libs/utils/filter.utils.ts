import { z } from 'zod';

import { createAmountSchema, formatAmountInput } from './amount.utils';

const MIN_RADIUS_MILES = 1;
const MAX_RADIUS_MILES = 100;
const MAX_MIN_PROFIT_GBP = 1000;
const RADIUS_MESSAGE = `Enter a whole number of miles from ${MIN_RADIUS_MILES} to ${MAX_RADIUS_MILES}.`;

export const radiusMilesSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, RADIUS_MESSAGE)
  .transform(Number)
  .pipe(
    z
      .number(RADIUS_MESSAGE)
      .min(MIN_RADIUS_MILES, RADIUS_MESSAGE)
      .max(MAX_RADIUS_MILES, RADIUS_MESSAGE),
  );

export const filtersSchema = z.object({
  // null selects the whole UK.
  radiusMiles: radiusMilesSchema.nullable(),
  minProfitGBP: createAmountSchema({ maxGBP: MAX_MIN_PROFIT_GBP }),
  sort: z.enum(['score', 'profit', 'roi']),
});

export type FilterFormValues = z.input<typeof filtersSchema>;
export type Filters = z.output<typeof filtersSchema>;

export const SORT_LABELS: Record<Filters['sort'], string> = {
  score: 'Flip score',
  profit: 'Profit',
  roi: 'ROI',
};

export const getFilterFormValues = (filters: Filters): FilterFormValues => ({
  radiusMiles: filters.radiusMiles?.toString() ?? null,
  minProfitGBP: formatAmountInput(filters.minProfitGBP),
  sort: filters.sort,
});

export const formatRadius = (radiusMiles: number | null): string => {
  if (radiusMiles === null) {
    return 'Whole UK';
  }
  return radiusMiles === 1 ? '1 mile' : `${radiusMiles} miles`;
};
