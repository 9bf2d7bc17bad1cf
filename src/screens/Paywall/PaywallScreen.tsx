import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from '../../components/BenefitList';
import { Button } from '../../components/Button';
import { FormHeading } from '../../components/FormHeading';
import { Header } from '../../components/Header';
import { LinkRow } from '../../components/LinkRow';
import { Logo } from '../../components/Logo';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAccount } from '../../libs/hooks/useAccount';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useLegalLinks } from '../../libs/hooks/useLegalLinks';
import { spacing, useIsCompactLayout } from '../../libs/theme';
import { formatMoney } from '../../libs/utils/money.utils';
import type { Product, ProductId } from '../../services/billing.types';
import type {
  PaywallParams,
  RootScreenProps,
} from '../../types/navigation.types';
import { BENEFITS, HEADINGS } from './paywall-text';
import { PaywallFooter } from './PaywallFooter';
import { PlanList } from './PlanList';
import { usePaywallAction } from './usePaywallAction';
import { useProducts } from './useProducts';

/** Returns null when there is no flip to unlock or no way to pay for it. */
const getSingleFlipLabel = (
  params: PaywallParams,
  creditCount: number,
  product: Product | undefined,
): string | null => {
  const hasFlip =
    params.reason === 'unlock' ||
    (params.reason === 'daily_limit' && params.hasNextFlip);
  if (hasFlip && creditCount > 0) {
    return `Use a credit (${creditCount} left)`;
  }
  return hasFlip && product
    ? `Unlock one flip for ${formatMoney(product.priceGBP)}`
    : null;
};

export const PaywallScreen = ({
  navigation,
  route: { params },
}: RootScreenProps<'Paywall'>) => {
  const { account, isSubscriber } = useAccount();
  const isCompact = useIsCompactLayout();
  const isOffline = useIsOffline();
  const legalLinks = useLegalLinks();
  const products = useProducts();
  const [selectedPlanId, setSelectedPlanId] = useState<ProductId>();
  const action = usePaywallAction({
    listingId: params.reason === 'unlock' ? params.listingId : null,
    onFinished: () => navigation.isFocused() && navigation.goBack(),
  });

  if (isSubscriber) {
    return (
      <Screen header={<Header onClose={navigation.goBack} />}>
        <StateView
          icon="checkmark"
          title="You have Quidflip Plus"
          message="Every flip and every breakdown is open."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const plans = products.data?.plans ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isDisabled = action.isPending || isOffline;
  const { title, subtitle } = HEADINGS[params.reason];
  const singleFlipLabel = getSingleFlipLabel(
    params,
    account.entitlement.unlockCredits,
    products.data?.singleFlip,
  );
  const isRestoring = action.isPending && action.variables === 'restore';
  const restoreLink = {
    label: isRestoring ? 'Restoring…' : 'Restore purchases',
    disabled: isDisabled,
    onPress: () => action.mutate('restore'),
  };
  const links = <LinkRow links={[restoreLink, ...legalLinks]} />;
  const benefits = <BenefitList benefits={BENEFITS} />;

  return (
    <Screen
      scrollable
      footerDivider={isCompact && plan !== undefined}
      contentStyle={styles.content}
      header={
        <>
          <Header onClose={navigation.goBack} />
          {isOffline && plan && (
            <OfflineBanner message="Offline — connect to buy" />
          )}
        </>
      }
      footer={
        <View>
          <PaywallFooter plan={plan} action={action} disabled={isDisabled} />
          {!isCompact && <View style={styles.footerLinks}>{links}</View>}
        </View>
      }
    >
      <FormHeading
        illustration={params.reason === 'upgrade' && <Logo size={64} />}
        title={title}
      >
        {subtitle}
      </FormHeading>
      {/* A compact layout shows the prices first, so they need no scrolling. */}
      {!isCompact && benefits}
      <View style={styles.offers}>
        <PlanList
          products={products}
          selectedPlanId={plan?.id}
          disabled={action.isPending}
          onSelect={planId => {
            setSelectedPlanId(planId);
            action.reset();
          }}
        />
        {singleFlipLabel !== null && (
          <Button
            label={singleFlipLabel}
            icon="lock-open-outline"
            variant="secondary"
            disabled={isDisabled}
            loading={action.isPending && action.variables === 'single_flip'}
            onPress={() => action.mutate('single_flip')}
          />
        )}
      </View>
      {isCompact && benefits}
      {isCompact && links}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: 0, paddingBottom: spacing.sm },
  offers: { gap: spacing.md },
  footerLinks: { marginBottom: -spacing.sm },
});
