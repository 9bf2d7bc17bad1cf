import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { ProfitText } from '../../components/flip/ProfitText';
import { SplitRow } from '../../components/flip/SplitRow';
import { formatInlineProfit } from '../../libs/utils/money.utils';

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
    <SplitRow
      style={styles.row}
      trailing={
        <>
          <ProfitText profitGBP={profitGBP} />
          <AppText variant="footnote" color="textSecondary" tabular>
            Estimate {formatInlineProfit(estimatedProfitGBP)}
          </AppText>
        </>
      }
    >
      <AppText variant="subhead" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {caption}
      </AppText>
    </SplitRow>
  </>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
