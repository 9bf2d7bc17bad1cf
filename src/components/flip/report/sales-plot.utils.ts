import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { AmountRange, SalePoint } from '../../../api';
import { SALE_WINDOW_DAYS } from '../../../libs/utils/valuation.utils';

export const PLOT_HEIGHT = 140;
export const LABEL_HEIGHT = 16;

const VERTICAL_INSET = LABEL_HEIGHT;
const HORIZONTAL_INSET_PERCENT = 2;

export interface SalesPlotData {
  sales: readonly SalePoint[];
  soldMedianGBP: number;
  askingGBP: number;
  priceRange: AmountRange;
  /** The end of the time axis. */
  computedAt: string;
}

/** `y` values are points from the top of the plot. */
interface SalesPlotLayout {
  points: { xPercent: number; y: number }[];
  medianY: number;
  askingY: number;
  medianLabelY: number;
  askingLabelY: number;
  rangeTopY: number;
  rangeBottomY: number;
}

const createPriceScale = (
  pricesGBP: number[],
): ((priceGBP: number) => number) => {
  const maxGBP = Math.max(...pricesGBP);
  const spanGBP = maxGBP - Math.min(...pricesGBP);
  return priceGBP => {
    const fraction = spanGBP === 0 ? 0.5 : (maxGBP - priceGBP) / spanGBP;
    return VERTICAL_INSET + fraction * (PLOT_HEIGHT - 2 * VERTICAL_INSET);
  };
};

const calculateXPercent = (soldAt: string, computedAt: string): number => {
  const ageDays = differenceInCalendarDays(
    parseISO(computedAt),
    parseISO(soldAt),
  );
  const fraction = Math.min(Math.max(1 - ageDays / SALE_WINDOW_DAYS, 0), 1);
  return (
    HORIZONTAL_INSET_PERCENT + fraction * (100 - 2 * HORIZONTAL_INSET_PERCENT)
  );
};

export const calculateSalesPlotLayout = ({
  sales,
  soldMedianGBP,
  askingGBP,
  priceRange,
  computedAt,
}: SalesPlotData): SalesPlotLayout => {
  const calculateY = createPriceScale([
    ...sales.map(sale => sale.priceGBP),
    priceRange.lowGBP,
    priceRange.highGBP,
    askingGBP,
  ]);
  const medianY = calculateY(soldMedianGBP);
  const askingY = calculateY(askingGBP);

  // Labels that would overlap move apart by equal distances.
  const overlap = Math.max(LABEL_HEIGHT - Math.abs(askingY - medianY), 0);
  const labelOffset = (askingY >= medianY ? overlap : -overlap) / 2;

  return {
    points: sales.map(sale => ({
      xPercent: calculateXPercent(sale.soldAt, computedAt),
      y: calculateY(sale.priceGBP),
    })),
    medianY,
    askingY,
    medianLabelY: medianY - labelOffset,
    askingLabelY: askingY + labelOffset,
    rangeTopY: calculateY(priceRange.highGBP),
    rangeBottomY: calculateY(priceRange.lowGBP),
  };
};
