import type { RouteWaypoint } from '../route';
import { createVertex, type FileVertex, parseDecimal } from './fileFeature';
import { normalizeName, shortenName } from './repairName';
import { findChildren, getAttribute, type XmlElement } from './xmlElement';

/** A route with more vertices is a drawn line, whose unnamed vertices are not waypoints. */
const MAX_SPARSE_VERTEX_COUNT = 25;

function createWaypoint(vertex: FileVertex, geometryIndex: number): RouteWaypoint {
  const name = shortenName(normalizeName(vertex.name)) || null;
  return {
    lat: vertex.lat,
    lon: vertex.lon,
    name,
    pointId: null,
    geometryIndex,
    isFallbackLeg: false,
  };
}

/** Empty when the waypoints don't fit `vertices`, as after an edit in another app. */
function readExtensionWaypoints(vertices: FileVertex[], extension?: XmlElement): RouteWaypoint[] {
  const waypoints: RouteWaypoint[] = [];
  for (const element of findChildren(extension, 'waypoint')) {
    const geometryIndex = parseDecimal(element.attributes.index) ?? -1;
    const vertex = createVertex(element.attributes.lat, element.attributes.lon);
    if (
      !vertex ||
      !vertices[geometryIndex] ||
      geometryIndex < (waypoints.at(-1)?.geometryIndex ?? 0)
    ) {
      return [];
    }
    waypoints.push({
      ...createWaypoint({ ...vertex, name: getAttribute(element, 'name') }, geometryIndex),
      pointId: getAttribute(element, 'pointId') || null,
      isFallbackLeg: getAttribute(element, 'fallbackLeg') === 'true',
    });
  }
  const spansGeometry =
    waypoints[0]?.geometryIndex === 0 && waypoints.at(-1)?.geometryIndex === vertices.length - 1;
  return spansGeometry ? waypoints : [];
}

export function createRouteWaypoints(
  vertices: FileVertex[],
  extension?: XmlElement,
): RouteWaypoint[] {
  const extensionWaypoints = readExtensionWaypoints(vertices, extension);
  if (extensionWaypoints.length > 0) {
    return extensionWaypoints;
  }
  const isSparse = vertices.length <= MAX_SPARSE_VERTEX_COUNT;
  return vertices.flatMap((vertex, index) =>
    isSparse || vertex.name || index === 0 || index === vertices.length - 1
      ? [createWaypoint(vertex, index)]
      : [],
  );
}
