import { StyleSheet, View } from 'react-native';

import type { ProfitSummaryResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { AmountRow } from '../../components/flip/AmountRow';
import { MeterBar } from '../../components/flip/MeterBar';
import { Section } from '../../components/flip/Section';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { formatMoney, sumAmounts } from '../../libs/utils/money.utils';

interface EstimateComparisonProps {
  summary: ProfitSummaryResponse;
}

const formatDifference = (differenceGBP: number): string => {
  if (differenceGBP === 0) {
    return 'You made exactly what we estimated.';
  }
  const amount = formatMoney(Math.abs(differenceGBP));
  const comparison = differenceGBP > 0 ? 'more' : 'less';
  return `You made ${amount} ${comparison} than we estimated.`;
};

export const EstimateComparison = ({
  summary: { profitGBP, estimatedProfitGBP },
}: EstimateComparisonProps) => {
  const maxGBP = Math.max(profitGBP, estimatedProfitGBP);
  return (
    <Section title="Estimate against actual">
      <Panel style={styles.panel}>
        <View style={styles.measure}>
          <AmountRow label="Estimated" amountGBP={estimatedProfitGBP} />
          <MeterBar
            value={estimatedProfitGBP}
            maxValue={maxGBP}
            color="controlOutline"
          />
        </View>
        <View style={styles.measure}>
          <AmountRow label="Actual" amountGBP={profitGBP} />
          <MeterBar value={profitGBP} maxValue={maxGBP} color="profit" />
        </View>
        <AppText variant="footnote" color="textSecondary">
          {formatDifference(sumAmounts(profitGBP, -estimatedProfitGBP))}
        </AppText>
      </Panel>
    </Section>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  measure: { gap: 6 },
});
