import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';

interface UpgradePanelProps {
  onUpgrade: () => void;
}

export const UpgradePanel = ({ onUpgrade }: UpgradePanelProps) => (
  <Panel background="accentTint" style={styles.panel}>
    <AppText role="heading" variant="bodyStrong">
      Your Plus plan has ended
    </AppText>
    <AppText variant="subhead">
      We've kept your searches. Upgrade to run them and get alerts again.
    </AppText>
    <Button
      label="Upgrade"
      variant="accent"
      size="small"
      onPress={onUpgrade}
      style={styles.button}
    />
  </Panel>
);

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
