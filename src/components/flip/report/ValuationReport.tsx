import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ValuationResponse } from '../../../api';
import { ESTIMATE_NOTICE } from '../../../libs/notices';
import { spacing } from '../../../libs/theme';
import { formatMoney } from '../../../libs/utils/money.utils';
import { formatProfitRangeCaption } from '../../../libs/utils/valuation.utils';
import { Note } from '../Note';
import { ProfitHeadline } from '../ProfitHeadline';
import { IssueExplanations } from './IssueExplanations';
import { ProfitBreakdown } from './ProfitBreakdown';
import { SalesEvidence } from './SalesEvidence';
import { ScoreBreakdown } from './ScoreBreakdown';

interface ValuationReportProps {
  valuation: ValuationResponse;
  /** Shown directly under the breakdown. */
  unlockPrompt?: ReactNode;
  isLoadingSales: boolean;
  /** Further sections, above the estimate notice. */
  children?: ReactNode;
}

const formatBreakEven = (breakEvenGBP: number): string =>
  breakEvenGBP > 0
    ? `You break even if you pay ${formatMoney(breakEvenGBP)}.`
    : 'Fees and postage take the whole sold price, even if you pay nothing.';

/** A valuation's figures and evidence, for Card detail and a check's result. */
export const ValuationReport = ({
  valuation,
  unlockPrompt,
  isLoadingSales,
  children,
}: ValuationReportProps) => {
  const { breakEvenGBP, issues, scoreParts } = valuation;
  return (
    <View style={styles.report}>
      <View style={styles.summary}>
        <ProfitHeadline
          valuation={valuation}
          caption={formatProfitRangeCaption(valuation)}
        />
        <ProfitBreakdown valuation={valuation} />
        {breakEvenGBP !== null && (
          <Note icon="pricetag-outline">{formatBreakEven(breakEvenGBP)}</Note>
        )}
        {unlockPrompt}
      </View>
      {issues.length > 0 && <IssueExplanations issues={issues} />}
      <SalesEvidence valuation={valuation} isLoading={isLoadingSales} />
      {scoreParts && (
        <ScoreBreakdown
          score={valuation.flipScore}
          parts={scoreParts}
          issueCount={issues.length}
        />
      )}
      {children}
      <Note icon="information-circle-outline">{ESTIMATE_NOTICE}</Note>
    </View>
  );
};

const styles = StyleSheet.create({
  report: { gap: spacing.xxl },
  summary: { gap: spacing.md },
});
