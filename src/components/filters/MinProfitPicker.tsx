import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import { parseAmount } from '../../libs/utils/amount.utils';
import { AmountField } from '../AmountField';
import { Chip } from '../Chip';

const PRESET_AMOUNTS_GBP = [5, 15, 30, 50, 100];

interface MinProfitPickerProps {
  /** The amount as typed. */
  value: string;
  error?: string;
  hint?: string;
  onChange: (value: string) => void;
}

export const MinProfitPicker = ({
  value,
  error,
  hint,
  onChange,
}: MinProfitPickerProps) => (
  <View style={styles.picker}>
    <AmountField
      label="Minimum profit"
      value={value}
      error={error}
      hint={hint}
      onChangeText={onChange}
    />
    <View role="radiogroup" style={styles.presets}>
      {PRESET_AMOUNTS_GBP.map(amountGBP => (
        <Chip
          key={amountGBP}
          label={`£${amountGBP}`}
          selected={parseAmount(value) === amountGBP}
          onPress={() => onChange(String(amountGBP))}
          style={styles.preset}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  preset: { flexGrow: 1 },
});
