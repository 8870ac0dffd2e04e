import type { Coordinate } from '../utils/geodesy';
import type { Area } from './area';
import type { Point } from './point';
import type { Route } from './route';
import type { TrackWithSamples } from './track';

export const ITEM_KINDS = ['point', 'area', 'route', 'track'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** One record that can be imported or exported. */
export type Item =
  | { kind: 'point'; record: Point }
  | { kind: 'area'; record: Area }
  | { kind: 'route'; record: Route }
  | { kind: 'track'; record: TrackWithSamples };

export interface ItemReference {
  kind: ItemKind;
  id: string;
}

export interface ItemRevision extends ItemReference {
  /** Null for a track, whose samples never change. */
  updatedAt: number | null;
}

export function getItemCoordinates({ kind, record }: Item): Coordinate[] {
  switch (kind) {
    case 'point':
      return [record];
    case 'area':
      return record.rings.flatMap(ring => ring.vertices);
    case 'route':
      return record.geometry;
    case 'track':
      return record.samples;
  }
}
