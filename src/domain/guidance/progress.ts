export interface GuidanceProgress {
  /** The next waypoint: the spec's leg index. */
  waypointIndex: number;
  /** The walked length of the path. Only Previous decreases it. */
  alongM: number;
  /** Whether the user has been on the path. */
  hasJoined: boolean;
  /** Set by Previous: the waypoint stays the target although the user is past it. */
  isWaypointPinned: boolean;
  /** Where the user came onto a later part of the path, until following it confirms the shortcut. */
  rejoinStartM: number | null;
  hasArrived: boolean;
}

export const INITIAL_PROGRESS: GuidanceProgress = {
  waypointIndex: 0,
  alongM: 0,
  hasJoined: false,
  isWaypointPinned: false,
  rejoinStartM: null,
  hasArrived: false,
};
