import { StyleSheet, View } from 'react-native';

import { LoadingView } from '../../components/LoadingView';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../libs/theme';

const TITLE_WIDTHS = ['30%', '45%', '38%'] as const;

export const SearchesSkeleton = () => (
  <LoadingView label="Loading searches" style={styles.list}>
    {TITLE_WIDTHS.map(titleWidth => (
      <Panel key={titleWidth} style={styles.panel}>
        <Skeleton width={titleWidth} height={22} />
        <Skeleton width="72%" height={14} />
        <View style={styles.actions}>
          <Skeleton width="40%" />
          <Skeleton width={70} height={MIN_TOUCH_SIZE} radius={radii.pill} />
        </View>
      </Panel>
    ))}
  </LoadingView>
);

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  panel: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
