import { StyleSheet, View } from 'react-native';

import type { SearchResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { spacing, useTheme } from '../../libs/theme';
import { formatSearchSummary } from './search-summary';

interface PausedSearchRowProps {
  search: SearchResponse;
  onDelete: () => void;
}

/** A search that is kept after expiry. It can be deleted but not run. */
export const PausedSearchRow = ({ search, onDelete }: PausedSearchRowProps) => {
  const { colors } = useTheme();
  return (
    <Panel style={styles.panel}>
      <AppText role="heading" variant="title" color="textSecondary">
        {search.query}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {formatSearchSummary(search)}
      </AppText>
      <View style={styles.actions}>
        <AppText variant="subhead" color="textSecondary" style={styles.status}>
          Paused
        </AppText>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={`Delete ${search.query}`}
          onPress={onDelete}
        />
        <Button
          disabled
          pill
          label="Run"
          aria-label={`Run ${search.query}`}
          icon="lock-closed"
          variant="secondary"
          size="small"
          style={[styles.run, { backgroundColor: colors.borderStrong }]}
        />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flex: 1 },
  run: { paddingHorizontal: spacing.lg },
});
