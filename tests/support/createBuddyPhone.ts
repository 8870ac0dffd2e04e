import type { Fix } from '../../src/domain/fix';
import { PASSWORD, USER } from './buddyRecords';
import { createTestPhone, flushPromises, type TestPhoneOptions } from './createTestPhone';
import { ORIGIN } from './records';
import { createScriptedServer, type ScriptedServer } from './scriptedServer';

interface Options extends TestPhoneOptions {
  /** How far the hunter has come. The default is signed in and connected, without sharing. */
  stage?: 'signedOut' | 'connected' | 'sharing';
  prepareServer?(server: ScriptedServer): void;
}

/** A phone whose real clients talk to a scripted server. */
export async function createBuddyPhone({
  stage = 'connected',
  prepareServer,
  ...options
}: Options = {}) {
  const server: ScriptedServer = createScriptedServer(() => phone.clock.getTimeMs());
  const phone = await createTestPhone({
    isSubscriber: true,
    ...options,
    transport: server.transport,
  });
  prepareServer?.(server);
  if (stage !== 'signedOut') {
    await phone.stores.account.getState().signIn({ email: USER.email, password: PASSWORD });
    phone.stores.sharing.getState().connect();
    await flushPromises();
  }
  if (stage === 'sharing') {
    phone.stores.sharing.getState().startSharing();
    await flushPromises();
  }
  server.frames = [];
  server.requests = [];

  /** Advances the clock a second at a time, so that the server can answer. With `fix`, reports it each second. */
  async function advanceSeconds(secondCount: number, fix?: Partial<Fix>) {
    for (let index = 0; index < secondCount; index++) {
      phone.clock.advanceTime(1000);
      if (fix) {
        phone.services.location.emitFix({ ...ORIGIN, ...fix });
      }
      await flushPromises();
    }
  }

  async function setOnline(isOnline: boolean) {
    phone.services.network.setOnline(isOnline);
    await flushPromises();
  }

  async function broadcast(...message: Parameters<ScriptedServer['broadcast']>) {
    server.broadcast(...message);
    await flushPromises();
  }

  return { phone, server, advanceSeconds, broadcast, setOnline };
}
