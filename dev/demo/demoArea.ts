import type { Coordinate } from '../../src/utils/geodesy';

export const DEMO_CENTER: Coordinate = { lat: 35.28473, lon: -111.63211 };
export const DEMO_CENTER_NAME = 'Schultz Pass';
