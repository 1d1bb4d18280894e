import { COLORS } from './theme.ts';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colors = COLORS[scheme];
  const backgroundNames = Object.keys(colors).filter((name) =>
    /^background|^surface|Soft$/.test(name),
  );

  it.each(['text', 'textMuted', 'accent', 'critical', 'noteworthy', 'notRated', 'unremarkable'])(
    'gives %s a contrast of 4.5 on every background',
    (textName) => {
      const weakBackgrounds = backgroundNames.filter(
        (name) => getContrastRatio(colors[textName], colors[name]) < 4.5,
      );

      expect(weakBackgrounds).toEqual([]);
    },
  );

  it("gives a filled button's label a contrast of 4.5", () => {
    expect(getContrastRatio(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });
});
