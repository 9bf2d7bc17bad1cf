import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import { formatRadius } from '../../libs/utils/filter.utils';
import { Chip } from '../Chip';
import { TextField } from '../TextField';

const PRESET_RADII_MILES = [5, 10, 25, 50];

interface RadiusPickerProps {
  /** The miles as typed, or null for the whole UK. */
  value: string | null;
  error?: string;
  onChange: (value: string) => void;
  /** The "Whole UK" option is offered only when this is given. */
  onSelectWholeUk?: () => void;
}

export const RadiusPicker = ({
  value,
  error,
  onChange,
  onSelectWholeUk,
}: RadiusPickerProps) => (
  <View style={styles.picker}>
    <TextField
      label="Radius"
      icon="location-outline"
      value={value ?? ''}
      placeholder={value === null ? formatRadius(null) : '1 to 100'}
      suffix={value === null ? undefined : 'miles'}
      error={error}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={onChange}
    />
    <View role="radiogroup" style={styles.presets}>
      {PRESET_RADII_MILES.map(radiusMiles => (
        <Chip
          key={radiusMiles}
          label={String(radiusMiles)}
          aria-label={formatRadius(radiusMiles)}
          selected={value === String(radiusMiles)}
          onPress={() => onChange(String(radiusMiles))}
          style={styles.preset}
        />
      ))}
      {onSelectWholeUk && (
        <Chip
          label={formatRadius(null)}
          selected={value === null}
          onPress={onSelectWholeUk}
          style={styles.preset}
        />
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  preset: { flexGrow: 1 },
});
