import { AccessibilityInfo } from 'react-native';
import { createAlert } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { ORIGIN } from '../support/records';
import { fillField, launchApp, pressButton, runAndSettle } from '../support/renderApp';

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

test('a buddy’s SOS is spoken once, while its age goes on changing', async () => {
  const { server, broadcast, advanceSeconds } = await launchBuddyApp({ stage: 'sharing' });

  server.alerts = [createAlert(server.getTimeMs())];
  await broadcast('sos', server.alerts[0]!);
  await advanceSeconds(90, {});

  expect(getAnnouncements().filter(text => /needs help/.test(text))).toHaveLength(1);
});

test('a field’s error is spoken', async () => {
  const phone = await launchApp();
  await runAndSettle(() => phone.mapRenderer.getMap().longPress(ORIGIN));

  await fillField('Name', '');
  await pressButton('Save');

  expect(getAnnouncements()).toContain('Enter a name.');
});

test('a notice is spoken', async () => {
  const phone = await launchApp();
  await runAndSettle(() => phone.emitFix({ ...ORIGIN, accuracyM: 1500 }));

  await pressButton('Mark here');

  expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Your position may be/));
});
