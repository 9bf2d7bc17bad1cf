import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';

import { spacing } from '../../libs/theme';

// The window's width divided by the font scale.
const MIN_SIDE_BY_SIDE_WIDTH = 240;

interface SplitRowProps extends ViewProps {
  trailing: ReactNode;
}

/** Puts `trailing` at the end of the row, or under `children` with large text. */
export const SplitRow = ({
  children,
  trailing,
  style,
  ...viewProps
}: SplitRowProps) => {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View
      style={[isSideBySide ? styles.row : styles.column, style]}
      {...viewProps}
    >
      <View style={isSideBySide && styles.leading}>{children}</View>
      <View style={isSideBySide && styles.trailing}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { alignItems: 'flex-start' },
  leading: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
});
