import { useColorScheme } from 'react-native';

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

const lightTheme = createTheme(false, lightColors);
const darkTheme = createTheme(true, darkColors);

export const useTheme = (): Theme =>
  useColorScheme() === 'dark' ? darkTheme : lightTheme;
