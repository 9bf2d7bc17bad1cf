import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import type { ValuationResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { ErrorText } from '../../components/ErrorText';
import { TotalRow } from '../../components/flip/AmountRow';
import { ProfitText } from '../../components/flip/ProfitText';
import { Section } from '../../components/flip/Section';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { useServices } from '../../libs/hooks/useServices';
import {
  MIN_TOUCH_SIZE,
  spacing,
  typography,
  useTheme,
} from '../../libs/theme';
import { parseAmount } from '../../libs/utils/amount.utils';
import { formatProfitCondition } from '../../libs/utils/issue.utils';
import { formatPrice } from '../../libs/utils/money.utils';
import {
  calculateProfitAtPrice,
  MIN_OFFER_GBP,
  stepOffer,
} from '../../libs/utils/offer.utils';
import { createOfferSchema } from './message-form.utils';

// The amount must fit between the two step buttons.
const MAX_FONT_SCALE = 1.2;
const MAX_FULL_SIZE_LENGTH = 6;

interface OfferFieldProps {
  askingGBP: number;
  valuation: ValuationResponse;
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export const OfferField = ({
  askingGBP,
  valuation,
  value,
  error,
  onChange,
}: OfferFieldProps) => {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const offerGBP = createOfferSchema(askingGBP).safeParse(value).data ?? null;
  // A lineHeight would misalign single-line text on iOS.
  const { fontFamily, fontSize, fontWeight } =
    value.length > MAX_FULL_SIZE_LENGTH
      ? typography.largeTitle
      : typography.profit;

  const handleStep = (direction: 'up' | 'down') => {
    const text = formatPrice(
      stepOffer(parseAmount(value) ?? askingGBP, direction, askingGBP),
    );
    onChange(text);
    haptics.triggerFeedback('selection');
    AccessibilityInfo.announceForAccessibility(text);
  };

  const handleBlur = () => {
    if (offerGBP !== null) {
      onChange(formatPrice(offerGBP));
    }
  };

  return (
    <Section title="Your offer">
      <Panel style={styles.panel}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label="Lower offer"
            variant="filled"
            size={48}
            disabled={offerGBP === MIN_OFFER_GBP}
            onPress={() => handleStep('down')}
          />
          <View style={styles.amount}>
            <TextInput
              aria-label="Your offer"
              value={value}
              inputMode="decimal"
              enterKeyHint="done"
              autoCorrect={false}
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              cursorColor={colors.accent}
              onChangeText={onChange}
              onBlur={handleBlur}
              style={[
                styles.input,
                { fontFamily, fontSize, fontWeight },
                { color: error ? colors.loss : colors.text },
              ]}
            />
            <AppText variant="footnote" color="textSecondary" align="center">
              Asking {formatPrice(askingGBP)}
            </AppText>
          </View>
          <IconButton
            icon="add"
            label="Raise offer"
            variant="filled"
            size={48}
            disabled={offerGBP === askingGBP}
            onPress={() => handleStep('up')}
          />
        </View>
        <ErrorText message={error} align="center" />
        <Divider />
        <TotalRow
          label={`Profit at this offer${formatProfitCondition(
            valuation.issues,
          )}`}
        >
          <ProfitText
            profitGBP={
              offerGBP === null
                ? null
                : calculateProfitAtPrice(valuation, offerGBP)
            }
          />
        </TotalRow>
      </Panel>
    </Section>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  amount: { flex: 1 },
  input: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
