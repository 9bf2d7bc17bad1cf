import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../libs/hooks/useAccount';
import { useUnlockFlip } from '../../libs/hooks/useUnlockFlip';
import { spacing } from '../../libs/theme';

interface UnlockPromptProps {
  /** Null for a removed listing, on which a credit cannot be spent. */
  listingId: string | null;
}

export const UnlockPrompt = ({ listingId }: UnlockPromptProps) => {
  const navigation = useNavigation();
  const { unlockCredits } = useAccount().account.entitlement;
  const { unlockFlip, isUnlocking } = useUnlockFlip();

  return (
    <Panel background="accentTint" style={styles.panel}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">See the sales behind this profit</AppText>
        <AppText variant="subhead" color="onAccentTint">
          Fees, postage, recent sold prices, the likely range and your
          break-even price.
        </AppText>
      </View>
      {listingId === null ? (
        <Button
          label="See Plus"
          variant="accent"
          size="small"
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      ) : (
        <Button
          label="Unlock"
          icon="lock-open"
          variant="accent"
          size="small"
          loading={isUnlocking}
          onPress={() => unlockFlip(listingId)}
        />
      )}
      {listingId !== null && unlockCredits > 0 && (
        <AppText variant="footnote" color="onAccentTint" align="center">
          Uses 1 credit. You have {unlockCredits}.
        </AppText>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  text: { gap: 2 },
});
