import { Pressable, StyleSheet } from 'react-native';

import type { CheckResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { ProfitText } from '../../components/flip/ProfitText';
import { SplitRow } from '../../components/flip/SplitRow';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PRESSED_OPACITY, spacing } from '../../libs/theme';
import { formatAge } from '../../libs/utils/date.utils';
import { formatPrice } from '../../libs/utils/money.utils';

interface RecentCheckRowProps {
  check: CheckResponse;
  onPress: () => void;
}

export const RecentCheckRow = ({ check, onPress }: RecentCheckRowProps) => (
  <Pressable
    role="button"
    onPress={onPress}
    style={({ pressed }) => pressed && styles.pressed}
  >
    <Panel style={styles.row}>
      <SplitRow
        style={styles.text}
        trailing={
          check.valuation ? (
            <ProfitText
              profitGBP={check.valuation.profitGBP}
              variant="bodyStrong"
            />
          ) : (
            <AppText variant="footnote" color="textSecondary">
              No price
            </AppText>
          )
        }
      >
        <AppText variant="subheadStrong" numberOfLines={2}>
          {check.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          At {formatPrice(check.askingGBP)} · {formatAge(check.checkedAt)}
        </AppText>
      </SplitRow>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Panel>
  </Pressable>
);

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
