import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ReportSkeleton } from '../../components/flip/report/ReportSkeleton';
import { ValuationReport } from '../../components/flip/report/ValuationReport';
import { Header } from '../../components/Header';
import { IconBadge } from '../../components/IconBadge';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { useCheck } from '../../libs/hooks/useChecks';
import { spacing } from '../../libs/theme';
import { formatAge } from '../../libs/utils/date.utils';
import { formatPrice } from '../../libs/utils/money.utils';
import type { RootScreenProps } from '../../types/navigation.types';

export const CheckResultScreen = ({
  navigation,
  route,
}: RootScreenProps<'CheckResult'>) => {
  const { checkId } = route.params;
  const { check, query } = useCheck(checkId);
  const header = (
    <>
      <Header title="Price check" onBack={navigation.goBack} />
      {check && <StaleDataBanner query={query} style={styles.banner} />}
    </>
  );

  if (!check?.valuation) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<ReportSkeleton />} />
      </Screen>
    );
  }

  const { savedFlipId } = check;
  return (
    <Screen
      scrollable
      footerDivider
      header={header}
      contentStyle={styles.content}
      footer={
        savedFlipId ? (
          <Button
            label="See your purchase"
            icon="checkmark-circle-outline"
            variant="secondary"
            onPress={() => navigation.navigate('CardDetail', { savedFlipId })}
          />
        ) : (
          <Button
            label="Record as bought"
            icon="bag-check-outline"
            onPress={() => navigation.navigate('RecordPurchase', { checkId })}
          />
        )
      }
    >
      <View style={styles.heading}>
        <IconBadge icon="pricetag-outline" size={48} />
        <View style={styles.title}>
          <AppText role="heading" variant="title">
            {check.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            At {formatPrice(check.askingGBP)} · Checked{' '}
            {formatAge(check.checkedAt)}
          </AppText>
        </View>
      </View>
      <ValuationReport
        valuation={check.valuation}
        isLoadingSales={query.isFetching}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl },
  content: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: 2 },
});
