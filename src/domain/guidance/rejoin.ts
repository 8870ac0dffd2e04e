import { getDistanceM } from '../../utils/geodesy';
import { interpolatePath } from '../../utils/measuredPath';
import { findNearestOnPath } from '../../utils/pathSearch';
import type { Fix } from '../fix';
import { getCorridorM, getMaxAdvanceM, matchEarliestPass } from './matching';
import type { GuidancePlan } from './plan';
import type { GuidanceProgress } from './progress';

/** How far the user must follow a later part of the path before progress moves there. */
const CONFIRMATION_DISTANCE_M = 40;

/** Moves progress past a shortcut. Crossing a later part, or stepping back, moves nothing. */
export function rejoinPath(
  plan: GuidancePlan,
  progress: GuidanceProgress,
  fix: Fix,
): GuidanceProgress {
  const { path, lengthM } = plan;
  const corridorM = getCorridorM(fix);
  const walkedPart = findNearestOnPath(path, fix, { fromM: 0, toM: progress.alongM });
  const laterPart = matchEarliestPass(plan, fix, progress.alongM, lengthM);
  if (laterPart.offsetM > corridorM || walkedPart.offsetM <= corridorM) {
    return { ...progress, rejoinStartM: null };
  }

  const rejoinStart = interpolatePath(path, progress.rejoinStartM ?? laterPart.alongM);
  const advanceM = laterPart.alongM - rejoinStart.alongM;
  const lastMatch = interpolatePath(path, progress.alongM);
  const isReturning = getDistanceM(fix, lastMatch) < getDistanceM(rejoinStart, lastMatch);
  const isFollowing = advanceM >= 0 && advanceM <= getMaxAdvanceM(getDistanceM(fix, rejoinStart));
  if (isFollowing && advanceM < CONFIRMATION_DISTANCE_M) {
    return { ...progress, rejoinStartM: rejoinStart.alongM };
  }
  // Someone who walks to the start of a loop along its last leg has not walked the loop.
  return isFollowing && (progress.hasJoined || !isReturning)
    ? { ...progress, alongM: laterPart.alongM, hasJoined: true, rejoinStartM: null }
    : { ...progress, rejoinStartM: laterPart.alongM };
}
