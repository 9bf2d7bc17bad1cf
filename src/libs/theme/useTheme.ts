import { createContext, useContext } from 'react';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  cardShadow: { boxShadow: string };
}

const createTheme = (isDark: boolean, colors: Colors): Theme => ({
  isDark,
  colors,
  cardShadow: { boxShadow: `0 4px 16px ${colors.shadow}` },
});

export const lightTheme = createTheme(false, lightColors);
export const darkTheme = createTheme(true, darkColors);

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);
