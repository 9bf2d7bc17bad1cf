import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../libs/theme';
import { LoadingView } from '../../LoadingView';
import { Skeleton } from '../../Skeleton';
import { PLOT_HEIGHT } from './sales-plot.utils';

export const ReportSkeleton = () => (
  <LoadingView label="Loading" style={styles.skeleton}>
    <Skeleton width="80%" height={24} />
    <Skeleton width="50%" height={14} />
    <View style={styles.headline}>
      <Skeleton width="50%" height={44} />
      <Skeleton width={60} height={60} radius={radii.pill} />
    </View>
    <Skeleton height={180} radius={radii.panel} />
    <Skeleton width="45%" height={20} style={styles.sectionTitle} />
    <Skeleton height={PLOT_HEIGHT} radius={radii.panel} />
  </LoadingView>
);

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.xl,
    overflow: 'hidden',
  },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  sectionTitle: { marginTop: spacing.md },
});
