import type { Route } from '../../src/domain/route';
import type { TestPhone } from './createTestPhone';
import { createStraightRoute, type Offset } from './guidanceFixtures';

export const NORTHWARD_OFFSETS: Offset[] = [
  [0, 0],
  [0, 500],
  [0, 1000],
];

/** Saves a route of straight legs and returns its id. */
export function addRoute(
  phone: TestPhone,
  offsets = NORTHWARD_OFFSETS,
  values: Partial<Route> = {},
) {
  return phone.stores.routes.getState().saveRoute(createStraightRoute(offsets, values))!;
}
