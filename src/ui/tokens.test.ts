import { DARK_COLORS, LIGHT_COLORS, TYPOGRAPHY } from './tokens';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'primary',
  'heartRate',
  'error',
  'effort',
  'warning',
  'success',
];
const SURFACES = ['background', 'surface', 'surfaceElevated', 'primaryContainer'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('every %s text colour has a contrast of 4.5 on every surface', (_theme, colors) => {
  expect(
    COLOR_PAIRS.filter(([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5),
  ).toEqual([]);
});

test('every variant for words has a lineHeight that holds its descenders', () => {
  const clippedVariants = Object.entries(TYPOGRAPHY)
    .filter(([name, { fontSize, lineHeight }]) => !name.startsWith('numeral') && lineHeight < 1.2 * fontSize)
    .map(([name]) => name);

  expect(clippedVariants).toEqual([]);
});
