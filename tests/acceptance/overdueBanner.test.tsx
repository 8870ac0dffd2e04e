import { screen } from '@testing-library/react-native';
import { createMember, GROUP, USER } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { pressButton, relaunchApp } from '../support/renderApp';

async function launchWithCollapsedBanner() {
  const app = await launchBuddyApp({
    prepareServer: server => server.members.push(createMember('max', 'Max King')),
  });
  const { server, broadcast } = app;

  function markOverdue(userId: string) {
    const returnDeadline = new Date(server.getTimeMs()).toISOString();
    server.members = server.members.map(member =>
      member.userId === userId ? { ...member, returnDeadline, overdue: true } : member,
    );
    return broadcast('presence', { group: GROUP, members: server.members });
  }

  await markOverdue('jo');
  await pressButton('Minimize this alert');
  return { ...app, markOverdue };
}

test('a collapsed banner becomes a map chip that restores it', async () => {
  await launchWithCollapsedBanner();
  expect(screen.queryByText('Jo Ruiz is overdue')).toBeNull();

  await pressButton('Jo is overdue');

  expect(screen.getByText('Jo Ruiz is overdue')).toBeOnTheScreen();
});

test('a roster update leaves the banner collapsed', async () => {
  const { server, broadcast } = await launchWithCollapsedBanner();

  await broadcast('presence', { group: GROUP, members: server.members });

  expect(screen.queryByText('Jo Ruiz is overdue')).toBeNull();
});

test('a second overdue buddy restores the banner', async () => {
  const { markOverdue } = await launchWithCollapsedBanner();

  await markOverdue('max');

  expect(screen.getByText(/1 more overdue/)).toBeOnTheScreen();
});

test('a restart restores the banner', async () => {
  const { phone } = await launchWithCollapsedBanner();

  await relaunchApp(phone);

  expect(screen.getByText('Jo Ruiz is overdue')).toBeOnTheScreen();
});

test('the user’s own banner stays when the buddies’ banner collapses', async () => {
  const { markOverdue } = await launchWithCollapsedBanner();
  await markOverdue(USER.id);

  await pressButton('Minimize this alert');

  expect(screen.getByText('You’re overdue')).toBeOnTheScreen();
});
