import initSqlJs from 'sql.js';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { createFakeMapRenderer } from '../../dev/mapRenderer.fake';
import type { Transport } from '../../dev/network.fake';
import { createPhoneState, type PhoneState } from '../../dev/phoneState';
import type { Fix } from '../../src/domain/fix';
import { getStores } from '../../src/stores/createStores';
import { DAY_MS } from '../../src/utils/formatTime';
import type { Coordinate } from '../../src/utils/geodesy';
import { TEST_CONFIG } from './testConfig';

const sqlJsPromise = initSqlJs();

export interface TestPhoneOptions {
  isSubscriber?: boolean;
  isFirstRun?: boolean;
  /** Overrides parts of the default state: online, with every permission granted. */
  state?: Partial<PhoneState>;
  transport?: Transport;
  /** Runs at each restart, before the stores are created. */
  onRestart?(services: FakeServices): void;
}

/** Lets every pending promise continue. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** The app's stores on fake services, with no screens. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const clock = createFakeClock();
  const state = { ...createPhoneState(), ...options.state };
  if (options.isSubscriber) {
    state.billing.subscription = { plan: 'yearly', expiresAt: clock.getTimeMs() + 365 * DAY_MS };
  }
  const mapRenderer = createFakeMapRenderer();
  const serviceOptions = {
    sqlJs: await sqlJsPromise,
    state,
    clock,
    config: TEST_CONFIG,
    mapRenderer,
    transport: options.transport,
  };
  let services = createFakeServices(serviceOptions);
  if (!options.isFirstRun) {
    getStores(services).settings.getState().updateSettings({ hasSeenIntroduction: true });
  }
  await flushPromises();

  return {
    clock,
    state,
    mapRenderer,
    get services() {
      return services;
    },
    get stores() {
      return getStores(services);
    },
    /** Advances the clock, then reports a fix. */
    emitFix(fix: Coordinate & Partial<Fix>, delayMs = 1000) {
      clock.advanceTime(delayMs);
      services.location.emitFix(fix);
    },
    /** Kills the process without notice and launches it again over the same storage. */
    async restartApp(downtimeMs = 0) {
      services.killApp();
      clock.advanceTime(downtimeMs);
      services = createFakeServices(serviceOptions);
      options.onRestart?.(services);
      getStores(services);
      await flushPromises();
    },
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
