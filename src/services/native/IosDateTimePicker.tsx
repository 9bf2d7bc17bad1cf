import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { DateTimePickerProps } from '../device.types';

export const IosDateTimePicker = ({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps) => {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        locale="en-GB"
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
