import { type CallApi, createApiClient } from '../../src/lib/apiClient';
import type { components } from '../../src/lib/apiSchema';
import { clock } from '../../src/platform/clock';
import type { Mail } from '../stack/mailSink';
import { waitFor } from '../stack/waitFor';
import { TEST_PASSWORD, type TestAccount } from './demoAccounts';

type Schemas = components['schemas'];

/** A signed-in account that a script drives through the public API. */
export interface ApiUser extends TestAccount {
  id: string;
  token: string;
  apiUrl: string;
  callApi: CallApi;
}

const TIMEOUT_MS = 60_000;

function createClient(apiUrl: string, token?: string): CallApi {
  const services = { clock, config: { apiUrl }, network: { fetch } };
  const callApi = createApiClient(services as Parameters<typeof createApiClient>[0]);
  return sendRequest => callApi(sendRequest, { token, timeoutMs: TIMEOUT_MS });
}

function createUser(
  apiUrl: string,
  { access_token: token, user }: Schemas['TokenResponse'],
): ApiUser {
  return { ...user, token, apiUrl, callApi: createClient(apiUrl, token) };
}

export async function signInUser(apiUrl: string, email: string): Promise<ApiUser> {
  const body = { username: email, password: TEST_PASSWORD, scope: '' };
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return createUser(
    apiUrl,
    await createClient(apiUrl)(api => api.POST('/auth/login', { body, headers })),
  );
}

export async function registerUnconfirmedUser(
  apiUrl: string,
  account: TestAccount,
): Promise<ApiUser> {
  const body = { ...account, password: TEST_PASSWORD };
  return createUser(
    apiUrl,
    await createClient(apiUrl)(api => api.POST('/auth/register', { body })),
  );
}

/** Registers the account, and confirms its address with the link that the mail sink receives. */
export async function registerUser(
  apiUrl: string,
  account: TestAccount,
  getMail: (recipient: string) => Mail[],
): Promise<ApiUser> {
  const { callApi } = await registerUnconfirmedUser(apiUrl, account);
  const token = await waitFor(
    `the confirmation email to ${account.email}`,
    () => getMail(account.email)[0]?.text.match(/token=(\S+)/)?.[1],
  );
  return createUser(apiUrl, await callApi(api => api.POST('/auth/verify', { body: { token } })));
}

/** Creates the group unless `leader` already has one of that name, and joins each member to it. */
export async function createGroup(
  name: string,
  leader: ApiUser,
  members: ApiUser[],
): Promise<Schemas['GroupInfo']> {
  const groups = await leader.callApi(api => api.GET('/groups'));
  const group =
    groups.find(other => other.name === name) ??
    (await leader.callApi(api => api.POST('/groups', { body: { name } })));
  for (const member of members) {
    await member.callApi(api => api.POST('/groups/join', { body: { joinCode: group.joinCode } }));
  }
  return group;
}
