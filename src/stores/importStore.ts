import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Checkpoint } from '../domain/gpsFile/checkpoint';
import { checkFileSize, GpsFileError, type GpsFileErrorCode } from '../domain/gpsFile/GpsFileError';
import { readGpsFile } from '../domain/gpsFile/readGpsFile';
import { type ImportPlan, planImport } from '../domain/importPlan';
import { formatDefaultItemName } from '../i18n/formatDefaultItemName';
import type { Services } from '../interfaces/Services';
import { listItemRevisions, prepareItemWrite } from '../offline/itemRepository';
import { runInTransaction } from '../offline/runInTransaction';
import { getFileNameFromUrl } from '../utils/fileName';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { AreaStore } from './areaStore';
import { createCheckpoint } from './createCheckpoint';
import type { PointStore } from './pointStore';
import type { RouteStore } from './routeStore';
import type { TrackStore } from './trackStore';

export type ImportErrorCode = GpsFileErrorCode | 'unreadable';

export type ImportSession = { fileName: string | null } & (
  | { status: 'reading' }
  | { status: 'refused'; errorCode: ImportErrorCode }
  | { status: 'reviewing' | 'saving' | 'saveFailed'; plan: ImportPlan }
);

export interface ImportState {
  /** The Import screen opens whenever a session starts. */
  session: ImportSession | null;
  /** Of reading or saving, 0 to 1. */
  progress: number;
  pickFile(): Promise<void>;
  /** Starts a session for a file from any source. Nothing is stored before `saveImport`. */
  openFile(fileName: string | null, loadBytes: () => Promise<Uint8Array>): Promise<void>;
  /** Resolves to whether the plan was saved. It is saved whole or not at all. */
  saveImport(): Promise<boolean>;
  /** Also cancels reading or saving. */
  endSession(): void;
}

export type ImportStore = StoreApi<ImportState>;

interface ItemStores {
  areas: AreaStore;
  points: PointStore;
  routes: RouteStore;
  tracks: TrackStore;
}

export function createImportStore(
  { clock, crashReporter, database, documents, links }: Services,
  { areas, points, routes, tracks }: ItemStores,
): ImportStore {
  /** Runs `task` for `session`, unless another session replaces it meanwhile. */
  async function runStep<Result>(
    session: ImportSession,
    task: (checkpoint: Checkpoint) => Promise<Result>,
    onResult: (result: Result) => void,
    createFailedSession: (error: unknown) => ImportSession,
  ): Promise<boolean> {
    const isCurrent = (): boolean => store.getState().session === session;
    const reportProgress = (progress: number): void => {
      if (!isCurrent()) {
        throw new Error('The import session has ended');
      }
      store.setState({ progress });
    };
    store.setState({ session, progress: 0 });
    try {
      const result = await task(createCheckpoint(clock, reportProgress));
      reportProgress(1);
      onResult(result);
      return true;
    } catch (error) {
      if (isCurrent()) {
        store.setState({ session: createFailedSession(error) });
        if (!(error instanceof GpsFileError)) {
          crashReporter.reportError(error);
        }
      }
      return false;
    }
  }

  async function prepareWrites(
    { plannedItems }: ImportPlan,
    checkpoint: Checkpoint,
  ): Promise<(() => void)[]> {
    const writes: (() => void)[] = [];
    for (const { item } of plannedItems) {
      writes.push(prepareItemWrite(database, item));
      await checkpoint(writes.length / plannedItems.length);
    }
    // The screen must show the saving state before the transaction blocks it.
    await yieldToEventLoop();
    return writes;
  }

  const store = createStore<ImportState>((set, get) => ({
    session: null,
    progress: 0,
    async pickFile() {
      try {
        const document = await documents.pickDocument();
        if (document) {
          await get().openFile(document.name, async () => {
            checkFileSize(document.sizeBytes ?? 0);
            return documents.readDocument(document.url, checkFileSize);
          });
        }
      } catch (error) {
        crashReporter.reportError(error);
        set({ session: { status: 'refused', fileName: null, errorCode: 'unreadable' } });
      }
    },
    async openFile(fileName, loadBytes) {
      const options = { nowMs: clock.getTimeMs(), formatDefaultName: formatDefaultItemName };
      await runStep(
        { status: 'reading', fileName },
        async checkpoint => readGpsFile(await loadBytes(), options, checkpoint),
        content =>
          set({
            session: {
              status: 'reviewing',
              fileName,
              plan: planImport(content, listItemRevisions(database)),
            },
          }),
        error => ({
          status: 'refused',
          fileName,
          errorCode: error instanceof GpsFileError ? error.code : 'unreadable',
        }),
      );
    },
    async saveImport() {
      const { session } = get();
      if (session?.status !== 'reviewing' && session?.status !== 'saveFailed') {
        return false;
      }
      return runStep(
        { ...session, status: 'saving' },
        checkpoint => prepareWrites(session.plan, checkpoint),
        writes => {
          // Synchronous, so that no write of a running recording can join the transaction.
          runInTransaction(database, () => writes.forEach(write => write()));
          points.getState().reloadPoints();
          areas.getState().reloadAreas();
          routes.getState().reloadRoutes();
          tracks.getState().reloadTracks();
          get().endSession();
        },
        () => ({ ...session, status: 'saveFailed' }),
      );
    },
    endSession() {
      set({ session: null });
    },
  }));

  links.watchIncomingUrls(url => {
    if (/^(content|file):/.test(url)) {
      void store
        .getState()
        .openFile(getFileNameFromUrl(url), () => documents.readDocument(url, checkFileSize));
    }
  });
  return store;
}
