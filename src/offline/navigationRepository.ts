import type { GuidanceProgress } from '../domain/guidance/progress';
import type { NavigationSession } from '../domain/navigationSession';
import type { Database } from '../interfaces/Database';
import { runInTransaction } from './runInTransaction';
import { createStoredValue } from './storedValueRepository';

type StoredSession = Pick<NavigationSession, 'target' | 'startedAt' | 'progress'>;

// Progress has its own row, so that a fix does not rewrite a track's coordinates.
const TARGET_KEY = 'navigationTarget';
const PROGRESS_KEY = 'navigationProgress';

export function readNavigationSession(database: Database): StoredSession | null {
  const start = createStoredValue<Omit<StoredSession, 'progress'>>(database, TARGET_KEY).read();
  const progress = createStoredValue<GuidanceProgress>(database, PROGRESS_KEY).read();
  return start && progress && { ...start, progress };
}

export function saveNavigationProgress(database: Database, progress: GuidanceProgress): void {
  createStoredValue(database, PROGRESS_KEY).write(progress);
}

/** A buddy's position is left out: he may hide while the app is closed. */
export function saveNavigationSession(
  database: Database,
  { target, startedAt, progress }: StoredSession,
): void {
  const storedTarget = target.type === 'buddy' ? { ...target, position: null } : target;
  runInTransaction(database, () => {
    createStoredValue(database, TARGET_KEY).write({ target: storedTarget, startedAt });
    saveNavigationProgress(database, progress);
  });
}

export function deleteNavigationSession(database: Database): void {
  createStoredValue(database, TARGET_KEY).remove();
  createStoredValue(database, PROGRESS_KEY).remove();
}
