import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, ThemeContext } from '../libs/theme';

interface ThemeProviderProps {
  children: ReactNode;
}

/** Holds the one subscription to the system's colour scheme. */
export const ThemeProvider = ({ children }: ThemeProviderProps) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};
