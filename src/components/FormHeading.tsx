import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompactLayout } from '../libs/theme';
import { AppText } from './AppText';

interface FormHeadingProps {
  /** Omitted on a compact layout, where the keyboard needs the room. */
  illustration: ReactNode;
  title: string;
  children: ReactNode;
}

export const FormHeading = ({
  illustration,
  title,
  children,
}: FormHeadingProps) => {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.heading}>
      {illustration && !isCompact ? (
        <View style={styles.illustration}>{illustration}</View>
      ) : null}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'subhead' : 'body'}
        color="textSecondary"
        align="center"
      >
        {children}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  illustration: { alignItems: 'center', marginBottom: spacing.lg },
});
