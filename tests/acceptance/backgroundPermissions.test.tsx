import { screen } from '@testing-library/react-native';
import { createPhoneState } from '../../dev/phoneState';
import { launchApp, openTab, pressButton, pressByRole, runAndSettle } from '../support/renderApp';

async function launchWithUse(use, statuses = {}) {
  const permissions = { ...createPhoneState().permissions, ...statuses };
  const phone = await launchApp({ isSubscriber: true, state: { permissions } });
  await setUse(phone, use, true);
  return phone;
}

function setUse(phone, use, isActive) {
  return runAndSettle(() => phone.stores.location.getState().setUse(use, isActive));
}

test('nothing is asked before an activity needs it', async () => {
  const permissions = { ...createPhoneState().permissions, backgroundLocation: 'undetermined' };

  await launchApp({ state: { permissions } });

  expect(screen.queryByText('Keep going in your pocket?')).toBeNull();
});

test('the first recording explains, then asks for, background location and notifications', async () => {
  const phone = await launchWithUse('recording', {
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
  });
  expect(screen.getByText('Keep going in your pocket?')).toBeOnTheScreen();
  await pressButton('Continue');
  expect(screen.getByText('Allow notifications?')).toBeOnTheScreen();
  await pressButton('Continue');

  expect(phone.services.permissions.getRequestedNames()).toEqual([
    'backgroundLocation',
    'notifications',
  ]);
  expect(phone.services.foregroundService.getNotification()?.body).toBe('Recording a track');
});

test.each(['denied', 'undetermined'])(
  'a refusal that leaves the permission %s tells the user what will stop',
  async answer => {
    const phone = await launchWithUse('recording', { backgroundLocation: 'undetermined' });
    phone.services.permissions.setPromptAnswer('backgroundLocation', answer);

    await pressButton('Continue');

    expect(screen.getByText('Keep Ridgetine open')).toBeOnTheScreen();
    expect(screen.getByText('Your track isn’t recorded.')).toBeOnTheScreen();
  },
);

test('the warning links to the system settings', async () => {
  const phone = await launchWithUse('recording', { backgroundLocation: 'denied' });

  await pressButton('Open settings');

  expect(phone.services.permissions.getSettingsOpenCount()).toBe(1);
});

test('a dismissed warning returns only for another activity', async () => {
  const phone = await launchWithUse('navigation', { backgroundLocation: 'denied' });
  await pressButton('OK');
  await setUse(phone, 'navigation', false);
  await setUse(phone, 'navigation', true);
  expect(screen.queryByText('Keep Ridgetine open')).toBeNull();

  await setUse(phone, 'group', true);

  expect(screen.getByText(/an SOS won’t reach you/)).toBeOnTheScreen();
});

test('a permission revoked in the system settings is reported on return', async () => {
  const { services } = await launchWithUse('recording');

  await runAndSettle(() => services.appState.setForeground(false));
  services.permissions.setStatuses({ backgroundLocation: 'denied' });
  await runAndSettle(() => services.appState.setForeground(true));

  expect(screen.getByText('Keep Ridgetine open')).toBeOnTheScreen();
});

test('a group member with notifications off is warned about an SOS', async () => {
  await launchWithUse('group', { notifications: 'denied' });

  expect(screen.getByText('You could miss an SOS')).toBeOnTheScreen();
});

test('turning Background tracking off says what stops, and can be undone there', async () => {
  const phone = await launchWithUse('recording');
  await openTab('Settings');

  await pressByRole('switch', /^Background tracking/);
  expect(screen.getByText('Your track isn’t recorded.')).toBeOnTheScreen();
  await pressButton('Turn on');

  expect(phone.services.foregroundService.getNotification()).not.toBeNull();
});
