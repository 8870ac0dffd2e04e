import { SPRITE_PALETTES } from '../../scripts/mapAssets/spriteImages';
import { DAY_MAP_COLORS, NIGHT_MAP_COLORS } from './colors';
import { NIGHT_TINT } from './map/createMapStyle';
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

function parseColor(hexColor: string) {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

function applyNightTint(hexColor: string) {
  const tint = parseColor(NIGHT_TINT.color);
  return parseColor(hexColor).map(
    (channel, index) => channel + (tint[index] - channel) * NIGHT_TINT.opacity,
  );
}

/** WCAG's relative luminance. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(pair: number[][]) {
  const luminances = pair.map(channels => getLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.values(THEMES))(
  'every text pair of the $name theme reaches 4.5:1',
  ({ colors }) => {
    const failingPairs = TEXT_PAIRS.filter(
      pair => getContrastRatio(pair.map(token => parseColor(colors[token]))) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  },
);

test.each([
  ['day', [DAY_MAP_COLORS.missingTileLabel, SPRITE_PALETTES.day.square].map(parseColor)],
  ['night', [NIGHT_MAP_COLORS.missingTileLabel, SPRITE_PALETTES.night.square].map(applyNightTint)],
])('the text of a missing tile reaches 4.5:1 by %s', (_, pair) => {
  expect(getContrastRatio(pair)).toBeGreaterThanOrEqual(4.5);
});
