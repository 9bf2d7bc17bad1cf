import { StyleSheet, View } from 'react-native';

import type { ValuationResponse } from '../../../api';
import {
  formatExclusion,
  formatSalesRate,
  SALE_WINDOW_DAYS,
} from '../../../libs/utils/valuation.utils';
import { AppText } from '../../AppText';
import { Chip } from '../../Chip';
import { Section } from '../Section';
import { ComparableList } from './ComparableList';
import { SalesFallback } from './SalesFallback';
import { SalesPlot } from './SalesPlot';

interface SalesEvidenceProps {
  valuation: ValuationResponse;
  isLoading: boolean;
}

export const SalesEvidence = ({ valuation, isLoading }: SalesEvidenceProps) => {
  const { soldSampleCount, salesPerWeek, priceRange, exclusions } = valuation;
  const { saleHistory, soldComparables } = valuation;
  if (soldSampleCount === null || salesPerWeek === null || !priceRange) {
    return null;
  }

  return (
    <>
      <Section
        title={`${soldSampleCount} sold in ${SALE_WINDOW_DAYS} days`}
        note={formatSalesRate(salesPerWeek)}
      >
        {saleHistory && soldComparables ? (
          <>
            <SalesPlot
              sales={saleHistory}
              priceRange={priceRange}
              soldMedianGBP={valuation.soldMedianGBP}
              askingGBP={valuation.askingGBP}
              computedAt={valuation.computedAt}
            />
            <ComparableList comparables={soldComparables} />
          </>
        ) : (
          <SalesFallback isLoading={isLoading} />
        )}
      </Section>
      {exclusions && exclusions.length > 0 && (
        <Section title="Left out of the price">
          <AppText variant="footnote" color="textSecondary">
            These sales weren't like for like, so we didn't count them.
          </AppText>
          <View style={styles.chips}>
            {exclusions.map(exclusion => (
              <Chip key={exclusion.reason} label={formatExclusion(exclusion)} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
