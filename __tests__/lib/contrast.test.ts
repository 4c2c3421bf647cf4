import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'primary',
  'success',
  'warning',
  'error',
];
const SURFACES = ['background', 'card', 'bar', 'sheet', 'control', 'field'];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map(
    byte => {
      const channel = byte / 255;
      return channel <= 0.04045
        ? channel / 12.92
        : ((channel + 0.055) / 1.055) ** 2.4;
    },
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('in the %s theme', (_name, colors) => {
  test.each(TEXT_COLORS)(
    '%s has a contrast of 4.5 on every surface',
    textColor => {
      const contrasts = SURFACES.map(surface =>
        getContrast(colors[textColor], colors[surface]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
