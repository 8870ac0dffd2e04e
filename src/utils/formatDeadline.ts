import { formatClockTime } from './formatTime';

/** "6:30 PM" on the day of `nowMs`, and "Sun 6:30 PM" on any other. */
export function formatDeadline(deadlineMs: number, nowMs: number): string {
  const deadline = new Date(deadlineMs);
  const time = formatClockTime(deadlineMs);
  return deadline.toDateString() === new Date(nowMs).toDateString()
    ? time
    : `${deadline.toLocaleDateString('en-US', { weekday: 'short' })} ${time}`;
}
