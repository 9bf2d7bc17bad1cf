import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import { AppText } from '../AppText';

interface SectionProps {
  title: string;
  /** Secondary text at the end of the title's row. */
  note?: string;
  children: ReactNode;
}

export const Section = ({ title, note, children }: SectionProps) => (
  <View style={styles.section}>
    <View style={styles.titleRow}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {note ? (
        <AppText variant="footnote" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
