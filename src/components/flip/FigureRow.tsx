import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ValuationResponse } from '../../api';
import { MIN_TOUCH_SIZE, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money.utils';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LockedAmount } from './LockedAmount';

// The card has a fixed size. Card detail repeats these figures at any scale.
const MAX_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 375;

interface FigureRowProps {
  valuation: ValuationResponse;
  onUnlock?: () => void;
  isUnlocking?: boolean;
}

export const FigureRow = ({
  valuation,
  onUnlock,
  isUnlocking = false,
}: FigureRowProps) => {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const { soldMedianGBP, askingGBP, feesGBP, postageGBP } = valuation;
  const figures = [
    { label: 'Sold for', amountGBP: soldMedianGBP, sign: 1 },
    { label: 'Asking', amountGBP: askingGBP, sign: -1 },
    { label: 'Fees', amountGBP: feesGBP, sign: -1 },
    { label: 'Postage', amountGBP: postageGBP, sign: -1 },
  ];

  return (
    <View style={styles.row}>
      {figures.map(({ label, amountGBP, sign }) => (
        <View key={label} accessible>
          <AppText
            variant={isNarrow ? 'caption' : 'footnote'}
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </AppText>
          {amountGBP === null ? (
            <LockedAmount />
          ) : (
            <AppText
              variant={isNarrow ? 'footnoteStrong' : 'subheadStrong'}
              tabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatPrice(sign * amountGBP)}
            </AppText>
          )}
        </View>
      ))}
      {feesGBP === null && onUnlock && (
        <Button
          label="Unlock"
          variant="tint"
          size="small"
          loading={isUnlocking}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={() => onUnlock()}
        />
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
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
