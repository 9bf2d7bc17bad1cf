import {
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

const TONE_COLORS = {
  neutral: { background: 'surface', foreground: 'text' },
  card: { background: 'card', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accentTint', foreground: 'onAccentTint' },
  issue: { background: 'issue', foreground: 'onIssue' },
  profit: { background: 'profitTint', foreground: 'profit' },
  loss: { background: 'lossTint', foreground: 'loss' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ChipTone = keyof typeof TONE_COLORS;

interface ChipProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: ChipTone;
  /** When defined, the chip is a radio button. */
  selected?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A 32-point label. With `onPress`, it sits inside a 44-point target. */
export const Chip = ({
  label,
  icon,
  trailingIcon,
  tone = 'neutral',
  selected,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}: ChipProps) => {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[selected ? 'primary' : tone];
  const isPressable = Boolean(pressableProps.onPress);

  const content = (
    <View
      style={[
        styles.chip,
        { backgroundColor: colors[background] },
        !isPressable && style,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="footnoteStrong"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={14} color={foreground} />
      )}
    </View>
  );

  if (!isPressable) {
    return content;
  }
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
