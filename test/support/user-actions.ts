import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { flushUpdates } from './device-events';

/** Presses a control and waits for the requests that the press starts. */
const pressControl = async (role: string, name: string | RegExp) => {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
};

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);

export const selectOption = (name: string | RegExp) =>
  pressControl('radio', name);

/** Replaces a field's text in one edit, as a paste or autofill does. */
export const fillField = async (label: string, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
};
