import { THEMES } from './theme';

const GROUNDS = [
  'background',
  'surface',
  'surfaceVariant',
  'primaryContainer',
  'safetyContainer',
  'errorContainer',
];
const TEXT_PAIRS = [
  ...GROUNDS.flatMap(ground => [
    ['onSurface', ground],
    ['onSurfaceVariant', ground],
    ['primaryStrong', ground],
  ]),
  ['onPrimary', 'primary'],
  ['onSafety', 'safety'],
  ['onError', 'error'],
  ['onSos', 'sos'],
  ['safetyStrong', 'surface'],
  ['safetyStrong', 'safetyContainer'],
  ['error', 'background'],
  ['error', 'errorContainer'],
  ['success', 'surface'],
];

/** WCAG's relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.values(THEMES))(
  'every text pair of the $name theme reaches 4.5:1',
  ({ colors }) => {
    const failingPairs = TEXT_PAIRS.filter(pair => {
      const luminances = pair.map(token => getLuminance(colors[token]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  },
);
