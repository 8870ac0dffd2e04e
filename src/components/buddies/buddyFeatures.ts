import type { Feature } from 'geojson';
import type { TFunction } from 'i18next';
import { clusterMarkers, getClusterCenter } from '../../domain/buddies/markerClusters';
import { getInitials, isPositionStale, type SharedPosition } from '../../domain/buddies/member';
import { formatAge } from '../../utils/formatTime';
import type { Coordinate } from '../../utils/geodesy';
import { createPointFeature } from '../../utils/geoJson';
import { getPixelDistance } from '../../utils/mercator';
import type { TextShift } from './useTextShift';

export interface BuddyMarker extends SharedPosition {
  userId: string;
  displayName: string;
  shortName: string;
  standName?: string;
}

interface FeatureOptions {
  zoom: number;
  nowMs: number;
  t: TFunction;
  getTextShift(textCenter: Coordinate): TextShift | undefined;
}

const MAX_LABEL_NAME_COUNT = 6;
/** Closer to the cluster's center, a member's dot would overprint the count. */
const MIN_DOT_OFFSET_PX = 14;
const MIN_DOT_OFFSET_WITH_SHIFT_PX = 28;

export function formatMarkerLabel(name: string, { timeMs }: SharedPosition, nowMs: number): string {
  return `${name} · ${formatAge(nowMs - timeMs)}`;
}

/** "Jo, Max · 12 s", with the age of the oldest position. */
function formatMemberLine(members: BuddyMarker[], { nowMs, t }: FeatureOptions): string {
  const names = members
    .map(({ shortName }) => shortName)
    .sort()
    .slice(0, MAX_LABEL_NAME_COUNT)
    .join(', ');
  const omittedCount = members.length - MAX_LABEL_NAME_COUNT;
  const nameList =
    omittedCount > 0 ? t('mapLabels.truncatedNames', { names, number: omittedCount }) : names;
  return `${nameList} · ${formatAge(nowMs - Math.min(...members.map(({ timeMs }) => timeMs)))}`;
}

function createSingleFeature(
  marker: BuddyMarker,
  { nowMs, t, getTextShift }: FeatureOptions,
): Feature {
  const textShift = getTextShift(marker);
  const labelLines = [
    formatMarkerLabel(marker.shortName, marker, nowMs),
    ...(marker.standName ? [t('stand.on', { name: marker.standName })] : []),
  ];
  return createPointFeature(marker, {
    id: marker.userId,
    hasDisc: true,
    initials: getInitials(marker.displayName),
    label: labelLines.join('\n'),
    isStale: isPositionStale(marker, nowMs),
    ...(textShift && { textShift, hasLargeDisc: true }),
  });
}

function createClusterFeatures(members: BuddyMarker[], options: FeatureOptions): Feature[] {
  const { nowMs, zoom, getTextShift } = options;
  const center = getClusterCenter(members, zoom);
  const textShift = getTextShift(center);
  const minDotOffsetPx = textShift ? MIN_DOT_OFFSET_WITH_SHIFT_PX : MIN_DOT_OFFSET_PX;
  const staleMembers = members.filter(member => isPositionStale(member, nowMs));
  const currentMembers = members.filter(member => !staleMembers.includes(member));
  const label = [currentMembers, staleMembers]
    .filter(group => group.length > 0)
    .map(group => formatMemberLine(group, options))
    .join('\n');
  // An outermost member has a free side for the label at any bearing of the map.
  const labeledMember = members.reduce((a, b) => (b.lat < a.lat ? b : a));
  return [
    ...members.map(member =>
      createPointFeature(member, {
        id: member.userId,
        hasDisc: true,
        hasDot: getPixelDistance(member, center, zoom) >= minDotOffsetPx,
        isStale: staleMembers.includes(member),
        ...(member === labeledMember && { label }),
        ...(textShift && { hasLargeDisc: true }),
      }),
    ),
    createPointFeature(center, {
      id: labeledMember.userId,
      initials: `×${members.length}`,
      isStale: currentMembers.length === 0,
      ...(textShift && { textShift }),
    }),
  ];
}

/**
 * Every disc is at its buddy's own position. Overlapping discs merge into one shape, with one count
 * and one label, so a cluster never shows a buddy at an averaged position.
 */
export function createBuddyFeatures(markers: BuddyMarker[], options: FeatureOptions): Feature[] {
  return clusterMarkers(markers, options.zoom).flatMap(members =>
    members.length === 1
      ? createSingleFeature(members[0], options)
      : createClusterFeatures(members, options),
  );
}
