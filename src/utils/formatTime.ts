import type { Measurement } from './formatDistance';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "14 min", "1 h 42 min" */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  const hours = `${Math.floor(minuteCount / 60)} h`;
  return minuteCount % 60 === 0 ? hours : `${hours} ${minuteCount % 60} min`;
}

/** `{ value: '14', unit: 'min' }`, `{ value: '1:42', unit: 'h' }` */
export function measureDuration(durationMs: number): Measurement {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  const minutes = String(minuteCount % 60);
  return minuteCount < 60
    ? { value: minutes, unit: 'min' }
    : { value: `${Math.floor(minuteCount / 60)}:${minutes.padStart(2, '0')}`, unit: 'h' };
}

/** "12 s", "8 min", "3 h", "2 d" */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s`;
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min`;
  }
  return ageMs < 2 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} h`
    : `${Math.floor(ageMs / DAY_MS)} d`;
}

/** "0:48:12" */
export function formatElapsedTime(elapsedMs: number): string {
  const secondCount = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const minutes = String(Math.floor(secondCount / 60) % 60).padStart(2, '0');
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 3600)}:${minutes}:${seconds}`;
}

/** "6:30 PM", in the device's time zone. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' });
}

/** "Nov 1, 2026", in the device's time zone. */
export function formatDate(timeMs: number): string {
  return new Date(timeMs).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}

/** "Sun, Nov 1", in the device's time zone. */
export function formatDay(timeMs: number): string {
  return new Date(timeMs).toLocaleDateString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
}

/** "Sun, Nov 1, 6:30 PM", in the device's time zone. */
export function formatDayAndTime(timeMs: number): string {
  return `${formatDay(timeMs)}, ${formatClockTime(timeMs)}`;
}
