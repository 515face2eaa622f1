import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const NEUTRAL_SURFACES: ColorName[] = ['background', 'surface', 'surfaceRaised'];
const SURFACES_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: [...NEUTRAL_SURFACES, 'accentSurface'],
  textMuted: [...NEUTRAL_SURFACES, 'accentSurface'],
  accentText: [...NEUTRAL_SURFACES, 'accentSurface'],
  dangerText: [...NEUTRAL_SURFACES, 'dangerSurface'],
  warningText: NEUTRAL_SURFACES,
  onFill: ['accentFill', 'dangerFillTop', 'dangerFillBottom', 'toastSurface'],
};
const COLOR_PAIRS = Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([textColor, surfaces]) =>
  surfaces.map((surface) => [textColor, surface]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5:1', (textColor, surface) => {
    expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
