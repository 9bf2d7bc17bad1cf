import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, Text, TextInput } from 'react-native';

import { FormScrollView } from '../../src/components/FormScrollView';

const renderWithFocusedInput = (inputTop: number) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 280, 52),
  } as TextInput);
  render(
    <FormScrollView contentStyle={null}>
      <Text>Form</Text>
    </FormScrollView>,
  );
};

const resizeViewport = (height: number) =>
  fireEvent(screen.getByText('Form'), 'layout', {
    nativeEvent: { layout: { height } },
  });

test('scrolls a covered input and its error above the keyboard', () => {
  renderWithFocusedInput(300);

  resizeViewport(160);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 240 });
});

test('does not scroll when the input is already visible', () => {
  renderWithFocusedInput(20);

  resizeViewport(160);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
