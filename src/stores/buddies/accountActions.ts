import type { Services } from '../../interfaces/Services';
import { createApiClient } from '../../lib/apiClient';
import type { Schemas } from '../../lib/channelMessages';
import type { SessionState } from './accountStore';

type MagicLinkProof = Schemas['VerifyTokenRequest'] | Schemas['VerifyCodeRequest'];

/** Each asynchronous action rejects with an `ApiError`. */
export interface AccountActions {
  register(request: Schemas['RegisterRequest']): Promise<void>;
  signIn(credentials: { email: string; password: string }): Promise<void>;
  requestMagicLink(email: string): Promise<void>;
  /** A link never switches a signed-in phone to another account. */
  verifyMagicLink(proof: MagicLinkProof): Promise<'verified' | 'otherAccount'>;
  setPassword(password: string): Promise<void>;
  setDisplayName(displayName: string): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Takes effect on this device at once, with or without a connection. */
  signOut(options: { shouldHide: boolean }): void;
}

export function createAccountActions(
  services: Services,
  getState: () => SessionState,
  setState: (changes: Partial<SessionState>) => void,
): AccountActions {
  const callPublicApi = createApiClient(services);

  async function revokeSession(token: string, shouldHide: boolean): Promise<void> {
    if (shouldHide) {
      await callPublicApi(api => api.PUT('/sharing', { body: { groupId: null } }), { token });
    }
    await callPublicApi(api => api.POST('/auth/logout'), { token });
  }

  return {
    async register(body) {
      getState().startSession(await callPublicApi(api => api.POST('/auth/register', { body })));
    },
    async signIn({ email, password }) {
      const body = { username: email, password, scope: '' };
      const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
      getState().startSession(
        await callPublicApi(api => api.POST('/auth/login', { body, headers })),
      );
    },
    async requestMagicLink(email) {
      await callPublicApi(api => api.POST('/auth/magic', { body: { email } }));
    },
    async verifyMagicLink(body) {
      // With the current token, the server confirms the address and keeps the password.
      const { token, user, startSession } = getState();
      const session = await callPublicApi(api => api.POST('/auth/verify', { body }), {
        token: token ?? undefined,
      });
      if (token !== null && session.user.id !== user?.id) {
        return 'otherAccount';
      }
      startSession(session);
      setState({ verifiedAtMs: services.clock.getTimeMs() });
      return 'verified';
    },
    async setPassword(password) {
      await getState().callApi(api => api.PUT('/account/password', { body: { password } }));
      setState({ verifiedAtMs: null });
    },
    async setDisplayName(displayName) {
      const { callApi, setUser } = getState();
      setUser(await callApi(api => api.PATCH('/account', { body: { displayName } })));
    },
    async deleteAccount() {
      const { callApi, clearSession } = getState();
      await callApi(api => api.DELETE('/account'));
      clearSession();
    },
    signOut({ shouldHide }) {
      const { token, clearSession } = getState();
      clearSession();
      if (token !== null) {
        // Offline, the token is gone from this device all the same, and the user was warned.
        revokeSession(token, shouldHide).catch(() => undefined);
      }
    },
  };
}
