import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompactLayout } from '../libs/theme';
import { CenteredHeading } from './CenteredHeading';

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
    <View>
      {illustration && !isCompact ? (
        <View style={styles.illustration}>{illustration}</View>
      ) : null}
      <CenteredHeading title={title} message={children} />
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginBottom: spacing.xxl },
});
