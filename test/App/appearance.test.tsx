import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';

import { renderApp } from '../support/render-app';

test.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
] as const)(
  'the %s theme has a %s status bar',
  async (colorScheme, barStyle) => {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);

    await renderApp({ account: null });

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
  },
);
