import { createStore } from 'zustand/vanilla';

import { type Api, createApi } from '~/api/createApi';
import type { Schemas } from '~/api/schemas';
import {
  clearCurrentUser,
  deleteAccountData,
  getCurrentUser,
  setCurrentUser,
  transferVisitorData,
  updateStoredUser,
  type User,
  VISITOR_ACCOUNT_ID,
} from '~/db/accounts';
import type { Database } from '~/db/connection';
import { listAccountPhotoPaths } from '~/db/photoFiles';

import { createTokenRevoker } from './createTokenRevoker';
import type { ServiceAdapters } from './types';

export const SESSION_STORAGE_KEY = 'session';

export interface SessionState {
  /** 'expired': the server refused the token. The user's records stay, and nothing is sent. */
  status: 'signedOut' | 'signedIn' | 'expired';
  user: User | null;
  /** Owns the local data that the screens show: the user's id, or the visitor's. */
  accountId: string;
  token: string | null;
  /** Keeps this state's token, so a request in progress never continues as another account. */
  api: Api;
}

/** Runs in the background, and a rejection is ignored. `api` is authorised as `user`. */
export type SessionListener = (session: { user: User; api: Api }) => void | Promise<void>;

export type Session = Awaited<ReturnType<typeof createSession>>;

export async function createSession(adapters: ServiceAdapters, database: Database) {
  const { secureStorage, files } = adapters;
  const { addToken, revokeTokens } = await createTokenRevoker(adapters);
  const signInListeners = new Set<SessionListener>();
  const signOutListeners = new Set<SessionListener>();

  function buildState(user: User | null, token: string | null): SessionState {
    const userStatus = token ? 'signedIn' : 'expired';
    return {
      status: user ? userStatus : 'signedOut',
      user,
      accountId: user?.id ?? VISITOR_ACCOUNT_ID,
      token,
      api: createApi(adapters, { getToken: () => token, onTokenRejected: expireToken }),
    };
  }

  function expireToken(rejectedToken: string) {
    const { user, token } = store.getState();
    if (token === rejectedToken) store.setState(buildState(user, null));
  }

  /** The keychain outlives a reinstallation, so a token counts only with its user in the database. */
  async function loadState(): Promise<SessionState> {
    const user = await getCurrentUser(database);
    // An Android backup restores the encrypted value without its key. Signing in again replaces it.
    const storedJson = await secureStorage.getItem(SESSION_STORAGE_KEY).catch(() => null);
    const stored: { userId: string; token: string } | null = JSON.parse(storedJson ?? 'null');
    if (stored && stored.userId === user?.id) return buildState(user, stored.token);
    if (stored) {
      await addToken(stored.token);
      await secureStorage.removeItem(SESSION_STORAGE_KEY);
    }
    return buildState(user, null);
  }

  const initialState = await loadState();
  const store = createStore(() => initialState);

  /** Always uses the current token, or none. */
  const api = createApi(adapters, {
    getToken: () => store.getState().token,
    onTokenRejected: expireToken,
  });

  /** Signing in must not carry a token that the server might refuse. */
  const visitorApi = buildState(null, null).api;

  function notifyListeners(listeners: Set<SessionListener>, user: User, userApi: Api) {
    return Promise.allSettled(
      [...listeners].map(async (listener) => listener({ user, api: userApi })),
    );
  }

  async function signIn({ token, user }: Schemas['Session']): Promise<void> {
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ userId: user.id, token }));
    await database.transaction(async (transaction) => {
      await setCurrentUser(transaction, user);
      await transferVisitorData(transaction, user.id);
    });
    store.setState(buildState(user, token));
    void notifyListeners(signInListeners, user, store.getState().api);
  }

  async function clearSession() {
    store.setState(buildState(null, null));
    await secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  return {
    store,
    api,
    signIn,
    /** Call when online. Ends on the server the sessions that were ended here without a network. */
    revokeTokens,

    async requestCode(body: Schemas['CodeRequestInput']): Promise<void> {
      await visitorApi.request((client) => client.POST('/auth/request-code', { body }));
    },

    async verifyCode(body: Schemas['VerificationInput']): Promise<void> {
      await signIn(await visitorApi.request((client) => client.POST('/auth/verify', { body })));
    },

    /** Keeps the account's local data for its next sign-in, and never waits for the network. */
    async signOut(): Promise<void> {
      const { user, token, api: userApi } = store.getState();
      await clearCurrentUser(database);
      if (token) await addToken(token);
      await clearSession();
      if (user && token) void notifyListeners(signOutListeners, user, userApi).then(revokeTokens);
    },

    /** Signs out and removes the account's records, photos, drafts and cache from this phone. */
    async eraseAccount(): Promise<void> {
      const { accountId } = store.getState();
      await clearSession();
      for (const path of await listAccountPhotoPaths(database, accountId)) {
        await files.deleteFile(path);
      }
      await database.transaction((transaction) => deleteAccountData(transaction, accountId));
    },

    /** Stores a profile that the server has returned, unless its user has signed out since. */
    async updateUser(user: User): Promise<void> {
      if (user.id !== store.getState().accountId) return;
      store.setState({ user });
      await updateStoredUser(database, user);
    },

    onSignIn: (listener: SessionListener) => addListener(signInListeners, listener),
    /** The token is revoked after these listeners settle. They do not run for an expired session. */
    onSignOut: (listener: SessionListener) => addListener(signOutListeners, listener),
  };
}

function addListener(listeners: Set<SessionListener>, listener: SessionListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
