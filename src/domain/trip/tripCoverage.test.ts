import { isInsideBox, measureBox } from '../../utils/boundingBox';
import type { BoundingBox } from '../../utils/geodesy';
import type { ChartRegion } from '../chartRegion';
import { checkCoverage, suggestDownload } from './tripCoverage';
import { clusterItems, selectItemsNear, type TripItem } from './tripItems';

function createItem(name: string, ...positions: [lat: number, lon: number][]): TripItem {
  const path = positions.map(([lat, lon]) => ({ lat, lon }));
  return { name, start: path[0]!, path };
}

function createRegion(bbox: BoundingBox, state: ChartRegion['state'] = 'complete') {
  return { bbox, state } as ChartRegion;
}

const WEST_REGION = createRegion([-110.2, 44.9, -110, 45.1]);
const ROUTE = createItem('Ridge', [45, -110.1], [45.05, -109.9]);
const MONTANA_ITEMS = [createItem('Camp', [45, -110.1]), createItem('Stand', [45.02, -110.12])];
const ITEMS_IN_THREE_STATES = [
  createItem('Texas lease', [31, -99]),
  ...MONTANA_ITEMS,
  createItem('Ohio farm', [40, -83]),
];

describe('checkCoverage', () => {
  test('lists the points outside every region', () => {
    const { uncoveredItems } = checkCoverage(ITEMS_IN_THREE_STATES, [WEST_REGION]);
    expect(uncoveredItems.map(({ name }) => name)).toEqual(['Texas lease', 'Ohio farm']);
  });

  test('adjoining regions cover a route together', () => {
    const regions = [createRegion([-110, 44.9, -109.8, 45.1]), WEST_REGION];
    expect(checkCoverage([ROUTE], regions).outcome).toBe('chartsReady');
  });

  test('a gap between two covered vertices is found', () => {
    const regions = [WEST_REGION, createRegion([-109.99, 44.9, -109.8, 45.1])];
    expect(checkCoverage([ROUTE], regions).outcome).toBe('chartsMissing');
  });

  test.each([
    ['failed', 'chartIncomplete'],
    ['cancelled', 'chartIncomplete'],
    ['downloading', 'chartDownloading'],
  ] as const)('a %s region gives %s', (state, expected) => {
    expect(checkCoverage(MONTANA_ITEMS, [{ ...WEST_REGION, state }]).outcome).toBe(expected);
  });

  test('a failed region elsewhere does not matter', () => {
    const regions = [WEST_REGION, createRegion([-100, 30, -99, 31], 'failed')];
    expect(checkCoverage(MONTANA_ITEMS, regions).outcome).toBe('chartsReady');
  });

  test('does not apply without items', () => {
    expect(checkCoverage([], []).outcome).toBe('chartsNotNeeded');
  });
});

describe('items in three states', () => {
  test('form three clusters, the largest first', () => {
    const names = clusterItems(ITEMS_IN_THREE_STATES).map(({ destination }) => destination.name);
    expect(names).toEqual(['Camp', 'Texas lease', 'Ohio farm']);
  });

  test('a destination selects its own items, and a route that only passes it', () => {
    const passingRoute = createItem('Highway', [45, -112], [45, -108]);
    const items = [...ITEMS_IN_THREE_STATES, passingRoute];
    expect(selectItemsNear(items, { lat: 45, lon: -110.1 })).toEqual([
      ...MONTANA_ITEMS,
      passingRoute,
    ]);
  });

  test('the suggested download frames one cluster', () => {
    const { bbox } = suggestDownload(ITEMS_IN_THREE_STATES)!;
    expect(MONTANA_ITEMS.every(({ start }) => isInsideBox(start, bbox))).toBe(true);
    expect(measureBox(bbox).widthM).toBeLessThan(10_000);
  });
});
