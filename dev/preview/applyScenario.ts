import { getStores } from '../../src/stores/createStores';
import type { FakeServices } from '../createFakeServices';
import { DEMO_POINTS } from '../demo/demoPoints';
import type { Scenario } from './launchOptions';

/** Creates the scenario's records through the app's own stores. */
export async function applyScenario(services: FakeServices, scenario: Scenario): Promise<void> {
  if (scenario === 'fresh') {
    return;
  }
  const { points, settings } = getStores(services);
  services.billing.grantSubscription();
  settings.getState().updateSettings({ baseLayer: 'topo', hasSeenIntroduction: true });
  if (scenario === 'demo') {
    DEMO_POINTS.forEach(point => points.getState().savePoint(point));
  }
}
