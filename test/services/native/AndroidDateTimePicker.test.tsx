import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../../../src/services/native/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const props = {
  title: 'Collection',
  value: new Date('2027-01-10T14:00Z'),
  minimumDate: new Date('2027-01-09T12:00Z'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const getOpenDialog = () =>
  (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
const selectValue = (timestamp: string) =>
  getOpenDialog().onValueChange({}, new Date(timestamp));

test('opens the time dialog on the selected date', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue('2027-01-12T14:00Z');

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-12T14:00Z'),
  });
});

test('confirms once, after both dialogs', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue('2027-01-12T14:00Z');
  selectValue('2027-01-12T18:30Z');

  expect(props.onConfirm.mock.calls).toEqual([[new Date('2027-01-12T18:30Z')]]);
});

test('clamps a past time to minimumDate', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue('2027-01-09T14:00Z');
  selectValue('2027-01-09T08:00Z');

  expect(props.onConfirm).toHaveBeenCalledWith(props.minimumDate);
});

test('cancels when the time dialog is dismissed', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue('2027-01-12T14:00Z');
  getOpenDialog().onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('confirms after one dialog in date mode', () => {
  render(<AndroidDateTimePicker {...props} mode="date" />);

  selectValue('2027-01-12T14:00Z');

  expect(props.onConfirm).toHaveBeenCalledWith(new Date('2027-01-12T14:00Z'));
});

test('does not reopen the dialog on a render with new props', () => {
  const { rerender } = render(<AndroidDateTimePicker {...props} mode="date" />);

  rerender(<AndroidDateTimePicker {...props} mode="date" value={new Date()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
