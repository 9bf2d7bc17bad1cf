import { StyleSheet, View } from 'react-native';

import type { ValuationResponse } from '../../api';
import { spacing } from '../../libs/theme';
import { formatProfitCaption } from '../../libs/utils/valuation.utils';
import { AppText } from '../AppText';
import { ProfitText } from './ProfitText';
import { ScoreRing } from './ScoreRing';

const MAX_CAPTION_FONT_SCALE = 1.4;
const MAX_AMOUNT_FONT_SCALE = 1.15;
// From this amount the text needs a smaller size to fit beside the ring.
const MIN_LONG_AMOUNT_GBP = 1000;

interface ProfitHeadlineProps {
  valuation: ValuationResponse;
  caption?: string;
}

export const ProfitHeadline = ({
  valuation,
  caption = formatProfitCaption(valuation),
}: ProfitHeadlineProps) => {
  const isLong = Math.abs(valuation.profitGBP) >= MIN_LONG_AMOUNT_GBP;
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        >
          {caption}
        </AppText>
        <ProfitText
          profitGBP={valuation.profitGBP}
          variant={isLong ? 'largeTitle' : 'profit'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
        />
      </View>
      <ScoreRing score={valuation.flipScore} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
