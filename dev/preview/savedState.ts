import { createStore, get, promisifyRequest } from 'idb-keyval';
import type { FakeServices } from '../createFakeServices';
import { DEMO_CENTER } from '../demo/demoArea';
import { createPhoneState, type PhoneState } from '../phoneState';
import type { GpsState } from './gpsSimulator';
import type { Scenario } from './launchOptions';

/** What the preview keeps across a reload. */
export interface SavedState {
  phone: PhoneState;
  gps: GpsState;
  /** How far the phone's clock is ahead of the real one. */
  clockOffsetMs: number;
  /** The scenario whose records the next launch creates. */
  pendingScenario: Scenario | null;
}

const STATE_KEY = 'state';
/** Downloaded charts are large, so the files have their own record. */
const FILES_KEY = 'files';
const SAVE_INTERVAL_MS = 1000;
const store = createStore('ridgetine-preview', 'preview');

export function createInitialState(scenario: Scenario): SavedState {
  const phone = createPhoneState();
  if (scenario === 'fresh') {
    phone.permissions.location = 'undetermined';
    phone.permissions.backgroundLocation = 'undetermined';
    phone.permissions.notifications = 'undetermined';
  }
  const gps: GpsState = { position: DEMO_CENTER, accuracyM: 5, signal: 'fix' };
  return { phone, gps, clockOffsetMs: 0, pendingScenario: scenario };
}

export async function loadState(defaultScenario: Scenario): Promise<SavedState> {
  const state = await get<SavedState>(STATE_KEY, store);
  if (!state) {
    return createInitialState(defaultScenario);
  }
  state.phone.filesByPath = (await get(FILES_KEY, store)) ?? new Map();
  return state;
}

export function saveState(state: SavedState, includesFiles = true): Promise<void> {
  const { filesByPath, ...phone } = state.phone;
  return store('readwrite', objectStore => {
    objectStore.put({ ...state, phone }, STATE_KEY);
    if (includesFiles) {
      objectStore.put(filesByPath, FILES_KEY);
    }
    // Without an explicit commit, a page that is unloading aborts the transaction.
    objectStore.transaction.commit();
    return promisifyRequest(objectStore.transaction);
  });
}

/** Saves each second and before a reload, until the returned function is called. */
export function startSaving(state: SavedState, services: FakeServices): () => void {
  const joinPaths = (): string => [...state.phone.filesByPath.keys()].join();
  let savedPaths = joinPaths();
  let savedWriteCount = 0;

  function saveChanges(): void {
    if (services.database.getWriteCount() !== savedWriteCount) {
      savedWriteCount = services.database.getWriteCount();
      services.saveDatabase();
    }
    const paths = joinPaths();
    void saveState(state, paths !== savedPaths);
    savedPaths = paths;
  }

  const interval = setInterval(saveChanges, SAVE_INTERVAL_MS);
  addEventListener('beforeunload', saveChanges);
  return () => {
    clearInterval(interval);
    removeEventListener('beforeunload', saveChanges);
  };
}
