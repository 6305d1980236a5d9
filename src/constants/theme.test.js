import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];

/** The background roles that each text role is drawn on. */
const TEXT_BACKGROUNDS = {
  onSurface: [...NEUTRAL_BACKGROUNDS, 'primaryContainer'],
  onSurfaceVariant: [...NEUTRAL_BACKGROUNDS, 'primaryContainer'],
  caption: NEUTRAL_BACKGROUNDS,
  link: [...NEUTRAL_BACKGROUNDS, 'primaryContainer'],
  error: [...NEUTRAL_BACKGROUNDS, 'errorContainer'],
  success: [...NEUTRAL_BACKGROUNDS, 'successContainer'],
  activeTab: ['surfaceVariant'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  inverseOnSurface: ['inverseSurface'],
  inverseLink: ['inverseSurface'],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** WCAG's relative luminance of a #RRGGBB colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, categoryColors }) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (text, background) => {
    const contrast = calculateContrast(colors[text], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(categoryColors))('a %s icon has a contrast of 3', (_, tile) => {
    expect(calculateContrast(tile.icon, tile.tint)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(NEUTRAL_BACKGROUNDS)('an unchecked circle on %s has a contrast of 3', (background) => {
    const contrast = calculateContrast(colors.outline, colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
