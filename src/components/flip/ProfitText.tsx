import { formatProfit } from '../../libs/utils/money.utils';
import { getProfitColor } from '../../libs/utils/valuation.utils';
import { AppText, type AppTextProps } from '../AppText';

interface ProfitTextProps extends Omit<AppTextProps, 'children'> {
  /** Null when a form lacks the amounts to calculate it. */
  profitGBP: number | null;
}

/** A signed amount in the profit or loss colour. */
export const ProfitText = ({ profitGBP, ...textProps }: ProfitTextProps) => (
  <AppText
    variant="subheadStrong"
    color={profitGBP === null ? 'textSecondary' : getProfitColor(profitGBP)}
    tabular
    {...textProps}
  >
    {profitGBP === null ? '—' : formatProfit(profitGBP)}
  </AppText>
);
