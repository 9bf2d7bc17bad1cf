import { format, parseISO } from 'date-fns';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MonthProfit } from '../../api';
import { type ColorName, spacing, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';

const MIN_BAR_HEIGHT = 4;

interface MonthBarsProps {
  months: readonly MonthProfit[];
  height: number;
  hasLabels?: boolean;
  style?: StyleProp<ViewStyle>;
}

const getBarColor = (profitGBP: number): ColorName => {
  if (profitGBP === 0) {
    return 'heroTrack';
  }
  return profitGBP > 0 ? 'accent' : 'onHeroLoss';
};

/** A decorative chart for the hero panel. A loss extends below the baseline. */
export const MonthBars = ({
  months,
  height,
  hasLabels = false,
  style,
}: MonthBarsProps) => {
  const { colors } = useTheme();
  const profitsGBP = months.map(month => month.profitGBP);
  const minGBP = Math.min(0, ...profitsGBP);
  const spanGBP = Math.max(0, ...profitsGBP) - minGBP;
  const pointsPerPound =
    spanGBP === 0 ? 0 : (height - MIN_BAR_HEIGHT) / spanGBP;

  return (
    <View aria-hidden style={[styles.chart, style]}>
      {months.map(({ month, profitGBP }) => (
        <View key={month} style={styles.column}>
          <View style={[styles.track, { height }]}>
            <View
              style={[
                styles.bar,
                {
                  height: MIN_BAR_HEIGHT + Math.abs(profitGBP) * pointsPerPound,
                  marginBottom:
                    (Math.min(profitGBP, 0) - minGBP) * pointsPerPound,
                  backgroundColor: colors[getBarColor(profitGBP)],
                },
              ]}
            />
          </View>
          {hasLabels && (
            <AppText
              variant="caption"
              color="onHeroSecondary"
              align="center"
              allowFontScaling={false}
            >
              {format(parseISO(month), 'MMMMM')}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 5 },
  column: { flex: 1, maxWidth: 32, gap: spacing.sm },
  track: { justifyContent: 'flex-end' },
  bar: { borderRadius: 4 },
});
