import type { Coordinate } from '../../utils/geodesy';
import type { ItemKind } from '../item';
import type { XmlElement } from './xmlElement';

export interface FileVertex extends Coordinate {
  elevationM: number | null;
  timeMs: number | null;
  accuracyM: number | null;
  name: string;
}

export interface FileSegment {
  /** Null stands for a vertex with a missing or impossible coordinate. */
  vertices: (FileVertex | null)[];
  isHole: boolean;
}

/** A GPX or KML feature as the file has it, before any check or repair. */
export interface FileFeature {
  kind: ItemKind;
  name: string;
  description: string;
  /** Names that may identify the category, the most specific first. */
  symbols: string[];
  segments: FileSegment[];
  /** Ridgetine's own GPX extension. */
  extension?: XmlElement;
}

export type SkipReason =
  | 'alreadySaved'
  | 'savedCopyIsNewer'
  | 'ownCopy'
  | 'noCoordinates'
  | 'invalidCoordinates'
  | 'invalidVertices'
  | 'tooFewVertices'
  | 'overlay'
  | 'networkLink';

export interface SkippedFeature {
  name: string;
  reason: SkipReason;
}

export interface FileFeatures {
  features: FileFeature[];
  skippedFeatures: SkippedFeature[];
}

/** Accepts the decimal comma that some exporters take from the device's locale. */
export function parseDecimal(text: string | undefined): number | null {
  if (!text?.trim()) {
    return null;
  }
  const value = Number(text.includes(',') ? text.replace(',', '.') : text);
  return Number.isFinite(value) ? value : null;
}

/** A time without a zone is UTC in GPX, where `Date.parse` would take the device's zone. */
export function parseTimeMs(text: string): number | null {
  if (!text) {
    return null;
  }
  const lacksZone = !text.endsWith('Z') && /[T ][\d:.]+$/.test(text);
  const timeMs = Date.parse(lacksZone ? `${text.replace(' ', 'T')}Z` : text);
  return Number.isNaN(timeMs) ? null : timeMs;
}

export function createVertex(
  latText: string | undefined,
  lonText: string | undefined,
): FileVertex | null {
  const lat = parseDecimal(latText);
  const lon = parseDecimal(lonText);
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    return null;
  }
  return { lat, lon, elevationM: null, timeMs: null, accuracyM: null, name: '' };
}
