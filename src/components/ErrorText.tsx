import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface ErrorTextProps extends Pick<AppTextProps, 'align' | 'style'> {
  message: string | null | undefined;
}

/** Shows `message` and announces it to screen readers. */
export const ErrorText = ({ message, ...textProps }: ErrorTextProps) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="footnote" color="loss" {...textProps}>
      {message}
    </AppText>
  );
};
