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
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS scales the font but not lineHeight. In a frame rounded to just under
  // lineHeight no size fits, and the text is drawn at the 4-point minimum.
  fitted: { lineHeight: undefined },
});
