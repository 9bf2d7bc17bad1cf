import { StyleSheet, View } from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { AmountRow, TotalRow } from '../../components/flip/AmountRow';
import { Note } from '../../components/flip/Note';
import { ProfitText } from '../../components/flip/ProfitText';
import { StatusChip } from '../../components/flip/StatusChip';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { formatShortDate } from '../../libs/utils/date.utils';
import { formatFlipSummary } from '../../libs/utils/saved-flip.utils';

interface SavedFlipRecordProps {
  savedFlip: SavedFlipResponse;
}

/** The status and amounts that the user has recorded, above the snapshot. */
export const SavedFlipRecord = ({ savedFlip }: SavedFlipRecordProps) => (
  <>
    <Panel style={styles.panel}>
      <View style={styles.statusRow}>
        <AppText variant="subhead" style={styles.summary}>
          {formatFlipSummary(savedFlip)}
        </AppText>
        <StatusChip savedFlip={savedFlip} />
      </View>
      {savedFlip.actualProfitGBP !== null && (
        <View style={styles.sale}>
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
    <Note icon="time-outline">
      The figures below are as you saved them on{' '}
      {formatShortDate(savedFlip.savedAt)}.
    </Note>
  </>
);

const styles = StyleSheet.create({
  panel: { paddingVertical: 6 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  sale: { gap: 9, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
