import {
  type Item,
  ITEM_KINDS,
  type ItemKind,
  type ItemReference,
  type ItemRevision,
} from '../domain/item';
import type { Database } from '../interfaces/Database';
import { createPreviewPath } from '../utils/previewPath';
import { findArea, saveArea } from './areaRepository';
import { findPoint, savePoint } from './pointRepository';
import { findRoute, saveRoute } from './routeRepository';
import { findTrack, saveTrack } from './trackRepository';

const REVISION_QUERIES: Record<ItemKind, string> = {
  point: 'SELECT id, updatedAt FROM points',
  area: 'SELECT id, updatedAt FROM areas',
  route: 'SELECT id, updatedAt FROM routes',
  track: 'SELECT id, NULL AS updatedAt FROM tracks',
};

export function listItemRevisions(database: Database): ItemRevision[] {
  return ITEM_KINDS.flatMap(kind =>
    database
      .selectRows<Omit<ItemRevision, 'kind'>>(REVISION_QUERIES[kind])
      .map(row => ({ kind, ...row })),
  );
}

export function findItem(database: Database, { kind, id }: ItemReference): Item | null {
  const findRecord = { point: findPoint, area: findArea, route: findRoute, track: findTrack }[kind];
  const record = findRecord(database, id);
  return record && ({ kind, record } as Item);
}

/** Does the slow computation now, and returns the write, so that a transaction stays short. */
export function prepareItemWrite(database: Database, { kind, record }: Item): () => void {
  switch (kind) {
    case 'point':
      return () => savePoint(database, record);
    case 'area':
      return () => saveArea(database, record);
    case 'route':
      return () => saveRoute(database, record);
    case 'track': {
      const previewPath = createPreviewPath(record.samples);
      return () => saveTrack(database, record, previewPath);
    }
  }
}
