import { MD3DarkTheme } from 'react-native-paper';

import { THEME_NAMES } from '../../constants/themes';
import { createPaperTheme } from '../createPaperTheme';
import { THEMES } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;

/** By the WCAG 2 formula. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('the %s theme', (name) => {
  const { colors, backgroundGradient } = THEMES[name];

  it.each(['text', 'secondaryText', 'primary', 'secondary', 'tertiary', 'success', 'warning', 'error'])(
    'keeps %s readable on cards and on the background',
    (colorName) => {
      const contrasts = [colors.surface, ...backgroundGradient].map((ground) =>
        computeContrast(colors[colorName], ground),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('sets every color role of Paper', () => {
    expect(Object.keys(createPaperTheme(THEMES[name]).colors).sort()).toEqual(Object.keys(MD3DarkTheme.colors).sort());
  });
});
