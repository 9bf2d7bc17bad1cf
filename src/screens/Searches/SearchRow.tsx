import { StyleSheet, View } from 'react-native';

import type { SearchResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { ProfitText } from '../../components/flip/ProfitText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { AlertSwitch } from './AlertSwitch';
import { formatNewCount, formatSearchSummary } from './search-summary';

interface SearchRowProps {
  search: SearchResponse;
  onEdit: () => void;
  onRun: () => void;
}

interface BestProfitProps {
  /** Null when the search has no cards. */
  profitGBP: number | null;
}

const BestProfit = ({ profitGBP }: BestProfitProps) => {
  if (profitGBP === null) {
    return (
      <AppText variant="subhead" color="textSecondary">
        No flips just now
      </AppText>
    );
  }
  return profitGBP > 0 ? (
    <AppText variant="subhead">
      Best now <ProfitText profitGBP={profitGBP} />
    </AppText>
  ) : (
    <>
      <AppText variant="subhead">No profit just now</AppText>
      <AppText variant="footnote" color="textSecondary">
        Closest <ProfitText variant="footnoteStrong" profitGBP={profitGBP} />
      </AppText>
    </>
  );
};

export const SearchRow = ({ search, onEdit, onRun }: SearchRowProps) => {
  const { query, newFlipCount, bestProfitGBP } = search;
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <AppText role="heading" variant="title" style={styles.fill}>
          {query}
        </AppText>
        {newFlipCount > 0 && (
          <Chip
            label={formatNewCount(newFlipCount)}
            tone="accent"
            style={styles.newCount}
          />
        )}
      </View>
      <AppText variant="footnote" color="textSecondary" style={styles.summary}>
        {formatSearchSummary(search)}
      </AppText>
      <View style={[styles.row, styles.actions]}>
        <View accessible style={styles.fill}>
          <BestProfit profitGBP={bestProfitGBP} />
        </View>
        <IconButton
          icon="create-outline"
          label={`Edit ${query}`}
          onPress={onEdit}
        />
        <Button
          label="Run"
          aria-label={`Run ${query}`}
          variant="accent"
          size="small"
          onPress={onRun}
          style={styles.run}
        />
      </View>
      <Divider />
      <AlertSwitch search={search} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  newCount: { alignSelf: 'flex-start', minHeight: 25, paddingVertical: 0 },
  summary: { marginTop: spacing.xs },
  actions: { marginTop: spacing.sm, marginBottom: spacing.md },
  run: { paddingHorizontal: spacing.xl },
});
