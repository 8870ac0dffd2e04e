import type { LegResults } from '../domain/draftLegs';
import type { RouteDraft } from '../domain/routeDraft';
import type { Database } from '../interfaces/Database';
import { createStoredValue, type StoredValue } from './storedValueRepository';

interface UnsavedRoute {
  /** Null for a new route. */
  routeId: string | null;
  draft: RouteDraft;
  results: LegResults;
}

/** The builder's unsaved edits, which outlive a kill. */
export function createStoredRouteDraft(database: Database): StoredValue<UnsavedRoute> {
  return createStoredValue(database, 'routeDraft');
}
