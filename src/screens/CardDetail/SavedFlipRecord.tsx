import { StyleSheet, View } from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { AmountRow, TotalRow } from '../../components/flip/AmountRow';
import { ProfitText } from '../../components/flip/ProfitText';
import { StatusChip } from '../../components/flip/StatusChip';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { formatShortDate } from '../../libs/utils/date.utils';
import {
  formatLatestStep,
  formatSavedDay,
} from '../../libs/utils/saved-flip.utils';

interface SavedFlipRecordProps {
  savedFlip: SavedFlipResponse;
}

/** The status and amounts that the user has recorded, above the snapshot. */
export const SavedFlipRecord = ({ savedFlip }: SavedFlipRecordProps) => (
  <Panel style={styles.panel}>
    <View style={styles.statusRow}>
      <View accessible style={styles.summary}>
        <AppText variant="subheadStrong">
          {formatLatestStep(savedFlip) ?? formatSavedDay(savedFlip)}
        </AppText>
        {savedFlip.actualProfitGBP === null && (
          <AppText variant="footnote" color="textSecondary">
            Figures as saved on {formatShortDate(savedFlip.savedAt)}
          </AppText>
        )}
      </View>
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
);

const styles = StyleSheet.create({
  panel: { paddingVertical: 10 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  summary: { flexGrow: 1, flexBasis: '50%' },
  sale: { gap: 9, paddingVertical: spacing.xs },
});
