import {
  createTestPhone,
  flushPromises,
  type TestPhone,
} from '../../tests/support/createTestPhone';
import { ORIGIN } from '../../tests/support/records';
import { createWalk, emitPath } from '../../tests/support/walks';
import { getAllVertices } from '../domain/liveTrackLine';
import { getLineLengthM } from '../domain/trackLine';
import { findTrack } from '../offline/trackRepository';
import { projectCoordinate } from '../utils/geodesy';

/** 50 positions 6 m apart, each of which is a sample. */
const PATH = createWalk(ORIGIN, 0, 294, 6);

async function startRecording() {
  const phone = await createTestPhone({ isSubscriber: true });
  getRecording(phone).startRecording();
  return phone;
}

function getRecording(phone: TestPhone) {
  return phone.stores.recording.getState();
}

function getStoredSamples(phone: TestPhone) {
  return findTrack(phone.services.database, getRecording(phone).track!.id)!.samples;
}

test('after a kill the track reopens paused with every sample', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH);
  await phone.restartApp();
  expect(getRecording(phone).track).toMatchObject({
    state: 'paused',
    sampleCount: 50,
    distanceM: expect.closeTo(294, 0),
  });
  expect(getStoredSamples(phone)).toHaveLength(50);
});

test('a pause adds no distance and no time', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH);
  getRecording(phone).pauseRecording();
  const pausedPath = createWalk(PATH.at(-1)!, 90, 600);
  emitPath(phone, pausedPath);
  getRecording(phone).resumeRecording();
  emitPath(phone, createWalk(pausedPath.at(-1)!, 0, 294, 6));
  getRecording(phone).pauseRecording();
  expect(getRecording(phone).track).toMatchObject({
    distanceM: expect.closeTo(588, 0),
    durationMs: 100_000,
  });
});

test('an outlier after a resume is left out, and a new segment starts', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH);
  getRecording(phone).pauseRecording();
  phone.clock.advanceTime(600_000);
  getRecording(phone).resumeRecording();
  const continuation = createWalk(PATH.at(-1)!, 0, 12, 6);
  emitPath(phone, [projectCoordinate(PATH.at(-1)!, 90, 800), ...continuation]);
  expect(getStoredSamples(phone).slice(50)).toMatchObject(
    continuation.map(coordinate => ({ ...coordinate, segmentIndex: 1 })),
  );
});

test('samples taken in the background are in the line', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH.slice(0, 10));
  phone.services.appState.setForeground(false);
  await flushPromises();
  emitPath(phone, PATH.slice(10, 30));
  phone.services.appState.setForeground(true);
  getRecording(phone).pauseRecording();
  expect(getRecording(phone).track).toMatchObject({
    sampleCount: 30,
    distanceM: expect.closeTo(174, 0),
  });
});

test('samples taken while the disk is full are written once there is room', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH.slice(0, 10));
  phone.services.database.setDiskFull(true);
  emitPath(phone, PATH.slice(10, 40));
  expect(phone.stores.notices.getState().text).toMatch(/Couldn’t save/);
  phone.services.database.setDiskFull(false);
  emitPath(phone, PATH.slice(40));
  expect(getStoredSamples(phone)).toMatchObject(PATH);
});

test('a track paused on a full disk is written once there is room', async () => {
  const phone = await startRecording();
  phone.services.database.setDiskFull(true);
  emitPath(phone, PATH);
  getRecording(phone).pauseRecording();
  phone.services.database.setDiskFull(false);
  phone.clock.advanceTime(10_000);
  expect(getStoredSamples(phone)).toMatchObject(PATH);
});

test('a track that cannot be saved stays open', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH);
  phone.services.database.setDiskFull(true);
  expect(getRecording(phone).saveRecording('Morning')).toBe(false);
  expect(getRecording(phone).track).toMatchObject({ state: 'paused', sampleCount: 50 });
});

test('a permission revoked mid-hunt loses no sample', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH);
  phone.services.permissions.setStatuses({ location: 'denied' });
  phone.services.location.emitError('permissionDenied');
  await flushPromises();
  expect(getStoredSamples(phone)).toHaveLength(50);
});

test('an expired subscription does not stop a recording', async () => {
  const phone = await startRecording();
  phone.services.billing.expireSubscription();
  emitPath(phone, PATH);
  expect(getRecording(phone).track).toMatchObject({ state: 'recording', sampleCount: 50 });
});

test('the saved line is the one that was drawn while recording', async () => {
  const phone = await startRecording();
  emitPath(phone, createWalk(ORIGIN, 30, 4000, 3));
  getRecording(phone).pauseRecording();
  const { line, track } = getRecording(phone);
  getRecording(phone).saveRecording('Morning');
  const savedLine = phone.stores.tracks.getState().loadTrackLine(track!.id);
  expect(savedLine).toEqual(getAllVertices(line));
  expect(getLineLengthM(savedLine)).toBeCloseTo(track!.distanceM);
});

test('a discarded recording leaves no samples', async () => {
  const phone = await startRecording();
  emitPath(phone, PATH);
  getRecording(phone).discardRecording();
  expect(phone.services.database.selectRows('SELECT * FROM track_samples')).toEqual([]);
});
