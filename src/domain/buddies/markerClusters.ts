import type { Coordinate } from '../../utils/geodesy';
import { getPixelDistance } from '../../utils/mercator';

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
  let clusters: Cluster<Marker>[] = [];
  for (const marker of markers) {
    const linkedClusters = clusters.filter(cluster =>
      cluster.some(member => getPixelDistance(member, marker, zoom) < LINK_DISTANCE_PX),
    );
    clusters = [
      ...clusters.filter(cluster => !linkedClusters.includes(cluster)),
      [marker, ...linkedClusters.flat()],
    ];
  }
  return clusters;
}

/** The centroid, or the member nearest to it when the members surround empty ground. */
export function getClusterCenter(members: readonly Coordinate[], zoom: number): Coordinate {
  const centroid = {
    lat: members.reduce((sum, { lat }) => sum + lat, 0) / members.length,
    lon: members.reduce((sum, { lon }) => sum + lon, 0) / members.length,
  };
  const getOffsetPx = (member: Coordinate): number => getPixelDistance(member, centroid, zoom);
  const nearest = members.reduce((a, b) => (getOffsetPx(b) < getOffsetPx(a) ? b : a));
  return getOffsetPx(nearest) <= MAX_CENTER_OFFSET_PX ? centroid : nearest;
}
