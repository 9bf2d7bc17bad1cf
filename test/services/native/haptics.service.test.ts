import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../../../src/services/native/haptics.service';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: { impactMedium: 'impactMedium' },
  trigger: jest.fn(),
}));

test('plays an impact without overriding the system settings', () => {
  haptics.triggerFeedback('impact');

  expect(trigger).toHaveBeenCalledWith('impactMedium');
});
