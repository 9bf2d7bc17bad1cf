import { isFuture } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import type { EntitlementResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { formatLongDate } from '../../libs/utils/date.utils';

const describePlan = (
  { trialEndsAt, expiresAt, dailyFreeLimit }: EntitlementResponse,
  isSubscriber: boolean,
): string => {
  if (isSubscriber && trialEndsAt && isFuture(trialEndsAt)) {
    return `Free trial until ${formatLongDate(trialEndsAt)}`;
  }
  if (expiresAt) {
    const date = formatLongDate(expiresAt);
    return isSubscriber ? `Active until ${date}` : `Plus ended on ${date}`;
  }
  return `Your ${dailyFreeLimit} best nearby flips each day`;
};

interface PlanFigureProps {
  label: string;
  value: string;
}

const PlanFigure = ({ label, value }: PlanFigureProps) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={styles.figure}
  >
    <AppText variant="footnote" color="onHeroSecondary">
      {label}
    </AppText>
    <AppText variant="title" color="onHero" tabular>
      {value}
    </AppText>
  </View>
);

interface PlanPanelProps {
  entitlement: EntitlementResponse;
  isSubscriber: boolean;
  onUpgrade: () => void;
}

export const PlanPanel = ({
  entitlement,
  isSubscriber,
  onUpgrade,
}: PlanPanelProps) => {
  const { plan, dailyFreeLimit, dailyFreeViewed, unlockCredits } = entitlement;
  const remainingCount = Math.max(dailyFreeLimit - dailyFreeViewed, 0);
  return (
    <Panel background="hero" style={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.row}>
          <AppText role="heading" variant="heading" color="onHero">
            {isSubscriber ? 'Quidflip Plus' : 'Free plan'}
          </AppText>
          {isSubscriber && (
            <Chip
              label={plan === 'yearly' ? 'Yearly' : 'Monthly'}
              tone="accent"
            />
          )}
        </View>
        <AppText variant="subhead" color="onHeroSecondary">
          {describePlan(entitlement, isSubscriber)}
        </AppText>
      </View>
      <View style={styles.row}>
        <PlanFigure
          label="Flips left today"
          value={
            isSubscriber
              ? 'Unlimited'
              : `${remainingCount} of ${dailyFreeLimit}`
          }
        />
        <PlanFigure label="Unlock credits" value={String(unlockCredits)} />
      </View>
      {!isSubscriber && (
        <Button
          label="Upgrade"
          variant="accent"
          size="small"
          onPress={onUpgrade}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figure: { flexGrow: 1, minWidth: '45%' },
});
