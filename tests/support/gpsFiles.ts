import { strToU8 } from 'fflate';
import type { GpsFileContent } from '../../src/domain/gpsFile/convertFeatures';
import { readGpsFile } from '../../src/domain/gpsFile/readGpsFile';
import type { Item, ItemKind } from '../../src/domain/item';

export const IMPORT_TIME_MS = Date.UTC(2026, 10, 1);

type ItemRecord<Kind extends ItemKind> = Extract<Item, { kind: Kind }>['record'];

export function createGpx(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${body}\n</gpx>`;
}

export function createKml(body: string): string {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function readContent(file: string | Uint8Array): Promise<GpsFileContent> {
  return readGpsFile(
    typeof file === 'string' ? strToU8(file) : file,
    { nowMs: IMPORT_TIME_MS, formatDefaultName: (kind, ordinal) => `${kind} ${ordinal}` },
    async () => {},
  );
}

export function getRecords<Kind extends ItemKind>(items: Item[], kind: Kind) {
  return items.filter(item => item.kind === kind).map(item => item.record as ItemRecord<Kind>);
}

export async function readRecords<Kind extends ItemKind>(file: string | Uint8Array, kind: Kind) {
  return getRecords((await readContent(file)).items, kind);
}
