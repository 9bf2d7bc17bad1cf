import { isToday, parseISO, subDays } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { spacing, useTheme } from '../../../libs/theme';
import { formatShortDate } from '../../../libs/utils/date.utils';
import { formatPrice } from '../../../libs/utils/money.utils';
import { SALE_WINDOW_DAYS } from '../../../libs/utils/valuation.utils';
import { AppText } from '../../AppText';
import { Divider } from '../../Divider';
import {
  calculateSalesPlotLayout,
  LABEL_HEIGHT,
  PLOT_HEIGHT,
  type SalesPlotData,
} from './sales-plot.utils';
import { SalesPlotLegend } from './SalesPlotLegend';

const formatTimeAxisLabels = (computedAt: string): string[] => {
  const endDate = parseISO(computedAt);
  const startDate = subDays(endDate, SALE_WINDOW_DAYS);
  return isToday(endDate)
    ? [`${SALE_WINDOW_DAYS} days ago`, 'Today']
    : [formatShortDate(startDate.toISOString()), formatShortDate(computedAt)];
};

export const SalesPlot = (data: SalesPlotData) => {
  const { colors } = useTheme();
  const layout = calculateSalesPlotLayout(data);
  const median = formatPrice(data.soldMedianGBP);
  const asking = formatPrice(data.askingGBP);
  const low = formatPrice(data.priceRange.lowGBP);
  const high = formatPrice(data.priceRange.highGBP);

  return (
    <View
      accessible
      role="img"
      aria-label={`Sold prices over ${SALE_WINDOW_DAYS} days. Median ${median}, middle half ${low} to ${high}, asking ${asking}.`}
      style={styles.figure}
    >
      <View style={styles.row}>
        <View style={styles.plot}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            <Rect
              x={0}
              y={layout.rangeTopY}
              width="100%"
              height={layout.rangeBottomY - layout.rangeTopY}
              rx={4}
              fill={colors.profit}
              fillOpacity={0.15}
            />
            <Line
              x2="100%"
              y1={layout.medianY}
              y2={layout.medianY}
              stroke={colors.profit}
              strokeWidth={2}
            />
            <Line
              x2="100%"
              y1={layout.askingY}
              y2={layout.askingY}
              stroke={colors.accent}
              strokeWidth={2}
              strokeDasharray={[4, 4]}
            />
            {layout.points.map(({ xPercent, y }, index) => (
              <Circle
                key={index}
                cx={`${xPercent}%`}
                cy={y}
                r={3.5}
                fill={colors.text}
                fillOpacity={0.75}
              />
            ))}
          </Svg>
          <Divider />
          <View style={styles.timeAxis}>
            {formatTimeAxisLabels(data.computedAt).map(label => (
              <AppText key={label} variant="caption" color="textSecondary">
                {label}
              </AppText>
            ))}
          </View>
        </View>
        {/* The labels stay in the flow, so the wider one sets the column's width. */}
        <View>
          <AppText
            variant="footnoteStrong"
            color="profit"
            allowFontScaling={false}
            style={[styles.label, { top: layout.medianLabelY }]}
          >
            {median}
          </AppText>
          <AppText
            variant="footnoteStrong"
            color="onAccentTint"
            allowFontScaling={false}
            style={[styles.label, { top: layout.askingLabelY }]}
          >
            {asking}
          </AppText>
        </View>
      </View>
      <SalesPlotLegend rangeLabel={low === high ? low : `${low}–${high}`} />
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1 },
  timeAxis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  label: {
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    marginVertical: -LABEL_HEIGHT / 2,
  },
});
