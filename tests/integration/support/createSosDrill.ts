import { setTimeout } from 'node:timers/promises';
import { waitFor } from '../../../dev/stack/waitFor';
import type { Hunter } from './startHunter';

const FIRST_LAT = 45.1;
const FIX_INTERVAL_MS = 1000;
const MAX_THINK_TIME_MS = 400;
const SWITCH_PROBABILITY = 0.3;
const CANCEL_PROBABILITY = 0.2;

/** What the hunters did, for comparison with what arrived. */
export function createSosDrill(random: () => number) {
  const alertIds: string[] = [];
  /** Every fix has a latitude of its own, by which it is recognized on the link. */
  const fixesByLat = new Map<number, { isHidden: boolean; hiddenAtMs: number }>();

  /** Sends each SOS once the last has reached `receiver`, and switches Hide at random. */
  async function sendAlerts({ services, stores }: Hunter, receiver: Hunter, alertCount: number) {
    let period = { isHidden: false, hiddenAtMs: Infinity };

    function emitFix() {
      const lat = Number((FIRST_LAT + fixesByLat.size * 1e-7).toFixed(7));
      fixesByLat.set(lat, period);
      services.location.emitFix({ lat, lon: -110, speedMps: 1 });
    }

    function switchHide() {
      const isHidden = !period.isHidden;
      stores.sharing.getState().setHidden(isHidden);
      period.hiddenAtMs = Date.now();
      period = { isHidden, hiddenAtMs: Infinity };
      emitFix();
    }

    emitFix();
    services.clock.startInterval(emitFix, FIX_INTERVAL_MS);
    for (let index = 0; index < alertCount; index++) {
      if (random() < SWITCH_PROBABILITY) {
        switchHide();
      }
      await setTimeout(random() * MAX_THINK_TIME_MS);
      stores.sos.getState().sendSos();
      const { id } = stores.sos.getState().ownAlert!;
      alertIds.push(id);
      await waitFor(`the notification of ${id}`, () =>
        receiver.notificationIds.includes(`sos-${id}`),
      );
      await waitFor(`the outbox after ${id}`, () => stores.outbox.getState().entries.length === 0);
      if (random() < CANCEL_PROBABILITY) {
        stores.sos.getState().cancelSos();
      }
    }
  }

  return { alertIds, fixesByLat, sendAlerts };
}
