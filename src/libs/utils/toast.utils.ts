import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

// A toast covers the controls under the header, so a confirmation is brief.
const DURATIONS_MS = { success: 2500, error: 5000, info: 5000 };

type ToastType = keyof typeof DURATIONS_MS;

/** Shows `message` in the topmost ToastHost and announces it to screen readers. */
export const showToast = (type: ToastType, message: string): void => {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
};
