import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { AmountRow, TotalRow } from '../../components/flip/AmountRow';
import { ProfitText } from '../../components/flip/ProfitText';
import { SplitRow } from '../../components/flip/SplitRow';
import { StatusChip } from '../../components/flip/StatusChip';
import { StatusSheet } from '../../components/flip/StatusSheet';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { formatShortDate } from '../../libs/utils/date.utils';
import { formatProfitCondition } from '../../libs/utils/issue.utils';
import { calculateProfitAtPrice } from '../../libs/utils/offer.utils';
import {
  formatLatestStep,
  formatSavedDay,
} from '../../libs/utils/saved-flip.utils';

interface SavedFlipRecordProps {
  savedFlip: SavedFlipResponse;
}

const StatusControl = ({ savedFlip }: SavedFlipRecordProps) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <StatusChip
        status={savedFlip.status}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StatusSheet
          savedFlip={savedFlip}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

/** The status and amounts that the user has recorded, above the snapshot. */
export const SavedFlipRecord = ({ savedFlip }: SavedFlipRecordProps) => (
  <Panel style={styles.panel}>
    <SplitRow trailing={<StatusControl savedFlip={savedFlip} />}>
      <AppText variant="subheadStrong">
        {formatLatestStep(savedFlip) ?? formatSavedDay(savedFlip)}
      </AppText>
      {savedFlip.actualProfitGBP === null && (
        <AppText variant="footnote" color="textSecondary">
          Figures from {formatShortDate(savedFlip.savedAt)}
        </AppText>
      )}
    </SplitRow>
    {savedFlip.status === 'bought' && savedFlip.paidGBP !== null && (
      <View style={styles.amounts}>
        <Divider />
        <TotalRow
          label={`Profit at this price${formatProfitCondition(
            savedFlip.snapshot.issues,
          )}`}
        >
          <ProfitText
            profitGBP={calculateProfitAtPrice(
              savedFlip.snapshot,
              savedFlip.paidGBP,
            )}
          />
        </TotalRow>
      </View>
    )}
    {savedFlip.actualProfitGBP !== null && (
      <View style={styles.amounts}>
        <AmountRow label="You paid" amountGBP={savedFlip.paidGBP} isCost />
        <AmountRow label="Your fees" amountGBP={savedFlip.feesGBP} isCost />
        <AmountRow
          label="Your postage"
          amountGBP={savedFlip.postageGBP}
          isCost
        />
        <Divider />
        <TotalRow label="Actual profit">
          <ProfitText profitGBP={savedFlip.actualProfitGBP} variant="title" />
        </TotalRow>
      </View>
    )}
  </Panel>
);

const styles = StyleSheet.create({
  panel: { paddingVertical: 10 },
  amounts: { gap: 9, paddingVertical: spacing.xs },
});
