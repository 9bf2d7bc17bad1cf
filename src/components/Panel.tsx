import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, radii, spacing, useTheme } from '../libs/theme';

interface PanelProps extends ViewProps {
  background?: ColorName;
}

export const Panel = ({
  background = 'surface',
  style,
  ...viewProps
}: PanelProps) => {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.panel, { backgroundColor: colors[background] }, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radii.panel },
});
