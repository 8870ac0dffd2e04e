import type { PointDraft } from '../../src/domain/point';
import type { TestPhone } from './createTestPhone';

export const ORIGIN = { lat: 45, lon: -110 };

export function addPoint(phone: TestPhone, values: Partial<PointDraft> = {}) {
  return phone.stores.points.getState().savePoint({
    ...ORIGIN,
    name: 'North stand',
    category: 'stand',
    elevationM: null,
    notes: null,
    preferredWindDirections: [],
    ...values,
  })!;
}
