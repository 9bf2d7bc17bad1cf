import { Fragment } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { radii, spacing, useTheme } from '../../src/libs/theme';
import type { ProductId } from '../../src/services/billing.types';
import type { PurchaseOutcome } from './fake-billing.service';

// On iOS the paywall is a native modal, which covers ordinary sibling views.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export interface PurchaseOutcomePromptProps {
  productId: ProductId;
  onChoose: (outcome: PurchaseOutcome) => void;
}

export const PurchaseOutcomePrompt = ({
  productId,
  onChoose,
}: PurchaseOutcomePromptProps) => {
  const { colors } = useTheme();
  return (
    <Overlay>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { backgroundColor: colors.backdrop },
        ]}
      >
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <AppText role="heading" variant="title" align="center">
            Test store
          </AppText>
          <AppText align="center">{productId}</AppText>
          <Button
            label="Approve purchase"
            onPress={() => onChoose('approve')}
          />
          <Button
            label="Cancel purchase"
            variant="secondary"
            onPress={() => onChoose('cancel')}
          />
          <Button
            label="Fail purchase"
            variant="destructiveText"
            onPress={() => onChoose('error')}
          />
        </View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: spacing.xxl },
  dialog: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.card },
});
