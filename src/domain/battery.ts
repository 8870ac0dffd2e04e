export const LOW_BATTERY_PERCENT = 20;
export const CRITICAL_BATTERY_PERCENT = 5;

/** Rounded, because the platforms report a 32-bit `level`: 20% arrives as 0.200000003. */
export function toBatteryPercent(level: number): number {
  return Math.round(level * 100);
}

export function isBatteryAtMost(percent: number, level: number | null): boolean {
  return level !== null && toBatteryPercent(level) <= percent;
}
