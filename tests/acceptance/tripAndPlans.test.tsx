import { screen, within } from '@testing-library/react-native';
import { createPlan } from '../support/createPlanPhone';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { addPoint } from '../support/records';
import { fillField, launchApp, openTab, pressButton, runAndSettle } from '../support/renderApp';

async function openTripCheck() {
  await openTab('Settings');
  await pressButton(/^Trip check/);
}

async function openPlans() {
  await openTab('Buddies');
  await pressButton(/^Shared plans/);
}

function getRow(check: string) {
  return within(screen.getByTestId(`check-${check}`));
}

describe('trip check', () => {
  test('a permission row passes after a return from the system settings', async () => {
    const { services } = await launchApp();
    services.permissions.setStatuses({ notifications: 'denied' });
    await openTripCheck();
    expect(getRow('notifications').getByRole('button', { name: 'Open settings' })).toBeVisible();

    await runAndSettle(() => services.appState.setForeground(false));
    services.permissions.setStatuses({ notifications: 'granted' });
    await runAndSettle(() => services.appState.setForeground(true));

    expect(getRow('notifications').getByLabelText('Ready')).toBeVisible();
  });

  test('signed out, only the account row asks for a sign-in', async () => {
    await launchApp();
    await openTripCheck();
    expect(getRow('account').getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(getRow('visibility').getByLabelText('Doesn’t apply')).toBeVisible();
  });
});

describe('shared plans', () => {
  test('picking all after a search picks only the matches', async () => {
    const { phone } = await launchBuddyApp();
    await runAndSettle(() => ['Rub 1', 'Rub 2', 'Truck'].map(name => addPoint(phone, { name })));
    await openPlans();
    await pressButton('Share a plan');

    await fillField('Search your spots', 'rub');
    await pressButton('Pick all 2');

    expect(screen.getByRole('button', { name: 'Share 2 items' })).toBeEnabled();
  });

  test('a full group is reported before anything is picked', async () => {
    const { phone, server } = await launchBuddyApp();
    server.handlers['GET /groups/:id/plans'] = () =>
      Array.from({ length: 50 }, (_, index) => createPlan({ id: `${index}` }));
    await runAndSettle(() => addPoint(phone));
    await openPlans();
    await pressButton('Share a plan');
    expect(screen.getByText(/limit of 50 plans/)).toBeVisible();
  });

  test('offline, the leader sees why a buddy’s plan does not open', async () => {
    const { broadcast, setOnline } = await launchBuddyApp();
    await broadcast('plans', { plans: [createPlan()] });
    await setOnline(false);
    await openPlans();
    await pressButton(/^Opening day/);
    expect(screen.getByText(/Open it once with signal/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Delete plan' })).toBeVisible();
  });
});
