import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import { formatMoney } from '../../libs/utils/money.utils';
import { AppText } from '../AppText';
import { LockedAmount } from './LockedAmount';

interface AmountRowProps {
  label: string;
  /** Null draws the locked placeholder. */
  amountGBP: number | null;
  /** Shows the amount as a deduction. */
  isCost?: boolean;
}

interface TotalRowProps {
  label: string;
  children: ReactNode;
}

export const AmountRow = ({
  label,
  amountGBP,
  isCost = false,
}: AmountRowProps) => (
  <View accessible style={styles.row}>
    <AppText variant="subhead" color="textSecondary" style={styles.label}>
      {label}
    </AppText>
    {amountGBP === null ? (
      <LockedAmount />
    ) : (
      <AppText variant="subheadStrong" tabular>
        {formatMoney(isCost ? -amountGBP : amountGBP)}
      </AppText>
    )}
  </View>
);

export const TotalRow = ({ label, children }: TotalRowProps) => (
  <View accessible style={styles.row}>
    <AppText variant="subheadStrong" style={styles.label}>
      {label}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
