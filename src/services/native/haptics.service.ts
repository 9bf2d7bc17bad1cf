import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticFeedback, Haptics } from '../device.types';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  triggerFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
