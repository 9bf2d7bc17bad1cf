import { formatProfit } from '../../libs/utils/money.utils';
import { getProfitColor } from '../../libs/utils/valuation.utils';
import { AppText, type AppTextProps } from '../AppText';

interface ProfitTextProps extends Omit<AppTextProps, 'children'> {
  profitGBP: number;
}

/** A signed amount in the profit or loss colour. */
export const ProfitText = ({ profitGBP, ...textProps }: ProfitTextProps) => (
  <AppText
    variant="subheadStrong"
    color={getProfitColor(profitGBP)}
    tabular
    {...textProps}
  >
    {formatProfit(profitGBP)}
  </AppText>
);
