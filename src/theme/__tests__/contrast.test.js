import { colors, tones } from '../tokens';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ...Object.values(tones).flatMap(({ text, fill }) => [
    [text, fill],
    [text, colors.background],
    [colors.textMuted, fill],
  ]),
  [colors.textInverse, colors.primary],
  [colors.textInverse, colors.success],
  [colors.textInverse, colors.danger],
  [colors.accentTint, colors.text],
])('text %s on %s has a contrast of at least 4.5', (text, fill) => {
  expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
});
