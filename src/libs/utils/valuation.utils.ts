import type {
  Exclusion,
  ExclusionReason,
  FeeRateResponse,
  ParcelBand,
  ValuationResponse,
} from '../../api';
import { formatProfitCondition } from './issue.utils';
import {
  convertToPence,
  formatInlineProfit,
  formatPrice,
  formatRoi,
} from './money.utils';

export const SALE_WINDOW_DAYS = 90;

const WEEKS_PER_MONTH = 52 / 12;

export const PARCEL_BAND_LABELS: Readonly<Record<ParcelBand, string>> = {
  large_letter: 'large letter',
  small: 'small parcel',
  medium: 'medium parcel',
  large: 'large parcel',
  collection_only: 'buyer collects',
};

const EXCLUSION_LABELS: Readonly<
  Record<ExclusionReason, [singular: string, plural?: string]>
> = {
  faulty: ['faulty'],
  box_only: ['box only'],
  accessory: ['accessory', 'accessories'],
  part: ['spare part', 'spare parts'],
  lot: ['job lot', 'job lots'],
  sealed: ['new and sealed'],
  other_variant: ['other version', 'other versions'],
  duplicate: ['duplicate', 'duplicates'],
  outlier: ['unusual price', 'unusual prices'],
};

export const getProfitColor = (profitGBP: number): 'profit' | 'loss' =>
  profitGBP > 0 ? 'profit' : 'loss';

export const formatProfitCaption = ({
  profitGBP,
  roiPct,
  issues,
}: ValuationResponse): string => {
  const subject = profitGBP < 0 ? 'Estimated loss' : 'Estimated profit';
  const suffix =
    formatProfitCondition(issues) || ` · ${formatLabelledRoi(roiPct)}`;
  return subject + suffix;
};

/** Falls back to `formatProfitCaption` when there is no range to show. */
export const formatProfitRangeCaption = (
  valuation: ValuationResponse,
): string => {
  const { profitRange, issues } = valuation;
  if (!profitRange || profitRange.lowGBP === profitRange.highGBP) {
    return formatProfitCaption(valuation);
  }
  const low = formatInlineProfit(profitRange.lowGBP);
  const high = formatInlineProfit(profitRange.highGBP);
  return `Likely ${low} to ${high}${formatProfitCondition(issues)}`;
};

/** "55.5% ROI", or "ROI —" when `roiPct` is null. */
export const formatLabelledRoi = (roiPct: number | null): string =>
  roiPct === null ? `ROI ${formatRoi(roiPct)}` : `${formatRoi(roiPct)} ROI`;

/** "12.8% + 30p". */
export const formatFeeRate = ({
  finalValueRate,
  perOrderFeeGBP,
}: FeeRateResponse): string => {
  const percent = Number((finalValueRate * 100).toFixed(2));
  const perOrderFee =
    perOrderFeeGBP < 1
      ? `${convertToPence(perOrderFeeGBP)}p`
      : formatPrice(perOrderFeeGBP);
  return `${percent}% + ${perOrderFee}`;
};

export const formatSalesRate = (salesPerWeek: number): string =>
  salesPerWeek >= 1
    ? `About ${Math.round(salesPerWeek)} a week`
    : `About ${Math.round(salesPerWeek * WEEKS_PER_MONTH)} a month`;

export const formatExclusion = ({ reason, count }: Exclusion): string => {
  const [singular, plural = singular] = EXCLUSION_LABELS[reason];
  return `${count} ${count === 1 ? singular : plural}`;
};
