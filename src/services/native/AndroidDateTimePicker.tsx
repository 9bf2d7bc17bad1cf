import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns';
import { maxTime, minTime } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../device.types';

/** Android has no datetime mode, so the date dialog is followed by the time dialog. */
export const AndroidDateTimePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const openTimeDialog = (date: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      // The time dialog ignores minimumDate and maximumDate.
      onValueChange: (_event, dateTime) =>
        onConfirm(
          clamp(dateTime, {
            start: minimumDate ?? minTime,
            end: maximumDate ?? maxTime,
          }),
        ),
      onDismiss: onCancel,
      onError: onCancel,
    });

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) =>
        mode === 'date' ? onConfirm(date) : openTimeDialog(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDateDialog();
  }, []);

  return null;
};
