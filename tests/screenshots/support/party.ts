import { type ApiUser, createGroup } from '../../../dev/demo/apiUsers';
import { BUDDY_ANCHORS } from '../../../dev/demo/seedDemoGroup';
import { DEMO_BUDDIES, DEMO_HUNTER } from '../../../dev/demo/demoAccounts';
import { startWalkingBuddy } from '../../../dev/demo/walkingBuddy';
import { test as baseTest } from '../../e2e/support/fixtures';
import type { Phone } from '../../e2e/support/Phone';

interface Party {
  phone: Phone;
  groupId: string;
  buddies: ApiUser[];
}

/** `party` is the demo with accounts of its own, so that topics can run side by side. */
export const test = baseTest.extend<{ party: Party }>({
  async party({ createAccount, openPhone }, provide) {
    const hunter = await createAccount(DEMO_HUNTER.displayName);
    const buddies = await Promise.all(
      DEMO_BUDDIES.map(({ displayName }) => createAccount(displayName)),
    );
    const { id: groupId } = await createGroup('Elk camp', hunter, buddies);
    for (const [index, buddy] of buddies.entries()) {
      await buddy.callApi(api => api.PUT('/sharing', { body: { groupId } }));
      startWalkingBuddy(buddy, groupId, BUDDY_ANCHORS[index]!);
    }
    const phone = await openPhone({ scenario: 'demo', email: hunter.email });
    await phone.page.getByText('3 of 3 visible').waitFor();
    await provide({ phone, groupId, buddies });
  },
});
