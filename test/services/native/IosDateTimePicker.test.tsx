import DateTimePicker from '@react-native-community/datetimepicker';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IosDateTimePicker } from '../../../src/services/native/IosDateTimePicker';

const SELECTED_DATE = new Date('2027-01-12T18:30Z');
const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const onConfirm = jest.fn();
const onCancel = jest.fn();

beforeEach(() => {
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <IosDateTimePicker
        mode="datetime"
        title="Collection"
        value={new Date()}
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </SafeAreaProvider>,
  );
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    SELECTED_DATE,
  );
});

test('confirms the selected value on Done', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('discards the selected value on Close', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
