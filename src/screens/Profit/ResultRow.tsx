import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { ProfitText } from '../../components/flip/ProfitText';
import { spacing } from '../../libs/theme';
import { formatProfit } from '../../libs/utils/money.utils';

interface ResultRowProps {
  title: string;
  caption: string;
  profitGBP: number;
  estimatedProfitGBP: number;
}

export const ResultRow = ({
  title,
  caption,
  profitGBP,
  estimatedProfitGBP,
}: ResultRowProps) => (
  <>
    <Divider />
    <View style={styles.row}>
      <View style={styles.description}>
        <AppText variant="subhead" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <View style={styles.amounts}>
        <ProfitText profitGBP={profitGBP} align="right" />
        <AppText variant="footnote" color="textSecondary" align="right" tabular>
          Estimate {formatProfit(estimatedProfitGBP)}
        </AppText>
      </View>
    </View>
  </>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  description: { flex: 1 },
  amounts: { maxWidth: '55%' },
});
