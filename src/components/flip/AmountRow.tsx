import type { ReactNode } from 'react';

import { formatMoney } from '../../libs/utils/money.utils';
import { AppText } from '../AppText';
import { LockedAmount } from './LockedAmount';
import { SplitRow } from './SplitRow';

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
  <SplitRow
    accessible
    trailing={
      amountGBP === null ? (
        <LockedAmount />
      ) : (
        <AppText variant="subheadStrong" tabular>
          {formatMoney(isCost ? -amountGBP : amountGBP)}
        </AppText>
      )
    }
  >
    <AppText variant="subhead" color="textSecondary">
      {label}
    </AppText>
  </SplitRow>
);

export const TotalRow = ({ label, children }: TotalRowProps) => (
  <SplitRow accessible trailing={children}>
    <AppText variant="subheadStrong">{label}</AppText>
  </SplitRow>
);
