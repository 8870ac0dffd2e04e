import type { Coordinate } from '../utils/geodesy';

export const POINT_CATEGORIES = ['stand', 'feeder', 'trail', 'camp', 'parking', 'other'] as const;
export type PointCategory = (typeof POINT_CATEGORIES)[number];

export const WIND_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
/** The direction that the wind blows from. */
export type WindDirection = (typeof WIND_DIRECTIONS)[number];

export interface Point extends Coordinate {
  id: string;
  name: string;
  category: PointCategory;
  elevationM: number | null;
  notes: string | null;
  preferredWindDirections: WindDirection[];
  createdAt: number;
  updatedAt: number;
}

export type PointDraft = Omit<Point, 'id' | 'createdAt' | 'updatedAt'>;
