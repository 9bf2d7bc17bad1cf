import { StyleSheet } from 'react-native';

import type { ValuationResponse } from '../../../api';
import { isProfitConditional } from '../../../libs/utils/issue.utils';
import { formatMoney } from '../../../libs/utils/money.utils';
import {
  formatFeeRate,
  formatLabelledRoi,
  getProfitColor,
  PARCEL_BAND_LABELS,
} from '../../../libs/utils/valuation.utils';
import { AppText } from '../../AppText';
import { Divider } from '../../Divider';
import { Panel } from '../../Panel';
import { AmountRow, TotalRow } from '../AmountRow';

interface ProfitBreakdownProps {
  valuation: ValuationResponse;
}

export const ProfitBreakdown = ({ valuation }: ProfitBreakdownProps) => {
  const { feeRate, parcelBand, profitGBP, roiPct } = valuation;
  const profitLabel = isProfitConditional(valuation.issues)
    ? 'If it works'
    : 'You keep';
  const outcome = profitGBP < 0 ? 'You lose' : profitLabel;
  return (
    <Panel style={styles.panel}>
      <AmountRow
        label="Sold for (median)"
        amountGBP={valuation.soldMedianGBP}
      />
      <AmountRow label="Asking price" amountGBP={valuation.askingGBP} isCost />
      <AmountRow
        label={feeRate ? `Fees · ${formatFeeRate(feeRate)}` : 'Fees'}
        amountGBP={valuation.feesGBP}
        isCost
      />
      <AmountRow
        label={
          parcelBand ? `Postage · ${PARCEL_BAND_LABELS[parcelBand]}` : 'Postage'
        }
        amountGBP={valuation.postageGBP}
        isCost
      />
      <Divider />
      <TotalRow label={`${outcome} · ${formatLabelledRoi(roiPct)}`}>
        <AppText
          variant="subheadStrong"
          color={getProfitColor(profitGBP)}
          tabular
        >
          {formatMoney(profitGBP)}
        </AppText>
      </TotalRow>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: 9, paddingVertical: 14 },
});
