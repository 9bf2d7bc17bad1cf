import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../libs/theme';

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export const PageDots = ({ pageIndex, pageCount }: PageDotsProps) => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { backgroundColor: colors.accent },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, opacity: 0.3 },
  currentDot: { width: 24, opacity: 1 },
});
