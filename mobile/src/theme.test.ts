import { artworkGrounds, colors, tones } from './theme';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test('text has a contrast of 4.5 on every ground that it is set on', () => {
  const { ink, ...light } = tones;
  const surfaces = [colors.page, colors.panel, colors.card, colors.raised];
  const pairs = [
    ...Object.values(light).flatMap((text) => surfaces.map((ground) => [text, ground])),
    ...[colors.action, colors.dangerText, colors.success].map((ground) => [ink, ground]),
    ...artworkGrounds.map((ground) => [colors.text, ground]),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
