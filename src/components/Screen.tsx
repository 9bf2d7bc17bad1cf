import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../libs/theme';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned above the keyboard and the bottom inset. */
  footer?: ReactNode;
  footerDivider?: boolean;
  /** Wraps `children` in a padded ScrollView. */
  scrollable?: boolean;
  /** Pass false to draw under the status bar. */
  insetTop?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export const Screen = ({
  children,
  header,
  footer,
  footerDivider = false,
  scrollable = false,
  insetTop = true,
  contentStyle,
}: ScreenProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    backgroundColor: colors.background,
    paddingTop: insetTop ? insets.top : 0,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeAreaStyle]}>
      {/* An edge-to-edge Android window is not resized, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scrollable ? (
          <FormScrollView contentStyle={[styles.scrollContent, contentStyle]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              footerDivider && styles.footerDivider,
              { borderColor: colors.border },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  footerDivider: { borderTopWidth: 1 },
});
