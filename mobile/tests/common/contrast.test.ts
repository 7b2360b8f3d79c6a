import { darkColors, darkTints, lightColors, lightTints } from '@/theme/colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

describe.each([
  ['light', lightColors, Object.values(lightTints)],
  ['dark', darkColors, Object.values(darkTints)],
])('the %s scheme', (_scheme, colors, tints) => {
  const surfaces = [colors.background, colors.card, ...tints.map(({ fill }) => fill)];

  test('text has a contrast of at least 4.5', () => {
    const textColors = [
      colors.text,
      colors.textSecondary,
      colors.accent,
      ...tints.map(({ text }) => text),
    ];
    const colorPairs = [
      ...combineColors(textColors, [...surfaces, colors.tabTrack, colors.selectedTab]),
      ...combineColors(
        [colors.onBrand],
        [
          colors.brand,
          colors.brandDark,
          colors.emergency,
          colors.support,
          colors.success,
          colors.offlineBanner,
        ],
      ),
      [colors.onInverse, colors.inverse],
    ];

    expect(colorPairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
  });

  test('field outlines, switches and the focus ring have a contrast of at least 3', () => {
    const colorPairs = combineColors(
      [colors.outline, colors.success, colors.focus],
      [colors.background, colors.card],
    );

    expect(colorPairs.filter((pair) => getContrastRatio(pair) < 3)).toEqual([]);
  });
});
