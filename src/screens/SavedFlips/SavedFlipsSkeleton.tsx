import { StyleSheet, View } from 'react-native';

import { LoadingView } from '../../components/LoadingView';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../libs/theme';
import { MIN_ROW_HEIGHT } from './SavedFlipCard';

interface SavedFlipsSkeletonProps {
  rowCount: number;
}

export const SavedFlipsSkeleton = ({ rowCount }: SavedFlipsSkeletonProps) => (
  <LoadingView label="Loading saved flips" style={styles.list}>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width="28%" height={MIN_ROW_HEIGHT} radius={radii.panel} />
        <View style={styles.lines}>
          <Skeleton width="85%" />
          <Skeleton width="60%" height={12} />
          <Skeleton width="40%" height={22} />
        </View>
      </View>
    ))}
  </LoadingView>
);

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
