/** Also true when the clock was set back, which would otherwise suspend the work until it caught up. */
export function hasElapsed(durationMs: number, sinceMs: number, nowMs: number): boolean {
  return nowMs - sinceMs >= durationMs || nowMs < sinceMs;
}
