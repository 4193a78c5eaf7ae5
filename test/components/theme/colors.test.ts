import { DARK_COLORS, PAPER_COLORS, SCANNER_COLORS } from '@/components/theme/colors';
import { TONES } from '@/components/theme/tones';
import { LIGHT_COLORS, type ThemeColors } from '@/data/palette';

type ColorPair = [foreground: keyof ThemeColors, background: keyof ThemeColors];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createColorPairs(foregrounds: ColorPair[0][], backgrounds: ColorPair[1][]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...createColorPairs(
    ['text', 'textSecondary', 'icon', 'success', 'warning', 'info', 'danger'],
    ['background', 'surface', 'surfaceMuted', 'surfaceWarm'],
  ),
  ...Object.values(TONES).flatMap(({ text, fill }) =>
    createColorPairs([text, 'text', 'textSecondary'], [fill]),
  ),
  ...createColorPairs(
    ['onHeader', 'onHeaderSecondary', 'accentOnHeader'],
    ['header', 'headerControl'],
  ),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onSuccess', 'success'],
  ['onDanger', 'danger'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s scheme', (_name, colors) => {
  it.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5:1', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('outlines an empty control at 3:1', () => {
    expect(calculateContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

it.each([
  [DARK_COLORS.textSecondary, SCANNER_COLORS.background],
  [PAPER_COLORS.guide, PAPER_COLORS.background],
])('%s on %s, which both schemes share, has a contrast of 4.5:1', (foreground, background) => {
  expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
