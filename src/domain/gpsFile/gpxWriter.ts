import type { Coordinate } from '../../utils/geodesy';
import { closeRing } from '../../utils/polygon';
import type { Area, AreaRing } from '../area';
import type { Item } from '../item';
import type { Point } from '../point';
import type { Route, RouteWaypoint } from '../route';
import type { TrackSample, TrackWithSamples } from '../track';
import { type Checkpoint, mapInChunks } from './checkpoint';
import { formatElement, formatTextElement, type XmlValue } from './formatXml';
import type { NameAndNotes } from './repairName';
import { EXPORT_SYMBOLS } from './symbolCategory';

// Elements are written in the order that the GPX 1.1 schema requires.

function formatTime(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

function formatExtension(attributes: Record<string, XmlValue>, content = ''): string {
  return formatElement('extensions', {}, formatElement('rt:ridgetine', attributes, content));
}

function formatNameAndNotes({ name, notes }: NameAndNotes): string {
  return formatTextElement('name', name) + formatTextElement('desc', notes);
}

function formatVertex(elementName: string, { lat, lon }: Coordinate, content = ''): string {
  return `${formatElement(elementName, { lat, lon }, content)}\n`;
}

function getIdentity({ id, createdAt, updatedAt }: Point | Area | Route): Record<string, XmlValue> {
  return { id, createdAt: formatTime(createdAt), updatedAt: formatTime(updatedAt) };
}

function formatPoint(point: Point): string {
  const winds = point.preferredWindDirections.join(' ') || null;
  const content = [
    formatTextElement('ele', point.elevationM),
    formatTextElement('time', formatTime(point.createdAt)),
    formatNameAndNotes(point),
    formatTextElement('sym', EXPORT_SYMBOLS[point.category]),
    formatExtension({ ...getIdentity(point), category: point.category, winds }),
  ];
  return formatVertex('wpt', point, content.join(''));
}

function formatWaypoint(waypoint: RouteWaypoint): string {
  const { lat, lon, name, pointId, geometryIndex: index, isFallbackLeg: fallbackLeg } = waypoint;
  return formatElement('rt:waypoint', { lat, lon, index, name, pointId, fallbackLeg });
}

function formatRoute(route: Route): string {
  const namesByIndex = new Map(
    route.waypoints.map(({ geometryIndex, name }) => [geometryIndex, name]),
  );
  const vertices = route.geometry.map((vertex, index) =>
    formatVertex('rtept', vertex, formatTextElement('name', namesByIndex.get(index) ?? null)),
  );
  const extension = formatExtension(
    { ...getIdentity(route), snapped: route.snapped },
    route.waypoints.map(formatWaypoint).join(''),
  );
  return `<rte>${formatNameAndNotes(route)}${extension}\n${vertices.join('')}</rte>\n`;
}

function formatRing(elementName: string, { vertices }: AreaRing): string {
  return closeRing(vertices)
    .map(vertex => formatVertex(elementName, vertex))
    .join('');
}

/** An area is a route of type Area, as onX writes it. Only a track can keep several rings apart. */
function formatArea(area: Area): string {
  const header = `${formatNameAndNotes(area)}<type>Area</type>${formatExtension(getIdentity(area))}\n`;
  if (area.rings.length === 1) {
    return `<rte>${header}${area.rings.map(ring => formatRing('rtept', ring)).join('')}</rte>\n`;
  }
  const segments = area.rings.map(
    ring =>
      `<trkseg>\n${formatRing('trkpt', ring)}${formatExtension({ hole: ring.isHole })}</trkseg>`,
  );
  return `<trk>${header}${segments.join('')}</trk>\n`;
}

function formatSample(sample: TrackSample, previous: TrackSample | undefined): string {
  const content =
    formatTextElement('ele', sample.elevationM) +
    formatTextElement('time', formatTime(sample.timeMs)) +
    (sample.accuracyM === null ? '' : formatExtension({ accuracyM: sample.accuracyM }));
  const startsSegment = previous && previous.segmentIndex !== sample.segmentIndex;
  return (startsSegment ? '</trkseg><trkseg>\n' : '') + formatVertex('trkpt', sample, content);
}

async function formatTrack(track: TrackWithSamples, checkpoint: Checkpoint): Promise<string> {
  const { id, distanceM, durationMs, isRecorded: recorded, samples } = track;
  const times = { startedAt: formatTime(track.startedAt), endedAt: formatTime(track.endedAt) };
  const extension = formatExtension({ id, ...times, distanceM, durationMs, recorded });
  const vertices = await mapInChunks(
    samples,
    (sample, index) => formatSample(sample, samples[index - 1]),
    checkpoint,
  );
  return `<trk>${formatNameAndNotes(track)}${extension}<trkseg>\n${vertices.join('')}</trkseg></trk>\n`;
}

export async function formatGpxItem(
  { kind, record }: Item,
  checkpoint: Checkpoint,
): Promise<string> {
  switch (kind) {
    case 'point':
      return formatPoint(record);
    case 'area':
      return formatArea(record);
    case 'route':
      return formatRoute(record);
    case 'track':
      return formatTrack(record, checkpoint);
  }
}

/** `elements` are results of `formatGpxItem`, in any order. */
export function formatGpxDocument(elements: string[]): string {
  const orderedElements = ['<wpt', '<rte', '<trk'].flatMap(tag =>
    elements.filter(element => element.startsWith(tag)),
  );
  const attributes = {
    version: '1.1',
    creator: 'Ridgetine',
    xmlns: 'http://www.topografix.com/GPX/1/1',
    'xmlns:rt': 'urn:ridgetine:gpx:1',
  };
  const root = formatElement('gpx', attributes, `\n${orderedElements.join('')}`);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`;
}
