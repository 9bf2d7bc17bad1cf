import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

const SLIDE_DISTANCE = 160;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

interface BottomSheetProps extends SheetProps {
  visible: boolean;
}

const Sheet = ({ title, onClose, children, footer }: SheetProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  return (
    <Animated.View
      style={[
        styles.sheet,
        {
          backgroundColor: colors.background,
          boxShadow: `0 -1px 0 ${colors.border}`,
          paddingBottom: insets.bottom,
        },
        slideStyle,
      ]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
};

export const BottomSheet = ({ visible, ...sheetProps }: BottomSheetProps) => (
  <ModalOverlay
    visible={visible}
    onClose={sheetProps.onClose}
    style={styles.overlay}
  >
    <Sheet {...sheetProps} />
  </ModalOverlay>
);

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
});
