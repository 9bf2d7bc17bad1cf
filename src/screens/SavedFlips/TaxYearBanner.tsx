import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import type { StockSummary } from '../../api';
import { AppText } from '../../components/AppText';
import { MonthBars } from '../../components/flip/MonthBars';
import { TaxYearTotal } from '../../components/flip/TaxYearTotal';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { useProfitSummary } from '../../libs/hooks/useProfitSummary';
import { PRESSED_OPACITY, spacing, useIsCompactLayout } from '../../libs/theme';
import { formatMoney } from '../../libs/utils/money.utils';

const MONTH_COUNT = 6;
const COMPACT_MONTH_COUNT = 3;
const MONTH_WIDTH = 14;

interface FirstSalePromptProps {
  stock: StockSummary;
}

const FirstSalePrompt = ({ stock }: FirstSalePromptProps) => {
  const hasStock = stock.itemCount > 0;
  return (
    <>
      <AppText variant="bodyStrong" color="onHero">
        {hasStock
          ? `${formatMoney(stock.paidGBP)} in stock`
          : 'Track your real profit'}
      </AppText>
      <AppText variant="footnote" color="onHeroSecondary">
        {hasStock
          ? 'Mark a flip as sold to count its profit.'
          : 'Mark a flip as bought, then sold.'}
      </AppText>
    </>
  );
};

export const TaxYearBanner = () => {
  const navigation = useNavigation();
  const { data: summary } = useProfitSummary();
  const monthCount = useIsCompactLayout() ? COMPACT_MONTH_COUNT : MONTH_COUNT;
  const months = summary?.soldCount ? summary.months.slice(-monthCount) : [];

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens your profit"
      onPress={() => navigation.navigate('Profit')}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <Panel background="hero" style={styles.panel}>
        <View style={styles.total}>
          {summary?.soldCount === 0 ? (
            <FirstSalePrompt stock={summary.stock} />
          ) : (
            <TaxYearTotal summary={summary} variant="largeTitle" />
          )}
        </View>
        <MonthBars
          months={months}
          height={46}
          style={{ width: months.length * MONTH_WIDTH }}
        />
        <Icon name="chevron-forward" size={18} color="onHeroSecondary" />
      </Panel>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg },
  pressed: { opacity: PRESSED_OPACITY },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  total: { flex: 1 },
});
