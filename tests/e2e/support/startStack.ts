import { startTestStack } from './testStack';

/** Playwright's global set-up: one stack serves the whole run. */
export default async function startStack(): Promise<() => Promise<void>> {
  const { stop, ...addresses } = await startTestStack();
  process.env.E2E_STACK = JSON.stringify(addresses);
  return stop;
}
