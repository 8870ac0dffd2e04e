import { hasErrorCode } from '../../src/lib/apiError';
import { projectCoordinate } from '../../src/utils/geodesy';
import type { Mail } from '../stack/mailSink';
import { type ApiUser, createGroup, registerUser, signInUser } from './apiUsers';
import { DEMO_BUDDIES, DEMO_HUNTER, type TestAccount } from './demoAccounts';
import { DEMO_CENTER } from './demoArea';
import { startWalkingBuddy } from './walkingBuddy';

/** Where each of `DEMO_BUDDIES` walks: inside the first screen, and clear of the demo points. */
export const BUDDY_ANCHORS = [
  projectCoordinate(DEMO_CENTER, 310, 620),
  projectCoordinate(DEMO_CENTER, 5, 1000),
  projectCoordinate(DEMO_CENTER, 165, 450),
];

/** Creates what is missing of the demo's accounts and group, and starts the buddies walking. */
export async function seedDemoGroup(
  apiUrl: string,
  getMail: (recipient: string) => Mail[],
): Promise<void> {
  function signInOrRegister(account: TestAccount): Promise<ApiUser> {
    return signInUser(apiUrl, account.email).catch(error =>
      hasErrorCode(error, 'invalid_credentials')
        ? registerUser(apiUrl, account, getMail)
        : Promise.reject(error),
    );
  }

  const hunter = await signInOrRegister(DEMO_HUNTER);
  const buddies = await Promise.all(DEMO_BUDDIES.map(signInOrRegister));
  const { id: groupId } = await createGroup('Elk camp', hunter, buddies);
  for (const [index, buddy] of buddies.entries()) {
    await buddy.callApi(api => api.PUT('/sharing', { body: { groupId } }));
    startWalkingBuddy(buddy, groupId, BUDDY_ANCHORS[index] ?? DEMO_CENTER);
  }
}
