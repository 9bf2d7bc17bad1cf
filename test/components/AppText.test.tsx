import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../src/components/AppText';

test('text that shrinks to fit has no fixed line height', () => {
  render(
    <AppText variant="profit" adjustsFontSizeToFit>
      +£69.10
    </AppText>,
  );

  expect(
    StyleSheet.flatten(screen.getByText('+£69.10').props.style).lineHeight,
  ).toBeUndefined();
});
