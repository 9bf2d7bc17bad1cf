import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  type TextVariant,
  typography,
  useTheme,
} from '../libs/theme';

export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for amounts. */
  tabular?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
