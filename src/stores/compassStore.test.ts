import { createTestPhone } from '../../tests/support/createTestPhone';
import { ORIGIN } from '../../tests/support/records';

async function createPhoneFacing(trueHeadingDeg: number) {
  const phone = await createTestPhone();
  phone.emitFix(ORIGIN);
  phone.services.compass.emitHeading(
    trueHeadingDeg - phone.stores.compass.getState().declinationDeg,
  );
  return phone;
}

test('at rest the heading stays with the compass, whatever the course', async () => {
  const phone = await createPhoneFacing(45);
  const headingsDeg = [10, 200, 95].map(courseDeg => {
    phone.emitFix({ ...ORIGIN, speedMps: 0.1, courseDeg });
    return phone.stores.compass.getState().headingDeg;
  });
  expect(headingsDeg).toEqual([45, 45, 45]);
});

test('on the move the heading is the GPS course', async () => {
  const phone = await createPhoneFacing(45);
  phone.emitFix({ ...ORIGIN, speedMps: 1.3, courseDeg: 200 });
  expect(phone.stores.compass.getState().headingDeg).toBe(200);
});

test('the compass is off in the background', async () => {
  const phone = await createPhoneFacing(45);
  phone.services.appState.setForeground(false);
  expect(phone.services.compass.getWatcherCount()).toBe(0);
});
