import { createShortNameGetter } from './shortName';

const MEMBERS = ['Ben Ortiz', 'Ben Meyer', 'Jo Rivera'].map(displayName => ({
  userId: displayName,
  displayName,
}));

test('only members who share a first name get their whole name', () => {
  expect(MEMBERS.map(createShortNameGetter(MEMBERS))).toEqual(['Ben Ortiz', 'Ben Meyer', 'Jo']);
});

test("a hunter of another group is told apart from a member's first name", () => {
  const getShortName = createShortNameGetter(MEMBERS);
  expect(getShortName({ userId: 'other', displayName: 'Jo Kim' })).toBe('Jo Kim');
});
