import {
  type ColorName,
  darkColors,
  lightColors,
} from '../../../src/libs/theme';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', ['background', 'card', 'surface', 'accentTint', 'lossTint']],
  ['textSecondary', ['background', 'card', 'surface']],
  ['profit', ['background', 'card', 'surface', 'profitTint']],
  ['loss', ['background', 'card', 'surface', 'lossTint']],
  ['onPrimary', ['primary', 'loss']],
  ['onAccent', ['accent']],
  ['onAccentTint', ['accentTint']],
  ['onIssue', ['issue']],
  ['onHero', ['hero']],
  ['onHeroSecondary', ['hero']],
  ['onHeroProfit', ['hero']],
];

// WCAG 2 relative luminance.
const calculateLuminance = (hexColor: string) =>
  [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return total + weight * linearChannel;
  }, 0);

const calculateContrast = (...hexColors: [string, string]) => {
  const luminances = hexColors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  test.each(BACKGROUNDS_BY_TEXT_COLOR)(
    '%s has a contrast of 4.5 on %j',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        background =>
          calculateContrast(colors[textColor], colors[background]) <
          MIN_TEXT_CONTRAST,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
