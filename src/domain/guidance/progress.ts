export interface GuidanceProgress {
  /** The next waypoint. */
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

/** The most walked distance that a restart can lose. */
const CHECKPOINT_INTERVAL_M = 10;

/** Whether the change is worth a database write. */
export function isCheckpoint(previous: GuidanceProgress, current: GuidanceProgress): boolean {
  return (
    previous.waypointIndex !== current.waypointIndex ||
    previous.hasArrived !== current.hasArrived ||
    Math.floor(previous.alongM / CHECKPOINT_INTERVAL_M) !==
      Math.floor(current.alongM / CHECKPOINT_INTERVAL_M)
  );
}
