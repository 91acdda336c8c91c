import type { Adapters } from '~/adapters/types';
import { createCoalescedTask } from '~/lib/createCoalescedTask';
import type { Session } from '~/services/createSession';
import type { SettingsStore } from '~/stores/settingsStore';

/** The push token that the server may hold. It outlives a sign-out that happened offline. */
const TOKEN_STORAGE_KEY = 'registered-push-token';
export const REGISTRATION_RETRY_DELAY_MS = 2 * 60_000;

type RegistrationAdapters = Pick<
  Adapters,
  'appState' | 'clock' | 'connectivity' | 'keyValueStorage' | 'notifications'
>;

/**
 * Keeps this phone's push token on the server exactly while somebody is signed in, the setting is
 * on and the permission is granted. Returns a function that stops it.
 */
export function startDeviceRegistration(
  { appState, clock, connectivity, keyValueStorage, notifications }: RegistrationAdapters,
  session: Session,
  settingsStore: SettingsStore,
): () => void {
  let registeredSessionToken: string | null = null;
  let cancelRetry: (() => void) | undefined;
  let isStopped = false;

  async function unregisterStoredToken(exceptToken?: string) {
    const token = await keyValueStorage.getItem(TOKEN_STORAGE_KEY);
    if (token === null || token === exceptToken) return;
    registeredSessionToken = null;
    await session.api.request((client) => client.POST('/devices/unregister', { body: { token } }));
    await keyValueStorage.removeItem(TOKEN_STORAGE_KEY);
  }

  async function updateRegistration() {
    const { token: sessionToken, api } = session.store.getState();
    const shouldReceivePushes =
      sessionToken !== null &&
      settingsStore.getState().arePushesEnabled &&
      (await notifications.getPermission()) === 'granted';
    if (!shouldReceivePushes) return unregisterStoredToken();
    if (registeredSessionToken === sessionToken) return;

    const token = await notifications.getPushToken();
    if (token === null) return;
    await unregisterStoredToken(token);
    // Stored first, because the server may commit a request whose response is lost.
    await keyValueStorage.setItem(TOKEN_STORAGE_KEY, token);
    await api.request((client) => client.POST('/devices', { body: { token } }));
    registeredSessionToken = sessionToken;
  }

  const requestUpdate: () => Promise<void> = createCoalescedTask(async () => {
    cancelRetry?.();
    if (isStopped || !connectivity.getState().isOnline) return;
    try {
      await updateRegistration();
    } catch {
      cancelRetry = clock.startTimer(requestUpdate, REGISTRATION_RETRY_DELAY_MS);
    }
  });

  const unsubscribers = [connectivity, appState, session.store, settingsStore].map((source) =>
    source.subscribe(() => void requestUpdate()),
  );
  void requestUpdate();

  return () => {
    isStopped = true;
    cancelRetry?.();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
