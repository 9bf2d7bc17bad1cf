import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { MonthBars } from '../../components/flip/MonthBars';
import { TaxYearTotal } from '../../components/flip/TaxYearTotal';
import { Header } from '../../components/Header';
import { LoadingView } from '../../components/LoadingView';
import { Panel } from '../../components/Panel';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { StateView } from '../../components/StateView';
import { useProfitSummary } from '../../libs/hooks/useProfitSummary';
import { radii, spacing } from '../../libs/theme';
import { formatLongDate } from '../../libs/utils/date.utils';
import type { RootScreenProps } from '../../types/navigation.types';
import { EstimateComparison } from './EstimateComparison';
import { ExportButton } from './ExportButton';
import { MonthList } from './MonthList';
import { RecentSales } from './RecentSales';
import { StockTotals } from './StockTotals';

const ProfitSkeleton = () => (
  <LoadingView label="Loading your profit" style={styles.skeleton}>
    <Skeleton height={220} radius={radii.panel} />
    <Skeleton width="35%" height={20} />
    <Skeleton height={80} radius={radii.panel} />
  </LoadingView>
);

export const ProfitScreen = ({ navigation }: RootScreenProps<'Profit'>) => {
  const query = useProfitSummary();
  const summary = query.data;
  const header = (
    <>
      <Header title="Your profit" onBack={navigation.goBack} />
      {summary && (
        <StaleDataBanner
          query={query}
          offlineMessage="Offline — showing your last totals"
          style={styles.banner}
        />
      )}
    </>
  );

  if (!summary) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<ProfitSkeleton />} />
      </Screen>
    );
  }

  // Export stays available, because earlier tax years may have records.
  if (summary.soldCount === 0 && summary.stock.itemCount === 0) {
    return (
      <Screen header={header} footer={<ExportButton variant="text" />}>
        <StateView
          icon="stats-chart-outline"
          title="No sales this tax year"
          message="Mark a saved flip as bought, then sold, and we'll add up what you really made."
          action={{
            label: 'See saved flips',
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  const { taxYear, months, soldCount } = summary;
  return (
    <Screen
      scrollable
      footerDivider
      header={header}
      footer={<ExportButton variant="primary" />}
      contentStyle={styles.content}
    >
      <Panel accessible background="hero">
        <TaxYearTotal summary={summary} variant="profit" />
        <AppText variant="footnote" color="onHeroSecondary">
          {formatLongDate(taxYear.startsOn)} to {formatLongDate(taxYear.endsOn)}
        </AppText>
        {soldCount > 0 && (
          <MonthBars
            months={months}
            height={88}
            hasLabels
            style={styles.chart}
          />
        )}
      </Panel>
      <StockTotals stock={summary.stock} />
      {soldCount > 0 && (
        <>
          <EstimateComparison summary={summary} />
          <MonthList months={months} />
          <RecentSales sales={summary.recentSales} />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl },
  content: { gap: spacing.xxl },
  chart: { marginTop: spacing.lg },
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.xl },
});
