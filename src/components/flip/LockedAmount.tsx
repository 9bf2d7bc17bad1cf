import { StyleSheet, View } from 'react-native';

import { radii, typography, useTheme } from '../../libs/theme';

/** A blurred placeholder. The server withholds the amount itself. */
export const LockedAmount = () => {
  const { colors } = useTheme();
  const blurStyle = {
    backgroundColor: colors.textSecondary,
    boxShadow: `0 0 7px 5px ${colors.textSecondary}`,
  };
  return (
    <View accessible role="img" aria-label="Locked" style={styles.frame}>
      <View style={[styles.blur, blurStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: 34,
    height: typography.subheadStrong.lineHeight,
    justifyContent: 'center',
    paddingHorizontal: 5,
    opacity: 0.5,
  },
  blur: { height: 1, borderRadius: radii.pill },
});
