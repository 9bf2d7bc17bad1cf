import { useEffect } from 'react';
import {
  AccessibilityInfo,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { type ColorName, radii, spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  accent: { background: 'accentTint', foreground: 'onAccentTint' },
  loss: { background: 'lossTint', foreground: 'loss' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONE_COLORS;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** An inline status message, announced to screen readers when it appears. */
export const Banner = ({
  icon,
  message,
  tone = 'accent',
  action,
  style,
}: BannerProps) => {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        role="alert"
        variant="footnoteStrong"
        color={foreground}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button variant="text" size="small" style={styles.action} {...action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { marginRight: -spacing.sm },
});
