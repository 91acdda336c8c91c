import { createApi } from '~/api/createApi';
import { hasStatus } from '~/api/errors';
import { createCoalescedTask } from '~/lib/createCoalescedTask';

import type { ServiceAdapters } from './types';

const STORAGE_KEY = 'tokens-to-revoke';

/** Keeps the value under the secure store's limit of 2 KB. */
const MAX_TOKEN_COUNT = 20;

/** Keeps the tokens of ended sessions in secure storage until the server has revoked them. */
export async function createTokenRevoker(adapters: ServiceAdapters) {
  const { secureStorage } = adapters;
  const storedJson = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
  let tokens: string[] = JSON.parse(storedJson ?? '[]');

  /** A failed write must not block a sign-out. The tokens then last until the process ends. */
  async function setTokens(nextTokens: string[]) {
    tokens = nextTokens;
    const write =
      tokens.length > 0
        ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens))
        : secureStorage.removeItem(STORAGE_KEY);
    await write.catch(() => undefined);
  }

  /** Resolves to whether the server no longer accepts `token`. */
  async function revokeToken(token: string): Promise<boolean> {
    const api = createApi(adapters, { getToken: () => token, onTokenRejected: () => undefined });
    try {
      await api.request((client) => client.POST('/auth/sign-out'));
      return true;
    } catch (error) {
      return hasStatus(error, 401);
    }
  }

  return {
    addToken: (token: string) => setTokens([...tokens, token].slice(-MAX_TOKEN_COUNT)),

    /** Never rejects: a token that could not be revoked stays for the next call. */
    revokeTokens: createCoalescedTask(async () => {
      for (const token of tokens) {
        if (await revokeToken(token)) await setTokens(tokens.filter((other) => other !== token));
      }
    }),
  };
}
