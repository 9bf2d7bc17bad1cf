import { StyleSheet, View } from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { formatProfitCondition } from '../../libs/utils/issue.utils';
import { formatInlineProfit, formatPrice } from '../../libs/utils/money.utils';
import { calculateProfitAtPrice } from '../../libs/utils/offer.utils';
import {
  formatPriceChange,
  getChangedAskingPrice,
} from '../../libs/utils/saved-flip.utils';

interface PriceChangePanelProps {
  savedFlip: SavedFlipResponse;
}

export const PriceChangePanel = ({ savedFlip }: PriceChangePanelProps) => {
  const currentAskingGBP = getChangedAskingPrice(savedFlip);
  if (currentAskingGBP === null) {
    return null;
  }
  const { snapshot } = savedFlip;
  const hasDropped = currentAskingGBP < snapshot.askingGBP;
  const tone = hasDropped ? 'profit' : 'loss';

  return (
    <Panel accessible background={`${tone}Tint`} style={styles.panel}>
      <Icon
        name={hasDropped ? 'trending-down' : 'trending-up'}
        size={26}
        color={tone}
      />
      <View style={styles.text}>
        <AppText variant="subheadStrong" color={tone}>
          {formatPriceChange(snapshot.askingGBP, currentAskingGBP)}
        </AppText>
        <AppText variant="footnote">
          Was {formatPrice(snapshot.askingGBP)}. Profit at the new price is{' '}
          {formatInlineProfit(
            calculateProfitAtPrice(snapshot, currentAskingGBP),
          )}
          {formatProfitCondition(snapshot.issues)}.
        </AppText>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
