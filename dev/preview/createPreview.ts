import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { AppConfig } from '../../src/interfaces/AppConfig';
import type { PermissionStatuses } from '../../src/interfaces/PermissionService';
import { getStores, type Stores } from '../../src/stores/createStores';
import type { Coordinate } from '../../src/utils/geodesy';
import { fromLonLat } from '../../src/utils/geoJson';
import { createBrowserDocuments } from '../browserDocuments';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { createBrowserMapRenderer } from '../map/createBrowserMapRenderer';
import { applyScenario, signInTestAccount } from './applyScenario';
import { startBrowserClock } from './browserClock';
import { type GpsSimulator, startGpsSimulator } from './gpsSimulator';
import type { LaunchOptions, Scenario } from './launchOptions';
import {
  createInitialState,
  loadState,
  type SavedState,
  saveState,
  startSaving,
} from './savedState';

/** The simulated phone, as the dev panel and the end-to-end tests control it. */
export interface Preview {
  services: FakeServices;
  stores: Stores;
  state: SavedState;
  gps: GpsSimulator;
  skipTime(durationMs: number): void;
  getMapCenter(): Coordinate;
  /** Changes them as a user does: in the system settings, with the app in the background. */
  changePermissions(statuses: Partial<PermissionStatuses>): void;
  signIn(email: string): Promise<void>;
  /** Kills the app and saves the phone. A reload launches it again. */
  killApp(): Promise<void>;
  /** Kills the app and erases the phone. A reload launches `scenario`. */
  erasePhone(scenario: Scenario): Promise<void>;
}

declare global {
  const PREVIEW_CONFIG: AppConfig;
  interface Window {
    preview: Preview;
  }
}

export async function createPreview(options: LaunchOptions): Promise<Preview> {
  const [sqlJs, state] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    loadState(options.scenario ?? 'demo'),
  ]);
  const clock = startBrowserClock(state);
  const services = createFakeServices({
    sqlJs,
    state: state.phone,
    clock,
    config: { ...PREVIEW_CONFIG, apiUrl: options.apiUrl ?? PREVIEW_CONFIG.apiUrl },
    mapRenderer: createBrowserMapRenderer(path => state.phone.filesByPath.get(path)),
    transport: { fetch: request => fetch(request), WebSocket },
  });
  Object.assign(services.documents, createBrowserDocuments());
  if (state.pendingScenario) {
    await applyScenario(services, state.pendingScenario, options.email);
    state.pendingScenario = null;
  }
  const stopSaving = startSaving(state, services);

  function killApp(nextState: SavedState): Promise<void> {
    stopSaving();
    services.killApp();
    return saveState(nextState);
  }

  const isPrecise = (): boolean => state.phone.permissions.isLocationPrecise;
  return {
    services,
    stores: getStores(services),
    state,
    gps: startGpsSimulator(state.gps, services.clock, services.location, isPrecise),
    skipTime: clock.skipTime,
    getMapCenter() {
      const center = window.mountedMaps.at(-1)?.getCenter();
      return center ? fromLonLat(center.toArray()) : state.gps.position;
    },
    changePermissions(statuses) {
      services.appState.setForeground(false);
      services.permissions.setStatuses(statuses);
      services.appState.setForeground(true);
    },
    signIn: email => signInTestAccount(getStores(services), email),
    killApp: () => killApp(state),
    erasePhone: scenario => killApp(createInitialState(scenario)),
  };
}
