import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { SplitRow } from '../../../src/components/flip/SplitRow';

test.each([
  [1, 'row'],
  [2, undefined],
])('at a font scale of %p the flex direction is %s', (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<SplitRow trailing={null} />);

  expect(StyleSheet.flatten(screen.root.props.style).flexDirection).toBe(
    expected,
  );
});
