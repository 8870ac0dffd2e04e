import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../interfaces/Services';
import { createApiClient, type CallApi } from '../../lib/apiClient';
import { ApiError, hasErrorCode } from '../../lib/apiError';
import type { Schemas } from '../../lib/channelMessages';
import { createStoredValue } from '../../offline/storedValueRepository';
import { DAY_MS } from '../../utils/formatTime';
import { hasElapsed } from '../../utils/hasElapsed';
import type { DeviceStore } from '../deviceStore';
import type { NoticeStore } from '../noticeStore';
import { createAccountActions, type AccountActions } from './accountActions';

const TOKEN_RENEWAL_INTERVAL_MS = DAY_MS;
const SIGN_IN_LINK_PATTERN = /^ridgetine:\/\/sign-in\/?\?token=([\w-]+)/;

export type User = Schemas['Account'];

export interface SessionState {
  /** Kept after the token is rejected, so that an unsent SOS and the last positions are too. */
  user: User | null;
  token: string | null;
  /** True until the keychain has answered. */
  isLoading: boolean;
  /** The token of a sign-in link that opened the app and has yet to be verified. */
  linkToken: string | null;
  /** When a link or a code was last verified in this launch. */
  verifiedAtMs: number | null;
  clearLinkToken(): void;
  /** Sends the bearer token, and drops it when the server rejects it. */
  callApi: CallApi;
  startSession(session: Schemas['TokenResponse']): void;
  /** Ends the session on this device. The other stores then clear the user's data. */
  clearSession(): void;
  rejectToken(token: string): void;
  setUser(user: User): void;
}

export type AccountState = SessionState & AccountActions;
export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(
  services: Services,
  { device, notices }: { device: DeviceStore; notices: NoticeStore },
): AccountStore {
  const { clock, crashReporter, database, links, tokenStorage } = services;
  const { attemptSave } = notices.getState();
  const callApi = createApiClient(services);
  const storedUser = createStoredValue<User>(database, 'user');
  const storedIssueTime = createStoredValue<number>(database, 'tokenIssuedAtMs');

  const store = createStore<AccountState>((set, get) => ({
    ...createAccountActions(services, get, set),
    user: storedUser.read(),
    token: null,
    isLoading: true,
    linkToken: null,
    verifiedAtMs: null,
    clearLinkToken: () => set({ linkToken: null }),
    async callApi(sendRequest, options) {
      const { token } = get();
      if (token === null) {
        throw new ApiError('invalid_token');
      }
      try {
        return await callApi(sendRequest, { ...options, token });
      } catch (error) {
        if (hasErrorCode(error, 'invalid_token')) {
          get().rejectToken(token);
        }
        throw error;
      }
    },
    startSession({ access_token: token, user }) {
      attemptSave(() => storedIssueTime.write(clock.getTimeMs()));
      tokenStorage.writeToken(token).catch(crashReporter.reportError);
      // The user goes first, so that another account's data is cleared before the token is used.
      get().setUser(user);
      set({ token, isLoading: false });
    },
    clearSession() {
      attemptSave(() => storedUser.remove());
      deleteToken();
      set({ user: null, verifiedAtMs: null });
    },
    rejectToken(token) {
      if (token === get().token) {
        deleteToken();
      }
    },
    setUser(user) {
      attemptSave(() => storedUser.write(user));
      set({ user });
    },
  }));

  function deleteToken(): void {
    tokenStorage.deleteToken().catch(crashReporter.reportError);
    store.setState({ token: null });
  }

  async function loadToken(): Promise<void> {
    // The iOS keychain outlives an uninstall; a token without its user is a leftover.
    const token =
      store.getState().user && (await tokenStorage.readToken().catch(crashReporter.reportError));
    if (store.getState().isLoading) {
      store.setState({ token: token ?? null, isLoading: false });
    }
  }

  async function refreshSession(): Promise<void> {
    const { token, user, callApi, setUser, startSession } = store.getState();
    const { isForeground, isOnline } = device.getState();
    const isRenewalDue = hasElapsed(
      TOKEN_RENEWAL_INTERVAL_MS,
      storedIssueTime.read() ?? 0,
      clock.getTimeMs(),
    );
    // The address may have been confirmed on another device.
    if (!token || !isForeground || !isOnline || (!isRenewalDue && user?.emailConfirmed)) {
      return;
    }
    // After a failure the current token stays in use, and the next return to the app retries.
    const session = await callApi(api => api.POST('/auth/refresh')).catch(() => null);
    if (session && token === store.getState().token) {
      return isRenewalDue ? startSession(session) : setUser(session.user);
    }
  }

  void loadToken().then(refreshSession);
  device.subscribe(refreshSession);
  links.watchIncomingUrls(url => {
    const linkToken = SIGN_IN_LINK_PATTERN.exec(url)?.[1];
    if (linkToken) {
      store.setState({ linkToken });
    }
  });
  return store;
}
