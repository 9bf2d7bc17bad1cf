import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, useIsCompactLayout } from '../libs/theme';
import { AppText } from './AppText';

interface CenteredHeadingProps {
  title: string;
  message: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const CenteredHeading = ({
  title,
  message,
  style,
}: CenteredHeadingProps) => {
  const isCompact = useIsCompactLayout();

  return (
    <View style={[styles.heading, style]}>
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'heading'}
        align="center"
      >
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'subhead' : 'body'}
        color="textSecondary"
        align="center"
      >
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
