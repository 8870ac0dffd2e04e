import { createGroup } from '../../../dev/demo/apiUsers';
import { test as baseTest } from './fixtures';
import type { Phone } from './Phone';

/** Ann, the leader, and Ben: both sharing, each on an API process of their own. */
export const test = baseTest.extend<{ phones: { ann: Phone; ben: Phone } }>({
  async phones({ createAccount, openPhone }, provide) {
    const leader = await createAccount('Ann Lee');
    const member = await createAccount('Ben Ito');
    await createGroup('Elk camp', leader, [member]);
    const ann = await openPhone({ email: leader.email });
    const ben = await openPhone({ email: member.email });
    await provide({ ann, ben });
  },
});
