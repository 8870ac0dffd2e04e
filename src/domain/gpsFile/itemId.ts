import { strToU8 } from 'fflate';
import { v5 as createNameBasedUuid } from 'uuid';
import type { FileFeature, FileVertex } from './fileFeature';
import { normalizeName } from './repairName';
import { getAttribute } from './xmlElement';

/** Changing this value or the fingerprint makes every earlier import look new. */
const IMPORT_NAMESPACE = '6c0f1d0e-52b7-4b0a-9c57-7f3de1a6b2c4';
const VALID_ID = /^[\w-]{1,64}$/;

/** Coordinates count to about a meter, because exporters round them differently. */
function getFingerprint({ kind, name }: FileFeature, vertices: FileVertex[]): string {
  let checksum = 0;
  for (const { lat, lon } of vertices) {
    checksum = (Math.imul(checksum, 1_000_003) + Math.round(lat * 1e5)) | 0;
    checksum = (Math.imul(checksum, 1_000_003) + Math.round(lon * 1e5)) | 0;
  }
  const [first] = vertices;
  const startTimeMs = kind === 'track' ? first?.timeMs : null;
  const start = [first?.lat.toFixed(5), first?.lon.toFixed(5), startTimeMs];
  return [kind, normalizeName(name), ...start, vertices.length, checksum].join('|');
}

/**
 * Returns a function that gives each feature of one file an id that is the same at every import:
 * the id in Ridgetine's extension, or else one derived from its name and geometry.
 */
export function createIdAssigner(): (feature: FileFeature, vertices: FileVertex[]) => string {
  const occurrenceCounts = new Map<string, number>();
  return (feature, vertices) => {
    const fileId = getAttribute(feature.extension, 'id');
    const key = VALID_ID.test(fileId) ? fileId : getFingerprint(feature, vertices);
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return key === fileId && occurrenceIndex === 0
      ? fileId
      : createNameBasedUuid(strToU8(`${key}|${occurrenceIndex}`), IMPORT_NAMESPACE);
  };
}
