import { useTranslation } from 'react-i18next';
import { getBearingDeg, getDistanceM, type Coordinate } from '../utils/geodesy';
import { useAppStore } from './useAppStore';
import { useFormatters } from './useFormatters';

/** Below this distance a bearing is only GPS noise. */
export const MIN_DIRECTION_DISTANCE_M = 2;

/** The distance and bearing from the current fix to `target`, or undefined if either is missing. */
export function useDirectionText(target: Coordinate | null | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatBearing, formatDistance } = useFormatters();
  const fix = useAppStore('location', state => state.fix);
  if (!fix || !target) {
    return undefined;
  }
  const distanceM = getDistanceM(fix, target);
  return distanceM < MIN_DIRECTION_DISTANCE_M
    ? t('common.here')
    : `${formatDistance(distanceM)} · ${formatBearing(getBearingDeg(fix, target))}`;
}
