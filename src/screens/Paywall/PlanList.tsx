import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { LoadingView } from '../../components/LoadingView';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { radii, spacing } from '../../libs/theme';
import type { ProductId } from '../../services/billing.types';
import { PlanCard } from './PlanCard';
import type { Products } from './useProducts';

interface StoreNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry?: () => void;
}

const StoreNotice = ({ icon, title, message, onRetry }: StoreNoticeProps) => (
  <Panel style={styles.notice}>
    <Icon name={icon} size={28} color="textSecondary" />
    <AppText role="heading" variant="bodyStrong" align="center">
      {title}
    </AppText>
    <AppText variant="subhead" color="textSecondary" align="center">
      {message}
    </AppText>
    {onRetry && (
      <Button
        label="Retry"
        size="small"
        onPress={onRetry}
        style={styles.retry}
      />
    )}
  </Panel>
);

interface PlanListProps {
  products: UseQueryResult<Products>;
  selectedPlanId: ProductId | undefined;
  disabled: boolean;
  onSelect: (planId: ProductId) => void;
}

export const PlanList = ({
  products,
  selectedPlanId,
  disabled,
  onSelect,
}: PlanListProps) => {
  const isOffline = useIsOffline();
  const plans = products.data?.plans;

  if (!plans && isOffline) {
    return (
      <StoreNotice
        icon="cloud-offline-outline"
        title="You're offline"
        message="Prices will load as soon as you're back online."
      />
    );
  }
  if (!plans && products.isError) {
    return (
      <StoreNotice
        icon="alert-circle-outline"
        title="Prices didn't load"
        message="We couldn't reach the store."
        onRetry={() => products.refetch()}
      />
    );
  }
  if (!plans) {
    return (
      <LoadingView label="Loading prices" style={styles.list}>
        <Skeleton height={99} radius={radii.panel} />
        <Skeleton height={61} radius={radii.panel} />
      </LoadingView>
    );
  }
  if (plans.length === 0) {
    return (
      <StoreNotice
        icon="storefront-outline"
        title="Purchases are unavailable"
        message="Plus and single flips aren't on sale in this version. Your free flips refresh at midnight."
      />
    );
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          selected={plan.id === selectedPlanId}
          disabled={disabled}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  notice: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  retry: { alignSelf: 'stretch', marginTop: spacing.md },
});
