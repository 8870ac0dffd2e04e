import type { PointDraft } from '../../src/domain/point';
import { projectCoordinate } from '../../src/utils/geodesy';
import { DEMO_CENTER } from './demoArea';

function createPoint(
  bearingDeg: number,
  distanceM: number,
  values: Pick<PointDraft, 'name' | 'category'> & Partial<PointDraft>,
): PointDraft {
  const coordinate = projectCoordinate(DEMO_CENTER, bearingDeg, distanceM);
  return { ...coordinate, elevationM: null, notes: null, preferredWindDirections: [], ...values };
}

export const DEMO_POINTS = [
  createPoint(60, 480, { name: 'Truck', category: 'parking' }),
  createPoint(335, 1050, {
    name: 'Aspen stand',
    category: 'stand',
    notes: 'Best in a west wind',
    preferredWindDirections: ['W', 'NW'],
  }),
  createPoint(235, 680, { name: 'Lower feeder', category: 'feeder', notes: 'Refilled on Friday' }),
  createPoint(203, 1180, { name: 'Creek crossing', category: 'trail', notes: 'Fresh tracks' }),
  createPoint(215, 2400, { name: 'Camp', category: 'camp' }),
];
