import type { ItemKind } from '../item';
import { type Checkpoint, mapInChunks } from './checkpoint';
import {
  createVertex,
  type FileSegment,
  type FileVertex,
  parseDecimal,
  parseTimeMs,
} from './fileFeature';
import { findChildren, findDescendants, getChildText, type XmlElement } from './xmlElement';

interface KmlShape {
  kind: ItemKind;
  segments: FileSegment[];
}

function readVertex([lonText, latText, altitudeText]: string[]): FileVertex | null {
  const vertex = createVertex(latText, lonText);
  if (vertex) {
    // Exporters write altitude 0 for "on the ground".
    vertex.elevationM = parseDecimal(altitudeText) || null;
  }
  return vertex;
}

async function readSegment(geometry: XmlElement, checkpoint: Checkpoint): Promise<FileSegment> {
  if (geometry.name === 'track') {
    const times = findChildren(geometry, 'when');
    const readTimedVertex = (coord: XmlElement, index: number): FileVertex | null => {
      const vertex = readVertex(coord.text.trim().split(/\s+/));
      return vertex && { ...vertex, timeMs: parseTimeMs(times[index]?.text.trim() ?? '') };
    };
    const coords = findChildren(geometry, 'coord');
    return { vertices: await mapInChunks(coords, readTimedVertex, checkpoint), isHole: false };
  }
  // KML forbids spaces around the commas of a tuple, but Google Earth accepts them.
  const text = getChildText(geometry, 'coordinates').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  const tuples = text ? text.split(' ') : [];
  const vertices = await mapInChunks(tuples, tuple => readVertex(tuple.split(',')), checkpoint);
  return { vertices, isHole: false };
}

/** Each Point is a shape of its own. All lines form one track, and all polygons one area. */
export async function readShapes(
  placemark: XmlElement,
  checkpoint: Checkpoint,
): Promise<KmlShape[]> {
  const points: KmlShape[] = [];
  const track: KmlShape = { kind: 'track', segments: [] };
  const area: KmlShape = { kind: 'area', segments: [] };
  const geometryNames = ['point', 'linestring', 'track', 'polygon', 'linearring'];

  for (const geometry of findDescendants(placemark, geometryNames)) {
    if (geometry.name === 'point') {
      points.push({ kind: 'point', segments: [await readSegment(geometry, checkpoint)] });
    } else if (geometry.name === 'polygon') {
      for (const boundaryName of ['outerboundaryis', 'innerboundaryis']) {
        const boundaries = findChildren(geometry, boundaryName);
        for (const ring of boundaries.flatMap(boundary => findChildren(boundary, 'linearring'))) {
          const { vertices } = await readSegment(ring, checkpoint);
          area.segments.push({ vertices, isHole: boundaryName === 'innerboundaryis' });
        }
      }
    } else {
      const shape = geometry.name === 'linearring' ? area : track;
      shape.segments.push(await readSegment(geometry, checkpoint));
    }
  }
  return [...points, track, area].filter(shape => shape.segments.length > 0);
}
