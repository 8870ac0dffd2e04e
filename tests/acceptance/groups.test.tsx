import { screen } from '@testing-library/react-native';
import { GROUP, OTHER_GROUP, USER } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { fillField, openTab, pressButton, pressDialogButton } from '../support/renderApp';

async function openGroupSettings(options?: Parameters<typeof launchBuddyApp>[0]) {
  const app = await launchBuddyApp(options);
  await openTab('Buddies');
  await pressButton(/Manage groups/);
  return app;
}

async function renameGroup(name: string) {
  await pressButton(/Rename group/);
  await fillField('Group name', name);
  await pressDialogButton('Save');
}

async function leaveGroup() {
  await pressButton(/Leave group/);
  await pressDialogButton('Leave');
}

test('the leader renames the group', async () => {
  const { server } = await openGroupSettings();
  server.handlers['PATCH /groups/:id'] = ({ name }) => ({ ...GROUP, name });

  await renameGroup(' Second rifle ');

  expect(server.listRequestBodies('PATCH /groups/:id')).toEqual([{ name: 'Second rifle' }]);
  expect(screen.getByText('Second rifle')).toBeOnTheScreen();
});

test('a rename with no signal names the cause and keeps what was typed', async () => {
  const { setOnline } = await openGroupSettings();
  await setOnline(false);

  await renameGroup('Second rifle');

  expect(screen.getByText(/^Can’t reach server\. Check your signal/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Second rifle')).toBeOnTheScreen();
});

test('the leader replaces the join code', async () => {
  const { server } = await openGroupSettings();
  server.handlers['POST /groups/:id/join-code'] = () => ({ ...GROUP, joinCode: 'X9Y8Z7' });

  await pressButton(/Replace the code/);
  await pressDialogButton('Replace');

  expect(screen.getByRole('button', { name: /^Share the join code X9Y.?8Z7/ })).toBeOnTheScreen();
});

test('a member who is not the leader cannot rename, replace the code or remove', async () => {
  await openGroupSettings({ prepareServer: server => (server.groups = [OTHER_GROUP]) });

  expect(screen.getByRole('button', { name: /Leave group/ })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Rename|Replace|Remove/ })).toEqual([]);
});

test('leaving the group ends the sharing', async () => {
  const { server, advanceSeconds } = await openGroupSettings({ stage: 'sharing' });

  await leaveGroup();
  await advanceSeconds(2, {});

  expect(server.listRequestBodies('DELETE /groups/:id/membership')).toHaveLength(1);
  expect(server.listFrames('position')).toEqual([]);
  expect(screen.getByText('No group yet')).toBeOnTheScreen();
});

test('leaving one of two groups does not start sharing with the other', async () => {
  const { server, advanceSeconds } = await openGroupSettings({
    stage: 'sharing',
    prepareServer: scriptedServer => (scriptedServer.groups = [OTHER_GROUP, GROUP]),
  });

  await leaveGroup();
  await advanceSeconds(2, {});

  expect(screen.getByText(OTHER_GROUP.name)).toBeOnTheScreen();
  expect(server.listFrames('position')).toEqual([]);
});

test('the hunter changes the name that buddies see', async () => {
  const { server } = await launchBuddyApp();
  server.handlers['PATCH /account'] = ({ displayName }) => ({ ...USER, displayName });
  await openTab('Settings');
  await pressButton(/Alex Moss/);

  await pressButton(/Change your name/);
  await fillField('Your name', 'Al Moss');
  await pressDialogButton('Save');

  expect(screen.getByText('Al Moss')).toBeOnTheScreen();
});

test('while the groups cannot be loaded, Buddies does not claim that there are none', async () => {
  await launchBuddyApp({
    prepareServer: server => {
      server.handlers['GET /groups'] = () => {
        throw new TypeError('Network request failed');
      };
    },
  });

  await openTab('Buddies');

  expect(screen.getByText('Can’t reach server, retrying')).toBeOnTheScreen();
  expect(screen.queryByText('No group yet')).toBeNull();
});
