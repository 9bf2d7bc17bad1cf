import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './device-events';
import { pressButton } from './user-actions';

/** Opens the DateField named `label` and confirms `isoDateTime`. */
export const selectDate = async (label: string, isoDateTime: string) => {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(isoDateTime),
  );
  await flushUpdates();
};
