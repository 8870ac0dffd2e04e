import type { CrashReporter } from '../src/interfaces/CrashReporter';

export interface FakeCrashReporter extends CrashReporter {
  getReportedErrors(): unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {
    reportError: error => errors.push(error),
    getReportedErrors: () => [...errors],
  };
}
