import type { Card } from '../../api';
import { formatDistance } from '../../libs/utils/distance.utils';
import {
  formatProfitCondition,
  ISSUE_WORDING,
} from '../../libs/utils/issue.utils';
import { formatMoney, formatPrice } from '../../libs/utils/money.utils';

/** Summarises a card for screen readers. */
export const describeCard = ({
  listing,
  valuation,
  distanceMiles,
}: Card): string => {
  const { profitGBP, askingGBP, flipScore, issues } = valuation;
  const outcome = profitGBP < 0 ? 'loss' : 'profit';
  const condition = formatProfitCondition(issues);
  return [
    listing.title,
    `Estimated ${outcome} ${formatMoney(Math.abs(profitGBP))}${condition}`,
    `Asking ${formatPrice(askingGBP)}`,
    `Flip score ${flipScore}`,
    `${formatDistance(distanceMiles)} away`,
    ...issues.map(issue => ISSUE_WORDING[issue].label),
  ].join('. ');
};
