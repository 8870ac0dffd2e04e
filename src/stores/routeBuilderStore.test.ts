import { createTestPhone, flushPromises } from '../../tests/support/createTestPhone';
import {
  createLine,
  createStraightRoute,
  type Offset,
  toCoordinate,
} from '../../tests/support/guidanceFixtures';
import { createRouterStub } from '../../tests/support/routerStub';
import type { Route } from '../domain/route';
import { createWaypoint } from '../domain/routeDraft';
import { joinLegs } from '../domain/routeLegs';
import { createRouteBuilderStore } from './routeBuilderStore';

async function openBuilder(
  offsets: Offset[],
  { isOnline = true, route = null as Route | null } = {},
) {
  const { requests, transport } = createRouterStub();
  const phone = await createTestPhone({ transport, state: { isOnline } });
  const store = createRouteBuilderStore(phone.services, phone.stores, route);
  const { editDraft } = store.getState();
  offsets.forEach(offset =>
    editDraft({ type: 'append', waypoint: createWaypoint(toCoordinate(offset)) }),
  );
  await flushPromises();

  async function getLegs() {
    await flushPromises();
    return store.getState().legs;
  }
  return { phone, store, requests, editDraft, getLegs };
}

const DIAGONAL: Offset[] = [
  [0, 0],
  [300, 400],
];

test('a leg takes the shape of the trail that the server returns', async () => {
  const { requests, getLegs } = await openBuilder(DIAGONAL);
  requests[0]!.answerWithTrail();

  expect(await getLegs()).toMatchObject([
    {
      isFallback: false,
      isPending: false,
      geometry: [toCoordinate([0, 0]), { lon: -110 }, toCoordinate([300, 400])],
    },
  ]);
});

test('appending a waypoint requests only the new leg', async () => {
  const { requests } = await openBuilder([...DIAGONAL, [0, 800], [0, 900]]);

  expect(requests).toHaveLength(3);
});

test('a late answer does not overwrite a newer edit', async () => {
  const { requests, editDraft, getLegs } = await openBuilder(DIAGONAL);
  editDraft({ type: 'move', index: 1, coordinate: toCoordinate([-200, 100]) });
  await flushPromises();
  requests[1]!.answerWithTrail();
  const legsAfterEdit = await getLegs();

  requests[0]!.answerWithTrail();

  expect(await getLegs()).toEqual(legsAfterEdit);
  expect(legsAfterEdit[0]!.geometry.at(-1)).toMatchObject(toCoordinate([-200, 100]));
});

test('an answer that arrives after snapping was turned off leaves the leg straight', async () => {
  const { requests, editDraft, getLegs } = await openBuilder(DIAGONAL);
  editDraft({ type: 'setSnapped', snapped: false });

  requests[0]!.answerWithTrail();

  expect(await getLegs()).toMatchObject([{ isFallback: false, geometry: { length: 2 } }]);
});

test.each([
  ['no_trail_nearby', 'noTrailNearby'],
  ['not_connected', 'notConnected'],
] as const)(
  'a leg unsnapped for %s is a fallback with its reason',
  async (reason, fallbackReason) => {
    const { requests, getLegs } = await openBuilder(DIAGONAL);
    requests[0]!.answerStraight(reason);

    expect(await getLegs()).toMatchObject([{ isFallback: true, fallbackReason }]);
  },
);

test.each([
  [422, 'leg_too_long', 'tooLong'],
  [429, 'rate_limited', 'unavailable'],
])('a %d %s refusal gives a straight leg', async (status, errorCode, fallbackReason) => {
  const { requests, getLegs } = await openBuilder(DIAGONAL);
  requests[0]!.refuse(status, errorCode);

  expect(await getLegs()).toMatchObject([{ isFallback: true, isPending: false, fallbackReason }]);
});

test('a leg that timed out after 10 s is snapped by a retry', async () => {
  const { phone, store, requests, getLegs } = await openBuilder(DIAGONAL);
  phone.clock.advanceTime(10_000);
  expect(await getLegs()).toMatchObject([{ fallbackReason: 'unavailable' }]);

  store.getState().retrySnapping();
  await flushPromises();
  requests[1]!.answerWithTrail();

  expect(await getLegs()).toMatchObject([{ isFallback: false }]);
});

test('offline, a leg is straight at once and nothing is requested', async () => {
  const { requests, getLegs } = await openBuilder(DIAGONAL, { isOnline: false });

  expect(await getLegs()).toMatchObject([{ isPending: false, fallbackReason: 'offline' }]);
  expect(requests).toEqual([]);
});

test('undo restores a removed waypoint and its snapped leg without a request', async () => {
  const { requests, editDraft, getLegs } = await openBuilder(DIAGONAL);
  requests[0]!.answerWithTrail();
  const snappedLegs = await getLegs();

  editDraft({ type: 'remove', index: 1 });
  editDraft({ type: 'undo' });

  expect(await getLegs()).toEqual(snappedLegs);
  expect(requests).toHaveLength(1);
});

test('editing an imported route keeps the shape of the legs that were not touched', async () => {
  const geometry = createLine([
    [0, 0],
    [0, 400],
    [300, 400],
  ]);
  const ends = [geometry[0]!, geometry.at(-1)!].map(end => createWaypoint(end));
  const route = createStraightRoute(DIAGONAL, joinLegs(ends, [{ geometry, isFallback: false }]));

  const { getLegs } = await openBuilder([[600, 400]], { route });

  expect(await getLegs()).toMatchObject([{ geometry }, { geometry: { length: 2 } }]);
});
