import { format, parseISO } from 'date-fns';
import { useRef } from 'react';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import type { DateTimePickerProps } from '../../src/services/device.types';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const inputStyle = {
  padding: 14,
  border: '1px solid gray',
  borderRadius: 12,
  font: '17px "Segoe UI"',
};

export const BrowserDateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, pattern } = INPUT_BY_MODE[mode];

  const handleDone = (): void => {
    if (inputRef.current?.reportValidity()) {
      onConfirm(parseISO(inputRef.current.value));
    }
  };

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={handleDone} />}
    >
      <input
        ref={inputRef}
        data-testid="date-time-input"
        aria-label={title}
        type={type}
        required
        defaultValue={format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        style={inputStyle}
      />
    </BottomSheet>
  );
};
