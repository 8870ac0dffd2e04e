import { createAlert, createPosition, USER } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { flushPromises } from '../../../tests/support/createTestPhone';
import { DAY_MS, HOUR_MS } from '../../utils/formatTime';

test('the token is renewed at the first launch after a day', async () => {
  const { phone, server } = await createBuddyPhone();
  server.token = 'token-2';

  await phone.restartApp(HOUR_MS);
  expect(phone.state.token).toBe('token-1');

  await phone.restartApp(DAY_MS);
  expect(phone.state.token).toBe('token-2');
});

test('a token that the keychain kept from an earlier install is not used', async () => {
  const { phone } = await createBuddyPhone({ stage: 'signedOut', state: { token: 'leftover' } });

  expect(phone.stores.account.getState()).toMatchObject({ token: null, isLoading: false });
});

test('a magic link of another account does not switch a signed-in phone', async () => {
  const { phone, server } = await createBuddyPhone();
  server.user = { ...USER, id: 'jo' };

  const outcome = await phone.stores.account.getState().verifyMagicLink({ token: 'link' });

  expect(outcome).toBe('otherAccount');
  expect(phone.stores.account.getState().user).toEqual(USER);
});

test('signing out hides the hunter, then revokes the token', async () => {
  const { phone, server } = await createBuddyPhone({ stage: 'sharing' });

  phone.stores.account.getState().signOut({ shouldHide: true });
  await flushPromises();

  expect(server.requests).toMatchObject([
    { route: 'PUT /sharing', body: { groupId: null } },
    { route: 'POST /auth/logout' },
  ]);
});

test('signing out leaves no buddy, position or alert in the database', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();
  await broadcast('position', createPosition(server.getTimeMs()));
  await broadcast('sos', createAlert(server.getTimeMs()));
  const readRows = () =>
    JSON.stringify(
      ['group_members', 'outbox', 'stored_values'].map(table =>
        phone.services.database.selectRows(`SELECT * FROM ${table}`),
      ),
    );
  expect(readRows()).toContain('Jo Ruiz');

  phone.stores.account.getState().signOut({ shouldHide: false });

  expect(readRows()).not.toMatch(/Jo Ruiz|Elk camp|Alex|45\.0/);
});
