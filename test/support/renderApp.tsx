import { randomUUID } from 'node:crypto';

import { act, waitFor } from '@testing-library/react-native';

import { App } from '~/App';
import type { Language } from '~/lib/languages';
import { navigationRef } from '~/navigation/navigationRef';
import { AppRoot } from '~/shell/AppRoot';
import type { AppRuntime } from '~/shell/createAppRuntime';
import { loadSettingsStore, type Settings } from '~/stores/settingsStore';

import { navigateToRoute } from '../../dev/navigateToRoute';
import type { Credentials } from '../../dev/serverClient';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { renderDevice } from './deviceTree';

export interface RenderAppOptions {
  /** Without a server, every request fails as a network error. */
  server?: { url: string };
  /** Defaults to a visitor. */
  account?: Credentials;
  isOnline?: boolean;
  language?: Language;
  /** Onboarding is finished unless `hasFinishedOnboarding` is false. */
  settings?: Partial<Settings>;
  /** A tab or a stack route. Defaults to the screen that the app opens on. */
  route?: string;
  params?: object;
  /** Adjusts the fake adapters before the app starts. */
  prepareAdapters?(adapters: FakeAdapters): unknown;
}

type MountedApp = Awaited<ReturnType<typeof mountApp>>;

export type RenderedApp = MountedApp & {
  /** Ends the process and starts the app again on the same storage. */
  restart(): Promise<RenderedApp>;
};

async function mountApp(deviceId: string, adapters: FakeAdapters) {
  const queries = await renderDevice(deviceId, <App adapters={adapters} />);
  const appRoot = await waitFor(() => queries.UNSAFE_getByType(AppRoot));
  const runtime: AppRuntime = appRoot.props.runtime;
  // `navigationRef` follows the device that mounted last, and onboarding has no navigator yet.
  const { hasFinishedOnboarding } = runtime.settingsStore.getState();
  const navigation = (hasFinishedOnboarding && navigationRef.current) || navigationRef;

  return {
    ...queries,
    adapters,
    services: runtime.services,
    settingsStore: runtime.settingsStore,
    /** Translates into the app's current language. */
    t: runtime.i18n.t,
    setOnline: (isOnline: boolean) => act(async () => adapters.connectivity.setOnline(isOnline)),
    advanceClock: (durationMs: number) => act(() => adapters.clock.advance(durationMs)),
    navigate: (route: string, params?: object) =>
      act(async () => navigateToRoute(navigation, route, params)),
  };
}

async function launchApp(deviceId: string, adapters: FakeAdapters): Promise<RenderedApp> {
  return {
    ...(await mountApp(deviceId, adapters)),
    async restart() {
      adapters.endProcess();
      await renderDevice(deviceId, null);
      return launchApp(deviceId, adapters);
    },
  };
}

/** Installs and starts the real app on a new phone with fake adapters. Each call is one phone. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { server, account, isOnline = true, language = 'en', route, params } = options;
  const adapters = await createFakeAdapters({ apiBaseUrl: server?.url });
  adapters.connectivity.setOnline(isOnline);
  const settingsStore = await loadSettingsStore(adapters);
  settingsStore.setState({ hasFinishedOnboarding: true, language, ...options.settings });
  await options.prepareAdapters?.(adapters);

  const app = await launchApp(randomUUID(), adapters);
  if (account) {
    await act(() => app.services.session.signIn(account));
  }
  if (route) {
    await app.navigate(route, params);
  }
  return app;
}
