import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface NoteProps {
  icon: IconName;
  children: ReactNode;
}

/** Secondary text with a leading icon. */
export const Note = ({ icon, children }: NoteProps) => (
  <View style={styles.note}>
    <Icon name={icon} size={17} color="textSecondary" />
    <AppText variant="footnote" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
