import { View } from 'react-native';

import type { ProfitSummaryResponse } from '../../api';
import type { TextVariant } from '../../libs/theme';
import { formatMoney } from '../../libs/utils/money.utils';
import { AppText } from '../AppText';

const MAX_AMOUNT_FONT_SCALE = 1.25;

interface TaxYearTotalProps {
  /** Undefined until it has loaded. */
  summary: ProfitSummaryResponse | undefined;
  variant: TextVariant;
}

/** The tax year's profit, in the hero panel's colours. */
export const TaxYearTotal = ({ summary, variant }: TaxYearTotalProps) => (
  <View>
    <AppText variant="footnote" color="onHeroSecondary">
      Made this tax year{summary && ` · ${summary.soldCount} sold`}
    </AppText>
    <AppText
      variant={variant}
      color={summary && summary.profitGBP < 0 ? 'onHeroLoss' : 'onHeroProfit'}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
    >
      {summary ? formatMoney(summary.profitGBP) : '—'}
    </AppText>
  </View>
);
