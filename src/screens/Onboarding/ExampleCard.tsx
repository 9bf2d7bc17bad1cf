import type { FC, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { AppText, type AppTextProps } from '../../components/AppText';
import { radii, spacing, useTheme } from '../../libs/theme';

const CARD_WIDTH = 250;
const PICTURE_HEIGHT = 200;

interface ExampleCardProps {
  Picture: FC<SvgProps>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Text that is part of a drawing, so it ignores the system text size. */
export const ExampleText = (textProps: AppTextProps) => (
  <AppText allowFontScaling={false} {...textProps} />
);

export const ExampleCard = ({ Picture, style, children }: ExampleCardProps) => {
  const { colors, cardShadow } = useTheme();
  const rearCardStyle = [
    StyleSheet.absoluteFill,
    styles.card,
    { backgroundColor: colors.accentTint },
  ];
  return (
    <View>
      <View style={[rearCardStyle, styles.farCard]} />
      <View style={[rearCardStyle, styles.nearCard]} />
      <View
        style={[
          styles.card,
          cardShadow,
          { backgroundColor: colors.card },
          style,
        ]}
      >
        <View style={styles.picture}>
          <Picture width={CARD_WIDTH} height={PICTURE_HEIGHT} />
        </View>
        <View style={styles.body}>{children}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, borderRadius: radii.card },
  farCard: { opacity: 0.5, transform: [{ rotate: '-12deg' }, { scale: 0.94 }] },
  nearCard: { transform: [{ rotate: '-6deg' }, { scale: 0.97 }] },
  picture: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: { gap: spacing.sm, padding: spacing.lg },
});
