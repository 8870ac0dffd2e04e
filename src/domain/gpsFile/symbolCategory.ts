import type { PointCategory } from '../point';

/** Matched in order against a symbol name in lower-case words. */
const CATEGORY_PATTERNS: [RegExp, PointCategory][] = [
  [/\b(camera|cam)\b/, 'other'],
  [/\b(stand|treestand|blind)\b/, 'stand'],
  [/\b(feeder|feeding|food source|food plot|bait|mineral|salt lick)\b/, 'feeder'],
  [/\bparking\b|^(car|truck|atv|utv|suv|4x4)$/, 'parking'],
  [/\b(camp|campsite|campground|camping|tent|cabin|lodge|lodging|shelter|rv)\b/, 'camp'],
  [/\b(trail|trailhead|tracks|crossing|hike|known route|pinch point)\b/, 'trail'],
];

/** Garmin symbols that other apps and devices recognize. */
export const EXPORT_SYMBOLS: Record<PointCategory, string> = {
  stand: 'Tree Stand',
  feeder: 'Food Source',
  trail: 'Trail Head',
  camp: 'Campground',
  parking: 'Parking Area',
  other: 'Flag, Blue',
};

/** "car-24.png" becomes "car". */
function normalizeSymbol(symbol: string): string {
  return symbol
    .toLowerCase()
    .replace(/\.\w{3}$/, '')
    .replace(/[-_]\d{1,3}$/, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

export function getSymbolCategory(symbols: string[]): PointCategory {
  for (const symbol of symbols.filter(Boolean).map(normalizeSymbol)) {
    const match = CATEGORY_PATTERNS.find(([pattern]) => pattern.test(symbol));
    if (match) {
      return match[1];
    }
  }
  return 'other';
}
