import { render, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/Button';
import { pressButton } from '../support/user-actions';

test('ignores presses while loading', async () => {
  const handlePress = jest.fn();
  render(<Button label="Save" loading onPress={handlePress} />);

  await pressButton('Save');

  expect(handlePress).not.toHaveBeenCalled();
});

test('keeps its name and reports progress while loading', () => {
  render(<Button label="Save" loading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
