/** One activity of the app, with a record of what the app has confirmed to the user. */
export interface Workload {
  /** The range from which the fault's storage operation is drawn: a few steps' worth. */
  maxOperationCount: number;
  runStep(): Promise<void>;
  /** Asserts, after a restart, that everything confirmed is still there. */
  verifyState(): Promise<void>;
}
