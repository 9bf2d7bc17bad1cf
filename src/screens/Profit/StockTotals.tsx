import { StyleSheet, View } from 'react-native';

import type { StockSummary } from '../../api';
import { AppText } from '../../components/AppText';
import { ProfitText } from '../../components/flip/ProfitText';
import { Section } from '../../components/flip/Section';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { formatMoney } from '../../libs/utils/money.utils';

interface StockTotalsProps {
  stock: StockSummary;
}

export const StockTotals = ({
  stock: { itemCount, paidGBP, estimatedProfitGBP },
}: StockTotalsProps) => (
  <Section
    title="In stock"
    note={`${itemCount} ${itemCount === 1 ? 'item' : 'items'} to sell`}
  >
    <View style={styles.tiles}>
      <Panel accessible style={styles.tile}>
        <AppText variant="footnote" color="textSecondary">
          Money tied up
        </AppText>
        <AppText variant="title" tabular>
          {formatMoney(paidGBP)}
        </AppText>
      </Panel>
      <Panel accessible style={styles.tile}>
        <AppText variant="footnote" color="textSecondary">
          Estimated profit
        </AppText>
        <ProfitText
          variant="title"
          profitGBP={itemCount > 0 ? estimatedProfitGBP : null}
        />
      </Panel>
    </View>
  </Section>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '45%', gap: 2 },
});
