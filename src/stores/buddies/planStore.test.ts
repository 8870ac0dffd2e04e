import { GROUP, USER } from '../../../tests/support/buddyRecords';
import { createPlan, createPlanPhone } from '../../../tests/support/createPlanPhone';
import { createStraightRoute } from '../../../tests/support/guidanceFixtures';
import { addPoint } from '../../../tests/support/records';
import { addRoute, NORTHWARD_OFFSETS } from '../../../tests/support/routeRecords';
import { findReplacedPlan, getPlanStatus, MAX_PLAN_BYTES } from '../../domain/sharedPlan';

describe('sharing', () => {
  test('uploads only the picked items, as multipart UTF-8', async () => {
    const { phone, sharePlan, uploads } = await createPlanPhone();
    const { id } = addPoint(phone, { name: 'Cañón <stand> 🦌' });
    addPoint(phone, { name: 'Secret wallow' });

    const gpx = await sharePlan([{ kind: 'point', id }], 'Bob’s "plan"');

    expect(uploads[0]?.name).toBe('Bob’s "plan"');
    expect(gpx).toContain('Cañón &lt;stand&gt; 🦌');
    expect(gpx).not.toContain('Secret wallow');
  });

  test('omits the name and id of an unpicked point on a picked route', async () => {
    const { phone, sharePlan } = await createPlanPhone();
    const pointId = addPoint(phone, { name: 'Secret wallow' }).id;
    const waypoints = createStraightRoute(NORTHWARD_OFFSETS).waypoints.map(waypoint => ({
      ...waypoint,
      pointId,
    }));
    const id = addRoute(phone, NORTHWARD_OFFSETS, { waypoints });

    const gpx = await sharePlan([{ kind: 'route', id }]);

    expect(gpx).toContain('<rte>');
    expect(gpx).not.toMatch(/Secret wallow|pointId/);
  });

  test('refuses a file over the limit in bytes without uploading it', async () => {
    const { phone, sharePlan, uploads } = await createPlanPhone();
    const { id } = addPoint(phone, { notes: 'ñ'.repeat(MAX_PLAN_BYTES / 2) });

    await expect(sharePlan([{ kind: 'point', id }])).rejects.toMatchObject({
      errorCode: 'payload_too_large',
    });
    expect(uploads).toEqual([]);
  });

  test('a name replaces only the sender’s own plan, whatever its spacing', () => {
    const plans = [createPlan()];
    expect(findReplacedPlan(plans, ' Opening  day ', 'jo')).toBe(plans[0]);
    expect(findReplacedPlan(plans, 'Opening day', USER.id)).toBeUndefined();
  });
});

describe('announcements', () => {
  test('a buddy’s plan shows a notice in the foreground', async () => {
    const { phone, broadcast } = await createPlanPhone();
    await broadcast('plans', { plans: [createPlan()] });
    expect(phone.stores.notices.getState().text).toContain('Jo Ruiz shared “Opening day”');
  });

  test('a new version raises a silent notification in the background', async () => {
    const { phone, broadcast } = await createPlanPhone();
    await broadcast('plans', { plans: [createPlan()] });
    phone.services.appState.setForeground(false);

    await broadcast('plans', { plans: [createPlan({ version: 2 })] });

    expect(phone.services.notifications.getShownNotifications()).toMatchObject([
      { title: 'Jo Ruiz updated “Opening day”', priority: 'silent' },
    ]);
  });

  test('neither a known plan nor an own plan is announced', async () => {
    const { phone, broadcast } = await createPlanPhone();
    await broadcast('plans', { plans: [createPlan()] });
    phone.stores.notices.getState().dismissNotice();

    await broadcast('plans', { plans: [createPlan({ id: 'own', userId: USER.id }), createPlan()] });

    expect(phone.stores.notices.getState().text).toBeNull();
  });
});

describe('the list', () => {
  test('is available after a restart offline', async () => {
    const { phone, broadcast, listPlans, setOnline } = await createPlanPhone();
    await broadcast('plans', { plans: [createPlan()] });
    await setOnline(false);
    await phone.restartApp();
    expect(listPlans()).toEqual([createPlan()]);
  });

  test('is deleted with the group', async () => {
    const { phone, broadcast, listPlans } = await createPlanPhone();
    await broadcast('plans', { plans: [createPlan()] });
    phone.stores.groups.getState().forgetGroup(GROUP.id);
    expect(listPlans()).toEqual([]);
  });

  test.each([
    ['new', {}, {}],
    ['notAdded', { opener: 2 }, {}],
    ['updateAvailable', { opener: 2 }, { opener: 1 }],
    ['added', { opener: 2 }, { opener: 2 }],
  ])('marks version 2 as %s', (expected, seenVersions, addedVersions) => {
    const plan = createPlan({ version: 2 });
    expect(getPlanStatus(plan, { seenVersions, addedVersions }, USER.id)).toBe(expected);
  });
});
