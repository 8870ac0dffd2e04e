import type { SqlJsStatic } from 'sql.js';
import { WebSocket } from 'ws';
import { createFakeServices } from '../../../dev/createFakeServices';
import type { ApiUser } from '../../../dev/demo/apiUsers';
import { createFakeMapRenderer } from '../../../dev/mapRenderer.fake';
import type { Transport } from '../../../dev/network.fake';
import { createPhoneState } from '../../../dev/phoneState';
import { waitFor } from '../../../dev/stack/waitFor';
import { clock } from '../../../src/platform/clock';
import { getStores } from '../../../src/stores/createStores';
import { TEST_CONFIG } from '../../support/testConfig';

/** The app's stores on the real clock and network, signed in as `user` and sharing. */
export async function startHunter(sqlJs: SqlJsStatic, apiUrl: string, user: ApiUser) {
  const services = createFakeServices({
    sqlJs,
    state: createPhoneState(),
    clock,
    config: { ...TEST_CONFIG, apiUrl },
    mapRenderer: createFakeMapRenderer(),
    transport: { fetch, WebSocket } as unknown as Transport,
  });
  const notificationIds: string[] = [];
  services.notifications.showNotification = async ({ id }) => void notificationIds.push(id);

  const stores = getStores(services);
  const { id, email, displayName, token } = user;
  stores.account.getState().startSession({
    access_token: token,
    token_type: 'bearer',
    user: { id, email, displayName, emailConfirmed: true },
  });
  stores.sharing.getState().connect();
  await waitFor(`${email} to connect`, () => stores.connection.getState().status === 'live');
  stores.sharing.getState().startSharing();
  return { services, stores, notificationIds };
}

export type Hunter = Awaited<ReturnType<typeof startHunter>>;
