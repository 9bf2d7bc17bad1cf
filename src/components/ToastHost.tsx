import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastShowParams,
} from 'react-native-toast-message';

import { HEADER_HEIGHT, radii, spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ToastMessageProps {
  icon: IconName;
  message?: string;
}

const ToastMessage = ({ icon, message }: ToastMessageProps) => {
  const { colors, cardShadow } = useTheme();
  return (
    <View
      style={[
        styles.toast,
        cardShadow,
        { backgroundColor: colors.primary, borderColor: colors.background },
      ]}
    >
      <Icon name={icon} size={20} color="onPrimary" />
      <AppText variant="subheadStrong" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

// The library keeps a dismissed toast mounted off screen.
const createToastRenderer =
  (icon: IconName): ToastConfig[string] =>
  ({ text1, isVisible }) =>
    (
      <View aria-hidden={!isVisible} style={styles.container}>
        <ToastMessage icon={icon} message={text1} />
      </View>
    );

const toastConfig: ToastConfig = {
  success: createToastRenderer('checkmark-circle'),
  error: createToastRenderer('alert-circle'),
  info: createToastRenderer('information-circle'),
};

/**
 * Draws the toasts of `showToast`. A native modal covers the root host, so each
 * modal mounts its own, which passes a visible toast back when it unmounts.
 */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const visibleToastRef = useRef<ToastShowParams | null>(null);

  useEffect(
    () => () => {
      if (visibleToastRef.current) {
        Toast.show(visibleToastRef.current);
      }
    },
    [],
  );

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + HEADER_HEIGHT - spacing.xs}
      onShow={({ type, text1 }) => {
        visibleToastRef.current = { type, text1 };
      }}
      onHide={() => {
        visibleToastRef.current = null;
      }}
    />
  );
};

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: spacing.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  message: { flexShrink: 1 },
});
