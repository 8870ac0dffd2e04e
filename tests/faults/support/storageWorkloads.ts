import { strToU8 } from 'fflate';
import { findTrack } from '../../../src/offline/trackRepository';
import { projectCoordinate } from '../../../src/utils/geodesy';
import { importFile, listStoredItems } from '../../support/fileTransfer';
import { createGpx } from '../../support/gpsFiles';
import { ORIGIN } from '../../support/records';
import { finishDownloads, JPEG_BYTES, settleCharts, SMALL_PLAN } from '../../support/tileProvider';
import { createWalk } from '../../support/walks';
import type { FaultyPhone } from './createFaultyPhone';
import type { Workload } from './workload';

export function createRecordingWorkload({ phone, random, hasFault }: FaultyPhone): Workload {
  const confirmedTracks = new Map<string, { sampleCount: number; isSaved: boolean }>();
  let position = ORIGIN;

  return {
    maxOperationCount: 60,
    async runStep() {
      const { recording } = phone.stores;
      if (recording.getState().track?.state !== 'recording') {
        recording.getState().startRecording();
      }
      position = projectCoordinate(position, 90 * random(), 8);
      phone.emitFix(position);
      const { id, sampleCount } = recording.getState().track!;
      const isSaved = random() < 0.1 && recording.getState().saveRecording('Ridge');
      if (!hasFault()) {
        confirmedTracks.set(id, { sampleCount, isSaved });
      }
    },
    async verifyState() {
      for (const [id, { sampleCount, isSaved }] of confirmedTracks) {
        const track = findTrack(phone.services.database, id)!;
        expect(track.samples.length).toBe(track.sampleCount);
        expect(track.sampleCount).toBeGreaterThanOrEqual(sampleCount);
        if (isSaved || track.state === 'saved') {
          expect(track).toMatchObject({ state: 'saved', name: 'Ridge' });
        } else {
          expect(phone.stores.recording.getState().track?.id).toBe(id);
        }
      }
    },
  };
}

export function createDownloadWorkload({ phone, random, hasFault }: FaultyPhone): Workload {
  const confirmedNames = new Set<string>();
  let downloadCount = 0;

  return {
    maxOperationCount: 80,
    async runStep() {
      const { deleteRegion, regions, startDownload } = phone.stores.charts.getState();
      if (regions.length > 2) {
        confirmedNames.delete(regions[0]!.name);
        deleteRegion(regions[0]!.id);
      }
      const name = `Basin ${++downloadCount}`;
      // The regions overlap, so a deletion must keep the tiles that they share.
      const west = -110 + 0.3 * random();
      const bbox = [west, 45, west + 0.1, 45.05] as typeof SMALL_PLAN.bbox;
      const result = await startDownload(name, { ...SMALL_PLAN, bbox, maxZoom: 13 });
      if (result === 'started' && !hasFault()) {
        confirmedNames.add(name);
      }
      await settleCharts();
    },
    async verifyState() {
      const { charts } = phone.stores;
      await finishDownloads(phone);
      const { regions, verifyRegion } = charts.getState();
      expect(regions.map(({ name }) => name)).toEqual(expect.arrayContaining([...confirmedNames]));
      for (const { id } of regions) {
        expect(await verifyRegion(id)).toBe(true);
      }
      const damagedTiles = [...phone.state.filesByPath].filter(
        ([path, bytes]) => path.endsWith('.tile') && bytes.length !== JPEG_BYTES.length,
      );
      expect(damagedTiles).toEqual([]);
    },
  };
}

/** More samples than one INSERT statement takes. */
const IMPORTED_PATH = createWalk(ORIGIN, 0, 750);

/** Holds a point, a route and a track, each called `name`. */
function createImportFile(name: string, offsetDeg: number) {
  const formatElements = (tag: string, count: number) =>
    IMPORTED_PATH.slice(0, count)
      .map(({ lat, lon }) => `<${tag} lat="${lat}" lon="${lon + offsetDeg}"/>`)
      .join('');
  return strToU8(
    createGpx(`<wpt lat="45" lon="${offsetDeg}"><name>${name}</name></wpt>
      <rte><name>${name}</name>${formatElements('rtept', 3)}</rte>
      <trk><name>${name}</name><trkseg>${formatElements('trkpt', Infinity)}</trkseg></trk>`),
  );
}

export function createImportWorkload({ phone, random, hasFault }: FaultyPhone): Workload {
  const files: { name: string; isConfirmed: boolean }[] = [];

  return {
    maxOperationCount: 25,
    async runStep() {
      const name = `File ${files.length}`;
      await importFile(phone, createImportFile(name, random()));
      files.push({ name, isConfirmed: !hasFault() });
    },
    async verifyState() {
      const storedItems = listStoredItems(phone);
      for (const { name, isConfirmed } of files) {
        const items = storedItems.filter(({ record }) => record.name === name);
        expect(isConfirmed ? [3] : [0, 3]).toContain(items.length);
        const tracks = items.filter(item => item.kind === 'track');
        tracks.forEach(({ record }) => expect(record.samples.length).toBe(IMPORTED_PATH.length));
      }
    },
  };
}
