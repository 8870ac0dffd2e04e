import { createPlanPhone } from '../../../tests/support/createPlanPhone';
import type { TestPhone } from '../../../tests/support/createTestPhone';
import { createStraightRoute } from '../../../tests/support/guidanceFixtures';
import { addPoint } from '../../../tests/support/records';
import { addRoute, NORTHWARD_OFFSETS } from '../../../tests/support/routeRecords';

function listPointNames(phone: TestPhone) {
  return phone.stores.points
    .getState()
    .points.map(({ name }) => name)
    .sort();
}

function renamePoint(phone: TestPhone, id: string, name: string, delayMs = 1000) {
  const { points, savePoint } = phone.stores.points.getState();
  phone.clock.advanceTime(delayMs);
  savePoint({ ...points.find(point => point.id === id)!, name }, id);
}

/** The sender has the points Camp and Stand, and the receiver has none. */
async function createPreviewPhone() {
  const [sender, receiver] = [await createPlanPhone(), await createPlanPhone()];
  const campId = addPoint(sender.phone, { name: 'Camp' }).id;
  const standId = addPoint(sender.phone, { name: 'Stand' }).id;
  const sharePoints = (...ids: string[]) =>
    sender.sharePlan(ids.map(id => ({ kind: 'point', id })));
  return { sender, receiver, campId, standId, sharePoints };
}

/** The receiver has added version 1, with both points. */
async function setUpAddedPlan() {
  const context = await createPreviewPhone();
  await context.receiver.addPlan(await context.sharePoints(context.campId, context.standId));
  return context;
}

describe('adding', () => {
  test('a preview stores no item', async () => {
    const { receiver, campId, sharePoints } = await createPreviewPhone();
    const preview = await receiver.openPlan(await sharePoints(campId));
    expect(preview).toMatchObject({ merge: { plannedItems: [{ isUpdate: false }] } });
    expect(listPointNames(receiver.phone)).toEqual([]);
  });

  test('the items survive a restart offline', async () => {
    const { receiver } = await setUpAddedPlan();
    await receiver.setOnline(false);
    await receiver.phone.restartApp();
    expect(listPointNames(receiver.phone)).toEqual(['Camp', 'Stand']);
  });

  test('a full disk adds nothing and leaves the plan unadded', async () => {
    const { receiver, campId, sharePoints } = await createPreviewPhone();
    await receiver.openPlan(await sharePoints(campId));
    receiver.phone.services.database.setDiskFull(true);

    expect(receiver.phone.stores.planPreview.getState().addPlan()).toBe(false);
    expect(receiver.phone.stores.plans.getState().addedVersions).toEqual({});
    expect(listPointNames(receiver.phone)).toEqual([]);
  });

  test('a captive portal’s page is reported as unreadable', async () => {
    const { openPlan } = await createPlanPhone();
    expect(await openPlan('<html></html>')).toMatchObject({ status: 'unreadable' });
  });

  test('a download without a connection is reported as unreachable', async () => {
    const { openPlan, setOnline } = await createPlanPhone();
    await setOnline(false);
    expect(await openPlan('')).toMatchObject({ status: 'unreachable' });
  });
});

describe('a newer version', () => {
  test('updates an item without duplicating any', async () => {
    const { sender, receiver, campId, standId, sharePoints } = await setUpAddedPlan();
    renamePoint(sender.phone, standId, 'High stand');
    await receiver.addPlan(await sharePoints(campId, standId), { version: 2 });
    expect(listPointNames(receiver.phone)).toEqual(['Camp', 'High stand']);
  });

  test('keeps the receiver’s edit, even when the sender’s is later', async () => {
    const { sender, receiver, campId, standId, sharePoints } = await setUpAddedPlan();
    renamePoint(receiver.phone, standId, 'My stand');
    renamePoint(sender.phone, standId, 'High stand', 5000);
    await receiver.addPlan(await sharePoints(campId, standId), { version: 2 });
    expect(listPointNames(receiver.phone)).toEqual(['Camp', 'My stand']);
  });

  test('names a dropped item in the preview, and removes it', async () => {
    const { receiver, campId, sharePoints } = await setUpAddedPlan();
    const preview = await receiver.openPlan(await sharePoints(campId), { version: 2 });
    receiver.phone.stores.planPreview.getState().addPlan();
    expect(preview).toMatchObject({ removedNames: ['Stand'] });
    expect(listPointNames(receiver.phone)).toEqual(['Camp']);
  });
});

describe('a dropped item is kept', () => {
  test('when the receiver has edited it', async () => {
    const { receiver, campId, standId, sharePoints } = await setUpAddedPlan();
    renamePoint(receiver.phone, standId, 'My stand');
    await receiver.addPlan(await sharePoints(campId), { version: 2 });
    expect(listPointNames(receiver.phone)).toEqual(['Camp', 'My stand']);
  });

  test('when a route of the receiver uses it', async () => {
    const { receiver, campId, standId, sharePoints } = await setUpAddedPlan();
    const { waypoints } = createStraightRoute(NORTHWARD_OFFSETS);
    waypoints[0]!.pointId = standId;
    addRoute(receiver.phone, NORTHWARD_OFFSETS, { waypoints });
    await receiver.addPlan(await sharePoints(campId), { version: 2 });
    expect(listPointNames(receiver.phone)).toEqual(['Camp', 'Stand']);
  });

  test('while the receiver navigates to it', async () => {
    const { receiver, campId, standId, sharePoints } = await setUpAddedPlan();
    receiver.phone.stores.navigation.getState().startNavigation({ type: 'point', id: standId });
    await receiver.addPlan(await sharePoints(campId), { version: 2 });
    expect(listPointNames(receiver.phone)).toEqual(['Camp', 'Stand']);
  });

  test('until the last plan that has it drops it', async () => {
    const { sender, receiver, campId, standId, sharePoints } = await setUpAddedPlan();
    renamePoint(sender.phone, standId, 'High stand');
    await receiver.addPlan(await sharePoints(standId), { id: 'other' });

    await receiver.addPlan(await sharePoints(campId), { id: 'other', version: 2 });
    expect(listPointNames(receiver.phone)).toEqual(['Camp', 'High stand']);
    await receiver.addPlan(await sharePoints(campId), { version: 2 });
    expect(listPointNames(receiver.phone)).toEqual(['Camp']);
  });
});

describe('a hunter’s own point that a buddy shares back', () => {
  test('is not replaced by the buddy’s edit', async () => {
    const { sender, receiver, standId } = await setUpAddedPlan();
    renamePoint(receiver.phone, standId, 'My stand');
    await sender.addPlan(await receiver.sharePlan([{ kind: 'point', id: standId }]));
    expect(listPointNames(sender.phone)).toEqual(['Camp', 'Stand']);
  });

  test('is not removed when the buddy drops it', async () => {
    const { sender, receiver, campId, standId } = await setUpAddedPlan();
    await sender.addPlan(await receiver.sharePlan([{ kind: 'point', id: standId }]));
    await sender.addPlan(await receiver.sharePlan([{ kind: 'point', id: campId }]), { version: 2 });
    expect(listPointNames(sender.phone)).toEqual(['Camp', 'Stand']);
  });
});
