import { ACCESSIBLE, setGenericPassword } from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
  };
});

beforeEach(() => tokenStorage.writeToken('token'));

test('a written token is read back', async () => {
  expect(await tokenStorage.readToken()).toBe('token');
});

test('a deleted token reads as null', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token can be read while the phone is locked', () => {
  expect(jest.mocked(setGenericPassword).mock.lastCall![2]).toMatchObject({
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a refused write rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('token')).rejects.toThrow('returned false');
});
