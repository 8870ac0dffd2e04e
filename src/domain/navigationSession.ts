import type { Coordinate } from '../utils/geodesy';
import type { GuidancePlan } from './guidance/plan';
import type { GuidanceProgress } from './guidance/progress';

export interface ReportedPosition extends Coordinate {
  timeMs: number;
}

/** A position that another store keeps up to date. It is null while the buddy is hidden. */
export interface MovingTarget {
  type: 'buddy' | 'sos';
  id: string;
  name: string;
  position: ReportedPosition | null;
}

export type NavigationTarget =
  | { type: 'point' | 'route'; id: string }
  | { type: 'place'; id: string; name: string; coordinate: Coordinate }
  | { type: 'track'; id: string; name: string; segments: Coordinate[][]; isReversed: boolean }
  | MovingTarget;

export interface NavigationSession {
  target: NavigationTarget;
  name: string;
  /** Null while a moving target has no position. */
  plan: GuidancePlan | null;
  progress: GuidanceProgress;
  startedAt: number;
}

export function isMovingTarget(target: NavigationTarget): target is MovingTarget {
  return target.type === 'buddy' || target.type === 'sos';
}
