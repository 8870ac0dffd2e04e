import type { Coordinate } from '../../utils/geodesy';
import {
  getPixelDistance,
  getPixelSize,
  toWorldPoint,
  type WorldPoint,
} from '../../utils/mercator';

/** Discs whose centers are closer than this cover each other's initials. */
const LINK_DISTANCE_PX = 32;
/** A center within this distance of a member lies well inside that member's disc. */
const MAX_CENTER_OFFSET_PX = LINK_DISTANCE_PX / 2;

type Cluster<Marker> = [Marker, ...Marker[]];

/** Single-linkage clusters of the markers that overlap at `zoom`. A lone marker is a cluster of one. */
export function clusterMarkers<Marker extends Coordinate>(
  markers: readonly Marker[],
  zoom: number,
): Cluster<Marker>[] {
  const linkDistance = LINK_DISTANCE_PX * getPixelSize(zoom);
  let clusters: Cluster<WorldPoint & { marker: Marker }>[] = [];
  for (const marker of markers) {
    const { x, y } = toWorldPoint(marker);
    const linkedClusters = clusters.filter(cluster =>
      cluster.some(member => Math.hypot(member.x - x, member.y - y) < linkDistance),
    );
    clusters = [
      ...clusters.filter(cluster => !linkedClusters.includes(cluster)),
      [{ x, y, marker }, ...linkedClusters.flat()],
    ];
  }
  return clusters.map(([first, ...others]) => [
    first.marker,
    ...others.map(({ marker }) => marker),
  ]);
}

/** The centroid, or the member nearest to it when the members surround empty ground. */
export function getClusterCenter(members: readonly Coordinate[], zoom: number): Coordinate {
  const centroid = {
    lat: members.reduce((sum, { lat }) => sum + lat, 0) / members.length,
    lon: members.reduce((sum, { lon }) => sum + lon, 0) / members.length,
  };
  const nearest = members
    .map(member => ({ member, offsetPx: getPixelDistance(member, centroid, zoom) }))
    .reduce((a, b) => (b.offsetPx < a.offsetPx ? b : a));
  return nearest.offsetPx <= MAX_CENTER_OFFSET_PX ? centroid : nearest.member;
}
