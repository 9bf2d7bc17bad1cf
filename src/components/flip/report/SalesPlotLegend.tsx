import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../../libs/theme';
import { AppText } from '../../AppText';

interface SalesPlotLegendProps {
  rangeLabel: string;
}

export const SalesPlotLegend = ({ rangeLabel }: SalesPlotLegendProps) => {
  const { colors } = useTheme();
  const entries = [
    { label: 'Median', color: colors.profit, marks: [styles.line] },
    {
      label: 'Asking',
      color: colors.accent,
      marks: [styles.dash, styles.dash],
    },
    {
      label: `Middle half ${rangeLabel}`,
      color: colors.profit,
      marks: [styles.band],
    },
  ];
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, marks }) => (
        <View key={label} style={styles.entry}>
          {marks.map((mark, index) => (
            <View key={index} style={[mark, { backgroundColor: color }]} />
          ))}
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 3 },
  line: { width: 14, height: 2 },
  dash: { width: 5, height: 2 },
  band: { width: 14, height: 10, borderRadius: 3, opacity: 0.25 },
  label: { flexShrink: 1, marginLeft: 3 },
});
