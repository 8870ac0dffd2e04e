export interface TestAccount {
  email: string;
  displayName: string;
}

/** The password of every demo and test account. */
export const TEST_PASSWORD = 'schultz-pass-demo';

export const DEMO_HUNTER: TestAccount = { email: 'alex@example.com', displayName: 'Alex Carter' };

export const DEMO_BUDDIES: TestAccount[] = [
  { email: 'jo@example.com', displayName: 'Jo Rivera' },
  { email: 'max@example.com', displayName: 'Max Keller' },
  { email: 'sam@example.com', displayName: 'Sam Okafor' },
];
