import type { FaultyPhone } from './createFaultyPhone';
import type { Workload } from './workload';

/** The steps run offline half of the time, so that the outbox holds entries at the fault. */
const ONLINE_PROBABILITY = 0.5;

export function createHidingWorkload(faultyPhone: FaultyPhone): Workload {
  const { phone, server, random, hasFault, faultKind, advanceSeconds, setOnline } = faultyPhone;
  let isHideConfirmed = false;
  let serverState = { isHidden: false, sequence: 0 };

  /** As on the real server, the highest `sequence` wins. */
  function applyChange(isHidden: boolean, sequence: unknown) {
    if (Number(sequence) > serverState.sequence) {
      serverState = { isHidden, sequence: Number(sequence) };
    }
  }

  const answerJoin = server.handlers.phx_join!;
  server.handlers.phx_join = (body, groupId) => {
    serverState.isHidden ||= body.hidden === true;
    return answerJoin(body, groupId);
  };
  server.handlers.hidden = body => applyChange(body.hidden === true, body.sequence);
  server.handlers['PUT /sharing'] = body => applyChange(body.groupId === null, body.sequence);

  return {
    maxOperationCount: 12,
    async runStep() {
      await setOnline(random() < ONLINE_PROBABILITY);
      // A killed app takes no more input.
      if (faultKind === 'kill' && hasFault()) {
        return;
      }
      const isHidden = !phone.stores.sharing.getState().isHidden;
      phone.stores.sharing.getState().setHidden(isHidden);
      // With a full disk the switch still shows Hide, so the hunter relies on it.
      isHideConfirmed = isHidden && (faultKind === 'fullDisk' || !hasFault());
      await advanceSeconds(1, {});
    },
    async verifyState() {
      server.frames = [];
      await setOnline(true);
      await advanceSeconds(3, {});
      const { isHidden } = phone.stores.sharing.getState();
      if (isHideConfirmed) {
        expect(isHidden).toBe(true);
      }
      expect(server.listFrames('position').length > 0).toBe(!isHidden);
      expect(serverState.isHidden).toBe(isHidden);
    },
  };
}

export function createSosWorkload(faultyPhone: FaultyPhone): Workload {
  const { phone, server, random, hasFault, advanceSeconds, setOnline } = faultyPhone;
  const confirmedIds = new Set<string>();

  return {
    maxOperationCount: 12,
    async runStep() {
      await setOnline(random() < ONLINE_PROBABILITY);
      phone.stores.sos.getState().sendSos();
      if (!hasFault()) {
        confirmedIds.add(phone.stores.sos.getState().ownAlert!.id);
      }
      await advanceSeconds(1, {});
    },
    async verifyState() {
      await setOnline(true);
      await advanceSeconds(3, {});
      expect(server.alerts.map(({ id }) => id)).toEqual(expect.arrayContaining([...confirmedIds]));
      expect(phone.stores.outbox.getState().entries).toEqual([]);
    },
  };
}
