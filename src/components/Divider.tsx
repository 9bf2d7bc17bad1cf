import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../libs/theme';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

/** A translucent rule that shows on the background, cards and panels alike. */
export const Divider = ({ style }: DividerProps) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.divider, { backgroundColor: colors.text }, style]} />
  );
};

const styles = StyleSheet.create({
  divider: { height: 1, opacity: 0.1 },
});
