import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, radii, useTheme } from '../../libs/theme';

interface MeterBarProps {
  /** Zero or less draws an empty bar. */
  value: number;
  maxValue: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

export const MeterBar = ({ value, maxValue, color, style }: MeterBarProps) => {
  const { colors } = useTheme();
  const percent = value > 0 ? (100 * value) / maxValue : 0;
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }, style]}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
