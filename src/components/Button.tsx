import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
  useTheme,
} from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surface', foreground: 'text' },
  tint: { background: 'accentTint', foreground: 'onAccentTint' },
  destructive: { background: 'loss', foreground: 'onPrimary' },
  text: { background: 'transparent', foreground: 'text' },
  destructiveText: { background: 'transparent', foreground: 'loss' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps
  extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Rounds the ends fully. Defaults to true for `accent` and `tint`. */
  pill?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  pill = variant === 'accent' || variant === 'tint',
  loading = false,
  disabled,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}: ButtonProps) => {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        pill && styles.pill,
        pressed && styles.pressed,
        disabled && !loading && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon name={icon} size={19} color={foreground} />}
        <AppText
          variant={size === 'small' ? 'subheadStrong' : 'button'}
          color={foreground}
          align="center"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {loading && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  regular: { minHeight: 52 },
  small: { minHeight: MIN_TOUCH_SIZE },
  pill: { borderRadius: radii.pill },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
