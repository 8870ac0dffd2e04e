import type { TokenStorage } from '../src/interfaces/TokenStorage';

export function createFakeTokenStorage(state: { token: string | null }): TokenStorage {
  return {
    readToken: async () => state.token,
    async writeToken(token) {
      state.token = token;
    },
    async deleteToken() {
      state.token = null;
    },
  };
}
