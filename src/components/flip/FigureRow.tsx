import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { ValuationResponse } from '../../api';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money.utils';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { LockedAmount } from './LockedAmount';

// The card has a fixed size. Card detail repeats these figures at any scale.
const MAX_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 375;
const MIN_LONG_AMOUNT_GBP = 1000;

interface FigureRowProps {
  valuation: ValuationResponse;
  onUnlock: () => void;
  isUnlocking?: boolean;
}

export const FigureRow = ({
  valuation,
  onUnlock,
  isUnlocking = false,
}: FigureRowProps) => {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { soldMedianGBP, askingGBP, feesGBP, postageGBP } = valuation;
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const hasLongAmount = soldMedianGBP >= MIN_LONG_AMOUNT_GBP;
  const isDense = isNarrow || hasLongAmount;
  // One placeholder for both costs keeps Unlock on the same row.
  const costs =
    feesGBP === null && isNarrow && hasLongAmount
      ? [{ label: 'Costs', amountGBP: null, sign: -1 }]
      : [
          { label: 'Fees', amountGBP: feesGBP, sign: -1 },
          { label: 'Postage', amountGBP: postageGBP, sign: -1 },
        ];
  const figures = [
    { label: 'Sold for', amountGBP: soldMedianGBP, sign: 1 },
    { label: 'Asking', amountGBP: askingGBP, sign: -1 },
    ...costs,
  ];

  return (
    <View style={styles.row}>
      <View style={styles.figures}>
        {figures.map(({ label, amountGBP, sign }) => (
          <View key={label} accessible>
            <AppText
              variant={isDense ? 'caption' : 'footnote'}
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
            {amountGBP === null ? (
              <LockedAmount />
            ) : (
              <AppText
                variant={isDense ? 'footnoteStrong' : 'subheadStrong'}
                tabular
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatPrice(sign * amountGBP)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {feesGBP === null && (
        <View>
          <Chip
            label="Unlock"
            tone="accent"
            icon={isDense ? undefined : 'lock-closed'}
            aria-busy={isUnlocking}
            disabled={isUnlocking}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onPress={() => onUnlock()}
            style={isUnlocking && styles.hidden}
          />
          {isUnlocking && (
            <ActivityIndicator
              aria-hidden
              color={colors.accent}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  hidden: { opacity: 0 },
});
