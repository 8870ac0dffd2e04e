// `npm run generate:database-fixture` runs this under Jest, which the test phone needs.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createOutline } from '../../src/domain/areaOutline';
import { saveRegionPlaces } from '../../src/offline/placeRepository';
import { createStoredRouteDraft } from '../../src/offline/routeDraftRepository';
import { createAreaEditorStore } from '../../src/stores/areaEditorStore';
import { createAlert, createPosition, GROUP } from '../support/buddyRecords';
import { createPlan, createPlanPhone } from '../support/createPlanPhone';
import type { TestPhone } from '../support/createTestPhone';
import { createPlace } from '../support/gazetteerStub';
import { createGpx } from '../support/gpsFiles';
import { createStraightRoute } from '../support/guidanceFixtures';
import { addPoint, ORIGIN } from '../support/records';
import { addRoute, NORTHWARD_OFFSETS } from '../support/routeRecords';
import { createTileProvider, downloadRegion } from '../support/tileProvider';
import { createWalk, emitPath } from '../support/walks';
import { dumpDatabase, readSchemaVersion } from './dumpDatabase';

type PlanPhone = Awaited<ReturnType<typeof createPlanPhone>>;

function addItems(phone: TestPhone) {
  const { areas, navigation, recording } = phone.stores;
  addPoint(phone, { name: 'Bob’s cañón', notes: "It's steep", preferredWindDirections: ['NW'] });
  const vertices = [ORIGIN, { lat: 45.01, lon: -110 }, { lat: 45.01, lon: -109.99 }];
  const area = { name: 'Lease', notes: null, rings: [{ vertices, isHole: false }] };
  areas.getState().saveArea(area, 'lease');
  const areaEditor = createAreaEditorStore(phone.services, phone.stores, undefined);
  areaEditor.getState().applyEdit(() => createOutline(area.rings));
  const id = addRoute(phone, NORTHWARD_OFFSETS, { name: 'Way in' });
  navigation.getState().startNavigation({ type: 'route', id });
  const draft = {
    waypoints: createStraightRoute(NORTHWARD_OFFSETS).waypoints.slice(1),
    snapped: false,
  };
  createStoredRouteDraft(phone.services.database).write({ routeId: null, draft, results: {} });

  const walk = createWalk(ORIGIN, 0, 120);
  recording.getState().startRecording();
  emitPath(phone, walk.slice(0, 60));
  recording.getState().saveRecording('Morning');
  recording.getState().startRecording();
  emitPath(phone, walk.slice(60));
}

async function addChart({ phone, server }: PlanPhone) {
  const fetchFromServer = server.transport.fetch;
  server.transport.fetch = createTileProvider().transport.fetch;
  const { id } = await downloadRegion(phone);
  server.transport.fetch = fetchFromServer;
  saveRegionPlaces(phone.services.database, id, [createPlace('Elk Creek')]);
}

async function addGroupState({ phone, addPlan, broadcast, server }: PlanPhone) {
  const nowMs = phone.clock.getTimeMs();
  await broadcast('plans', { plans: [createPlan()] });
  await addPlan(createGpx('<wpt lat="45.02" lon="-110"><name>Saddle</name></wpt>'));
  Object.assign(server.members[1]!, { overdue: true, returnDeadline: new Date(nowMs).toJSON() });
  await broadcast('presence', { group: GROUP, members: server.members });
  await broadcast('position', createPosition(nowMs));
  await broadcast('sos', createAlert(nowMs));
}

/** One of each kind. */
async function addOutboxEntries({ phone, setOnline }: PlanPhone) {
  await setOnline(false);
  const { alerts, ownReturn, sharing, sos, stand } = phone.stores;
  sharing.getState().startSharing();
  stand.getState().checkIn({ ...ORIGIN, name: 'North stand' });
  sharing.getState().setHidden(true);
  ownReturn.getState().setDeadline(phone.clock.getTimeMs() + 3_600_000);
  alerts.getState().setOnTheWay(alerts.getState().alerts[0]!, true);
  alerts.getState().resolveAlert(alerts.getState().alerts[0]!);
  sos.getState().sendSos();
}

function addChoices({ stores: { battery, map, settings, trip, wind } }: TestPhone) {
  battery.getState().answerSaverOffer(true);
  map.getState().stopFollowing();
  map
    .getState()
    .setCamera({ center: ORIGIN, zoom: 13, bearingDeg: 0, bounds: [-111, 44, -109, 46] });
  settings.getState().updateSettings({ units: 'metric' });
  trip.getState().updateTrip({ endMs: Date.UTC(2026, 10, 14) });
  wind.getState().setWindDirection('SW');
}

test('writes the fixture of the current schema version', async () => {
  const planPhone = await createPlanPhone();
  const { phone } = planPhone;
  await addGroupState(planPhone);
  await addChart(planPhone);
  await addOutboxEntries(planPhone);
  addItems(phone);
  addChoices(phone);

  const { database } = phone.services;
  const fileName = `version${readSchemaVersion(database)}.sql`;
  // `wx` refuses to replace a fixture: it stands for databases that are on phones.
  writeFileSync(path.join(__dirname, 'fixtures', fileName), dumpDatabase(database), { flag: 'wx' });
});
