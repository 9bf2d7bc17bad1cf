import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export const SettingsSection = ({ title, children }: SettingsSectionProps) => (
  <View style={styles.section}>
    <AppText role="heading" variant="bodyStrong" style={styles.title}>
      {title}
    </AppText>
    <Panel style={styles.panel}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </>
      ))}
    </Panel>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  panel: { padding: 0 },
  divider: { marginLeft: 48 },
});
