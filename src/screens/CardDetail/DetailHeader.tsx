import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import {
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../libs/theme';

const FADE_DISTANCE = 40;
const MAX_TITLE_FONT_SCALE = 1.4;

interface DetailHeaderProps {
  title: string;
  scrollY: SharedValue<number>;
  /** From the status bar to the sheet, before scrolling. */
  visiblePhotoHeight: number;
}

/** A back button over the photo, with a title bar that fades in as the photo leaves. */
export const DetailHeader = ({
  title,
  scrollY,
  visiblePhotoHeight,
}: DetailHeaderProps) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const fadeEndY = visiblePhotoHeight - HEADER_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollY.get(),
      [fadeEndY - FADE_DISTANCE, fadeEndY],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View
      style={[
        styles.header,
        { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top },
      ]}
    >
      {/* Keeps the status bar readable over any photo. */}
      <View style={[StyleSheet.absoluteFill, styles.decoration]}>
        <Svg width="100%" height={insets.top * 2}>
          <Defs>
            <LinearGradient id="statusBarScrim" x2="0" y2="1">
              <Stop
                offset={0}
                stopColor={colors.background}
                stopOpacity={0.8}
              />
              <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
        </Svg>
      </View>
      <View style={[styles.backDisc, { backgroundColor: colors.background }]} />
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          styles.decoration,
          styles.titleBar,
          {
            paddingTop: insets.top,
            backgroundColor: colors.background,
            borderColor: colors.border,
          },
          fadeStyle,
        ]}
      >
        <AppText
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
      </Animated.View>
      <IconButton
        icon="chevron-back"
        iconSize={26}
        label="Back"
        onPress={() => navigation.goBack()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  decoration: { pointerEvents: 'none' },
  backDisc: {
    position: 'absolute',
    left: spacing.md,
    bottom: (HEADER_HEIGHT - MIN_TOUCH_SIZE) / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    opacity: 0.9,
  },
  titleBar: {
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE + spacing.md,
    borderBottomWidth: 1,
  },
});
