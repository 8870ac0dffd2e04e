/** Ends a subscription or cancels a timer. */
export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Timers can stall while the app is in the background; fixes keep arriving. */
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
