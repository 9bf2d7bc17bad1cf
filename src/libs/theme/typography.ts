import type { TextStyle } from 'react-native';
import { systemWeights } from 'react-native-typography';

const createTextStyle = (
  weight: TextStyle,
  fontSize: number,
  lineHeight: number,
): TextStyle => ({ ...weight, fontSize, lineHeight });

const { regular, semibold, bold } = systemWeights;

export const typography = {
  profit: createTextStyle(bold, 36, 42),
  largeTitle: createTextStyle(bold, 28, 34),
  heading: createTextStyle(bold, 23, 29),
  title: createTextStyle(semibold, 20, 25),
  body: createTextStyle(regular, 17, 23),
  bodyStrong: createTextStyle(semibold, 17, 23),
  button: createTextStyle(semibold, 16, 21),
  subhead: createTextStyle(regular, 15, 21),
  subheadStrong: createTextStyle(semibold, 15, 21),
  footnote: createTextStyle(regular, 13, 18),
  footnoteStrong: createTextStyle(semibold, 13, 18),
  caption: createTextStyle(regular, 11, 14),
  overline: {
    ...createTextStyle(semibold, 11, 14),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
