import { getMoonIllumination, getMoonTimes, getTimes } from 'suncalc';
import { DAY_MS, MINUTE_MS } from '../utils/formatTime';
import type { Coordinate } from '../utils/geodesy';

/** A time is null on a day without that event. */
interface Almanac {
  dawnMs: number | null;
  sunriseMs: number | null;
  sunsetMs: number | null;
  duskMs: number | null;
  moonriseMs: number | null;
  moonsetMs: number | null;
  /** 0 to 1. */
  moonIllumination: number;
}

/** The hunter's own margins. The app does not know the legal ones. */
export interface ShootingLightOffsets {
  beforeSunriseMin: number;
  afterSunsetMin: number;
}

interface ShootingLightChange {
  kind: 'start' | 'end';
  timeMs: number;
}

/** For the calendar day that holds `timeMs`, in the zone `utcOffsetMin` minutes east of UTC. */
export function getAlmanac(
  { lat, lon }: Coordinate,
  timeMs: number,
  utcOffsetMin: number,
): Almanac {
  const date = new Date(timeMs);
  const timeOfDayMs = (timeMs + utcOffsetMin * MINUTE_MS) % DAY_MS;
  // Asking at noon gives this day's sunset even in Alaska, where it can fall after midnight.
  const sun = getTimes(new Date(timeMs - timeOfDayMs + DAY_MS / 2), lat, lon);
  const moon = getMoonTimes(date, lat, lon, utcOffsetMin);
  return {
    dawnMs: sun.dawn?.getTime() ?? null,
    sunriseMs: sun.sunrise?.getTime() ?? null,
    sunsetMs: sun.sunset?.getTime() ?? null,
    duskMs: sun.dusk?.getTime() ?? null,
    moonriseMs: moon.rise?.getTime() ?? null,
    moonsetMs: moon.set?.getTime() ?? null,
    moonIllumination: getMoonIllumination(date).fraction,
  };
}

/** Null in an arctic summer or winter, when the sun neither rises nor sets for days. */
export function findNextShootingLightChange(
  { lat, lon }: Coordinate,
  nowMs: number,
  offsets: ShootingLightOffsets,
): ShootingLightChange | null {
  for (const dayOffset of [-1, 0, 1]) {
    const { sunrise, sunset } = getTimes(new Date(nowMs + dayOffset * DAY_MS), lat, lon);
    const startMs = sunrise ? sunrise.getTime() - offsets.beforeSunriseMin * MINUTE_MS : -Infinity;
    const endMs = sunset ? sunset.getTime() + offsets.afterSunsetMin * MINUTE_MS : -Infinity;
    if (startMs > nowMs) {
      return { kind: 'start', timeMs: startMs };
    }
    if (endMs > nowMs) {
      return { kind: 'end', timeMs: endMs };
    }
  }
  return null;
}

/** The end of civil twilight on the solar day that holds `timeMs`. */
export function findDuskMs({ lat, lon }: Coordinate, timeMs: number): number | null {
  return getTimes(new Date(timeMs), lat, lon).dusk?.getTime() ?? null;
}
