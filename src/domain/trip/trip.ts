import type { Coordinate } from '../../utils/geodesy';

export interface TripDestination extends Coordinate {
  name: string;
}

export interface Trip {
  /** The last millisecond of the trip's last day. Null until the hunter picks it. */
  endMs: number | null;
  /** Null checks the charts of every point and route. */
  destination: TripDestination | null;
  /** Set while a renewal reminder is scheduled. */
  reminderTimeMs?: number;
}

export const NO_TRIP: Trip = { endMs: null, destination: null };

/** The last millisecond of the local day that is `dayOffset` days after that of `timeMs`. */
export function getDayEndMs(timeMs: number, dayOffset: number): number {
  const date = new Date(timeMs);
  date.setDate(date.getDate() + dayOffset);
  return date.setHours(23, 59, 59, 999);
}

/** A past trip's destination would hide missing charts from the next trip's check. */
export function getCurrentTrip(trip: Trip, nowMs: number): Trip {
  return trip.endMs !== null && trip.endMs < nowMs ? NO_TRIP : trip;
}
