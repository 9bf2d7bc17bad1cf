import type { UseMutationResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { spacing } from '../../libs/theme';
import type { Product } from '../../services/billing.types';
import { isReceiptRefusal } from '../../services/purchase.service';
import {
  formatRenewalTerms,
  getPurchaseErrorMessage,
  getRestoreErrorMessage,
} from './paywall-text';
import type { PaywallAction } from './usePaywallAction';

const MAX_TERMS_FONT_SCALE = 1.4;

interface PaywallFooterProps {
  plan: Product | undefined;
  action: UseMutationResult<boolean, Error, PaywallAction>;
  disabled: boolean;
}

export const PaywallFooter = ({
  plan,
  action,
  disabled,
}: PaywallFooterProps) => (
  <View style={styles.footer}>
    {action.isError && (
      <Banner
        tone="loss"
        icon="alert-circle-outline"
        message={
          action.variables === 'restore'
            ? getRestoreErrorMessage(action.error)
            : getPurchaseErrorMessage(action.error)
        }
        action={
          isReceiptRefusal(action.error)
            ? undefined
            : { label: 'Retry', onPress: () => action.mutate(action.variables) }
        }
      />
    )}
    {plan && (
      <>
        <Button
          label={plan.trialDays ? 'Start free trial' : 'Subscribe'}
          variant="accent"
          disabled={disabled}
          loading={action.isPending && action.variables === plan.id}
          onPress={() => action.mutate(plan.id)}
        />
        <AppText
          variant="footnote"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_TERMS_FONT_SCALE}
        >
          {formatRenewalTerms(plan)}
        </AppText>
      </>
    )}
  </View>
);

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
