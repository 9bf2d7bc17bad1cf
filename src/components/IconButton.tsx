import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  useTheme,
} from '../libs/theme';
import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  plain: { background: 'transparent', border: 'transparent' },
  outline: { background: 'transparent', border: 'border' },
  filled: { background: 'card', border: 'border' },
} satisfies Record<string, { background: ColorName; border: ColorName }>;

interface IconButtonProps extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  iconSize = 22,
  color = 'text',
  loading = false,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) => {
  const { colors } = useTheme();
  const { background, border } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={({ pressed }) => [
        styles.button,
        {
          width: size,
          height: size,
          backgroundColor: colors[background],
          borderColor: colors[border],
        },
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
