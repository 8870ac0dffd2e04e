import { FIELD_ZOOM } from '../../src/domain/mapCamera';
import { getStores, type Stores } from '../../src/stores/createStores';
import type { FakeServices } from '../createFakeServices';
import { DEMO_HUNTER, TEST_PASSWORD } from '../demo/demoAccounts';
import { DEMO_CENTER } from '../demo/demoArea';
import { DEMO_POINTS } from '../demo/demoPoints';
import type { Scenario } from './launchOptions';

function waitForGroups({ groups }: Stores): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = groups.subscribe(({ refreshStatus }) => {
      if (refreshStatus !== 'loading') {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Signs in, connects, and shares the position with the account's group if it has one. */
export async function signInTestAccount(stores: Stores, email: string): Promise<void> {
  const account = stores.account.getState();
  if (account.user) {
    account.signOut({ shouldHide: false });
  }
  await account.signIn({ email, password: TEST_PASSWORD });
  await waitForGroups(stores);
  stores.sharing.getState().connect();
  if (stores.groups.getState().activeGroupId && stores.entitlement.getState().isSubscriber) {
    stores.sharing.getState().startSharing();
  }
}

/** Creates the scenario's records through the app's own stores. */
export async function applyScenario(
  services: FakeServices,
  scenario: Scenario,
  email?: string,
): Promise<void> {
  const stores = getStores(services);
  if (scenario !== 'fresh') {
    services.billing.grantSubscription();
    stores.settings.getState().updateSettings({ baseLayer: 'topo', hasSeenIntroduction: true });
    stores.map.setState({ camera: { center: DEMO_CENTER, zoom: FIELD_ZOOM, bearingDeg: 0 } });
  }
  if (scenario === 'demo') {
    DEMO_POINTS.forEach(point => stores.points.getState().savePoint(point));
  }
  if (email) {
    await signInTestAccount(stores, email);
  } else if (scenario === 'demo') {
    await signInTestAccount(stores, DEMO_HUNTER.email).catch(error =>
      console.warn(`The demo hunter is signed out. ${error.message}`),
    );
  }
}
