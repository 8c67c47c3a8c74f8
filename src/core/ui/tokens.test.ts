import { darkColors, lightColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_FILL = [
  ...['text', 'textMuted', 'accent', 'danger', 'warning', 'success'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((fill) => [text, fill]),
  ),
  ['text', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['accent', 'accentMuted'],
  ['warning', 'warningMuted'],
  ['danger', 'dangerMuted'],
  ['success', 'successMuted'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  it.each(TEXT_ON_FILL)('meets WCAG AA for %s on %s', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['I', 'R', 'O', 'D'])('meets WCAG AA for the letter on level %s', (level) => {
    expect(computeContrast(colors.onLevel[level], colors.level[level])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
