import { ACCENT_COLORS, GRADIENT_COLORS, PALETTES } from './palettes';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([foreground, background]) {
  const luminances = [getLuminance(foreground) + 0.05, getLuminance(background) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const combine = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

describe.each([
  ['light', PALETTES.light.standard],
  ['dark', PALETTES.dark.standard],
  ['light colour-vision', PALETTES.light.colorVision],
  ['dark colour-vision', PALETTES.dark.colorVision],
])('%s palette', (_name, palette) => {
  const surfaces = [palette.page, palette.card, palette.field];

  test('has WCAG AA contrast for every text pair', () => {
    const pairs = [
      ...combine(
        [palette.text, palette.secondaryText, palette.placeholder, palette.primaryText],
        surfaces,
      ),
      ...combine([palette.onPrimary], [palette.primaryFill, ...GRADIENT_COLORS, ...ACCENT_COLORS]),
      [palette.text, palette.raised],
      ...Object.values(palette.tones).flatMap(({ foreground, background }) => [
        ...combine([foreground], [background, ...surfaces]),
        ...combine([palette.text, palette.secondaryText, palette.primaryText], [background]),
      ]),
    ];

    expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
  });

  test('has WCAG AA contrast for control borders', () => {
    expect(
      combine([palette.controlBorder], surfaces).filter((pair) => getContrast(pair) < 3),
    ).toEqual([]);
  });
});
