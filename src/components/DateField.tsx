import { format } from 'date-fns';
import { useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../libs/hooks/useServices';
import {
  PRESSED_OPACITY,
  radii,
  spacing,
  type TextVariant,
  useTheme,
} from '../libs/theme';
import type { DateTimePickerProps } from '../services/device.types';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';

const FORMATS_BY_MODE = {
  date: 'EEE d MMM yyyy',
  datetime: 'EEE d MMM, HH:mm',
};

interface DateFieldProps
  extends Pick<
    DateTimePickerProps,
    'mode' | 'value' | 'minimumDate' | 'maximumDate'
  > {
  label: string;
  labelVariant?: TextVariant;
  error?: string;
  onChange: (value: Date) => void;
}

export const DateField = ({
  label,
  labelVariant = 'subheadStrong',
  error,
  onChange,
  ...pickerProps
}: DateFieldProps) => {
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = format(
    pickerProps.value,
    FORMATS_BY_MODE[pickerProps.mode],
  );

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const handleConfirm = (value: Date) => {
    setIsPickerOpen(false);
    onChange(value);
  };

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant={labelVariant}>
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={handleOpen}
        style={({ pressed }) => [
          styles.control,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.loss : colors.border,
          },
          pressed && styles.pressed,
        ]}
      >
        <Icon name="calendar-outline" />
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon name="chevron-forward" size={18} />
      </Pressable>
      <ErrorText message={error} />
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  pressed: { opacity: PRESSED_OPACITY },
  value: { flex: 1 },
});
