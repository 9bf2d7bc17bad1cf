import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../libs/theme';
import { ToastHost } from './ToastHost';

interface ModalOverlayProps {
  visible: boolean;
  /** Called for a backdrop press, Android back and the VoiceOver escape gesture. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** iOS presents one modal per parent: render a second one inside `children`. */
export const ModalOverlay = ({
  visible,
  onClose,
  style,
  children,
}: ModalOverlayProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.fill, { paddingTop: insets.top + spacing.lg }, style]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
