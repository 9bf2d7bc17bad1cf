import type { ViewStyle } from 'react-native';

import { spacing, useIsCompactLayout } from '../../libs/theme';

/** The card has a fixed size. Card detail repeats its text at any scale. */
export const MAX_CARD_FONT_SCALE = 1.3;
export const MAX_MOUNTED_CARD_COUNT = 3;
export const CARD_MARGIN = 10;

interface CardLayout {
  /** How far each card shows above the one in front. */
  offsetStep: number;
  buttonHeight: number;
  frameStyle: ViewStyle;
  sectionStyle: ViewStyle;
}

const createCardLayout = (
  offsetStep: number,
  buttonHeight: number,
  padding: number,
): CardLayout => ({
  offsetStep,
  buttonHeight,
  frameStyle: {
    flex: 1,
    marginTop: offsetStep * (MAX_MOUNTED_CARD_COUNT - 1) + 2,
    marginBottom: spacing.sm,
    marginHorizontal: CARD_MARGIN,
  },
  sectionStyle: {
    paddingHorizontal: padding,
    paddingTop: padding - spacing.sm,
  },
});

const REGULAR_LAYOUT = createCardLayout(9, 50, spacing.lg);
const COMPACT_LAYOUT = createCardLayout(5, 44, spacing.md);

/** The dimensions that the card stack and its skeleton share. */
export const useCardLayout = (): CardLayout =>
  useIsCompactLayout() ? COMPACT_LAYOUT : REGULAR_LAYOUT;
