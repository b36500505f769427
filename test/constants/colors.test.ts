import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/colors';

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = [
  ...['text', 'textSecondary', 'accentText', 'danger'].flatMap((text) =>
    ['background', 'sheet', 'surface', 'surfaceRaised'].map((fill) => [text, fill]),
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['accentText', 'accentContainer'],
  ['warning', 'warningContainer'],
];

it.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('text in the %s theme has a contrast of at least 4.5', (_, colors) => {
  const failingPairs = PAIRS.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
