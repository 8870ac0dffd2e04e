import type { Coordinate } from '../../src/utils/geodesy';

/** Schultz Pass, Arizona. */
export const DEMO_CENTER: Coordinate = { lat: 35.28473, lon: -111.63211 };
