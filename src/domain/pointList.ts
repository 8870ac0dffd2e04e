import { getDistanceM, type Coordinate } from '../utils/geodesy';
import { normalizeSearchText } from '../utils/normalizeSearchText';
import { type Area, getAreaCenter } from './area';
import type { Point, PointCategory } from './point';

export type AreaListEntry = Area & Coordinate & { category: 'area' };
export type PointListEntry = Point | AreaListEntry;

export function createAreaListEntry(area: Area): AreaListEntry {
  return { ...area, ...getAreaCenter(area), category: 'area' };
}

export interface PointFilter {
  query: string;
  category: PointCategory | 'area' | null;
}

interface Searchable {
  name: string;
  notes: string | null;
}

// Records are immutable, so each is normalized once and not at each keystroke.
const searchTexts = new WeakMap<Searchable, string>();

function getSearchText(record: Searchable): string {
  const text =
    searchTexts.get(record) ?? normalizeSearchText(`${record.name} ${record.notes ?? ''}`);
  searchTexts.set(record, text);
  return text;
}

/** Keeps the records whose name or notes contain each word of `query`. */
export function filterByText<Entry extends Searchable>(
  records: readonly Entry[],
  query: string,
): Entry[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return records.filter(record => words.every(word => getSearchText(record).includes(word)));
}

export function filterPoints<Entry extends PointListEntry>(
  points: readonly Entry[],
  { query, category }: PointFilter,
): Entry[] {
  return filterByText(points, query).filter(
    point => category === null || point.category === category,
  );
}

/** Nearest first. */
export function sortByDistance<Item extends Coordinate>(
  items: readonly Item[],
  origin: Coordinate,
): Item[] {
  return items
    .map(item => ({ item, distanceM: getDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}

export function sortNewestFirst<Item extends { createdAt: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) => second.createdAt - first.createdAt);
}

export function findLastParkingPoint(points: readonly Point[]): Point | undefined {
  let newest: Point | undefined;
  for (const point of points) {
    if (point.category === 'parking' && (!newest || point.createdAt > newest.createdAt)) {
      newest = point;
    }
  }
  return newest;
}
