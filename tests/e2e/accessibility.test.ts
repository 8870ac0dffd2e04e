import { createGroup } from '../../dev/demo/apiUsers';
import { findSeriousViolations, findSmallTargets } from './support/accessibility';
import { expect, test } from './support/fixtures';

const TAB_NAMES = ['Map', 'Points', 'Routes & Tracks', 'Buddies', 'Settings'];

test('no tab has a serious axe violation or a small touch target', async ({
  createAccount,
  openPhone,
}) => {
  const [ann, ben] = await Promise.all([createAccount('Ann Lee'), createAccount('Ben Ito')]);
  await createGroup('Elk camp', ann, [ben]);
  const phone = await openPhone({ scenario: 'demo', email: ann.email, frame: 'smallPhone' });

  for (const tabName of TAB_NAMES) {
    await phone.openTab(tabName);
    expect.soft(await findSeriousViolations(phone.page), tabName).toEqual([]);
    expect.soft(await findSmallTargets(phone.page), tabName).toEqual([]);
  }
});

test('both checks report a small button with no name', async ({ page }) => {
  await page.setContent('<div role="button" style="width: 47px; height: 48px"></div>');

  expect(await findSeriousViolations(page)).toContainEqual(
    expect.stringMatching(/^aria-command-name/),
  );
  expect(await findSmallTargets(page)).toEqual([': 47 × 48']);
});
