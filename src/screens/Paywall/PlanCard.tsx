import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PRESSED_OPACITY, radii, useTheme } from '../../libs/theme';
import { formatMoney } from '../../libs/utils/money.utils';
import type { Product } from '../../services/billing.types';
import { formatRenewalTerms } from './paywall-text';

const MONTHS_PER_YEAR = 12;

interface PlanCardProps {
  plan: Product;
  selected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export const PlanCard = ({
  plan,
  selected,
  disabled,
  onSelect,
}: PlanCardProps) => {
  const { colors } = useTheme();
  const isYearly = plan.id === 'plus_yearly';
  const name = isYearly ? 'Yearly' : 'Monthly';
  const outlineColor = selected ? colors.primary : colors.border;

  return (
    <Pressable
      role="radio"
      aria-label={`${name}. ${formatRenewalTerms(plan)}`}
      aria-checked={selected}
      disabled={disabled}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: outlineColor },
        pressed && styles.pressed,
      ]}
    >
      {plan.trialDays ? (
        <AppText
          variant="overline"
          color={selected ? 'onPrimary' : 'text'}
          align="center"
          style={styles.trial}
        >
          {plan.trialDays} days free
        </AppText>
      ) : null}
      <View style={[styles.body, { backgroundColor: colors.background }]}>
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          color={selected ? 'text' : 'textSecondary'}
        />
        <View style={styles.name}>
          <AppText variant="bodyStrong">{name}</AppText>
          {isYearly && (
            <AppText variant="footnote" color="textSecondary">
              {formatMoney(plan.priceGBP / MONTHS_PER_YEAR)} a month
            </AppText>
          )}
        </View>
        <AppText variant="heading" tabular>
          {formatMoney(plan.priceGBP)}
        </AppText>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: { padding: 2, borderRadius: radii.panel + 2 },
  pressed: { opacity: PRESSED_OPACITY },
  trial: { paddingTop: 5, paddingBottom: 7 },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    padding: 14,
    borderRadius: radii.panel,
  },
  name: { flexGrow: 1 },
});
