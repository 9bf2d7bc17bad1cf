import { StyleSheet, View } from 'react-native';

import { LoadingView } from '../../components/LoadingView';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing, useTheme } from '../../libs/theme';
import { useCardLayout } from './useCardLayout';

const FIGURE_NAMES = ['sold', 'asking', 'fees', 'postage'];

export const DeckSkeleton = () => {
  const { colors, cardShadow } = useTheme();
  const { frameStyle, buttonHeight } = useCardLayout();

  return (
    <LoadingView
      label="Loading flips"
      style={[
        frameStyle,
        styles.card,
        cardShadow,
        { backgroundColor: colors.card },
      ]}
    >
      <Skeleton radius={0} style={styles.photo} />
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.profit}>
            <Skeleton width={170} height={12} />
            <Skeleton width={140} height={32} />
          </View>
          <Skeleton width={56} height={56} radius={radii.pill} />
        </View>
        <View style={styles.row}>
          {FIGURE_NAMES.map(name => (
            <Skeleton key={name} width={56} height={32} />
          ))}
        </View>
        <View style={styles.row}>
          <Skeleton
            height={buttonHeight}
            radius={radii.pill}
            style={styles.button}
          />
          <Skeleton
            width={buttonHeight}
            height={buttonHeight}
            radius={radii.pill}
          />
          <Skeleton
            height={buttonHeight}
            radius={radii.pill}
            style={styles.button}
          />
        </View>
      </View>
    </LoadingView>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  photo: {
    flex: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: { gap: spacing.lg, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  profit: { gap: spacing.sm },
  button: { flex: 1 },
});
