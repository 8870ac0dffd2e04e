import { createGroup } from '../../dev/demo/apiUsers';
import { findSeriousViolations, findSmallTargets } from './support/accessibility';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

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

test('a screen reader goes through the map from the header to the tabs', async ({ openPhone }) => {
  const phone = await openPhone({ scenario: 'demo' });
  await phone.openTab('Points');
  await phone.pressButton(/^Truck/);

  await expect(phone.page.locator('#root')).toMatchAriaSnapshot(`
    - button "Search the map"
    - button "Night mode"
    - button "Map layers"
    - button "Mark here"
    - heading "Truck"
    - button "Navigate"
    - tablist
  `);
});

/** Opens the Tools sheet, and returns each `transform` that it has until it rests. */
async function recordSheetTransforms({ page }: Phone): Promise<string[]> {
  const transforms = await page.evaluateHandle(() => {
    const values = new Set<string>();
    new MutationObserver(() => {
      const sheet = document.querySelector<HTMLElement>('[role=dialog] [style*=translateY]');
      if (sheet) {
        values.add(sheet.style.transform);
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return values;
  });
  const getTransforms = () => transforms.evaluate(values => [...values]);
  await page.getByRole('button', { name: 'Tools' }).click();
  await expect.poll(getTransforms).toContain('translateY(0px)');
  return getTransforms();
}

test('a sheet slides in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });

  expect((await recordSheetTransforms(phone)).length).toBeGreaterThan(1);
});

test('with reduced motion a sheet appears in its final position', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await recordSheetTransforms(phone)).toEqual(['translateY(0px)']);
});

test('both checks report a small button with no name', async ({ page }) => {
  await page.setContent('<div role="button" style="width: 47px; height: 48px"></div>');

  expect(await findSeriousViolations(page)).toContainEqual(
    expect.stringMatching(/^aria-command-name/),
  );
  expect(await findSmallTargets(page)).toEqual([': 47 × 48']);
});
