import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { loadAsync as loadFonts } from 'expo-font';
import { flushSync } from 'react-dom';
import { LogBox } from 'react-native';
import initializeSqlJs from 'sql.js';
import { create } from 'zustand';

import type { Adapters } from '~/adapters/types';
import { navigationRef } from '~/navigation/navigationRef';
import { AppRoot } from '~/shell/AppRoot';
import { createAppRuntime, type AppRuntime } from '~/shell/createAppRuntime';
import { loadSettingsStore } from '~/stores/settingsStore';
import { FONTS } from '~/theme/fonts';

import { createFakeDatabase } from '../../test/fakes/createFakeDatabase';
import { createPreviewAdapters } from '../adapters/createPreviewAdapters';
import { navigateToRoute } from '../navigateToRoute';
import { deferHiddenMaps } from './deferHiddenMaps';
import type { AutomationSetup } from './devicePage';
import { monitorActivity } from './monitorActivity';
import { overridePermissions } from './overridePermissions';
import { simulateNetwork } from './simulateNetwork';

const ONLINE_STATE = { isOnline: true, isWifi: true };

const useRuntime = create<AppRuntime | null>(() => null);

function InstalledApp() {
  const runtime = useRuntime();
  return runtime && <AppRoot runtime={runtime} />;
}

function stopApp(): void {
  const runtime = useRuntime.getState();
  flushSync(() => useRuntime.setState(null, true));
  runtime?.services.dispose();
}

async function uninstallApp(): Promise<void> {
  stopApp();
  document.querySelectorAll('dialog').forEach((dialog) => dialog.remove());
  localStorage.clear();
  await Promise.all((await caches.keys()).map((cacheName) => caches.delete(cacheName)));
}

async function createAdapters(setup: AutomationSetup): Promise<Adapters> {
  const adapters: Adapters = {
    ...(await createPreviewAdapters(setup.apiUrl)),
    // Only the driver's airplane mode changes the connection, and an install starts with no rows.
    connectivity: { getState: () => ONLINE_STATE, subscribe: () => () => undefined },
    database: await createFakeDatabase(),
  };
  return deferHiddenMaps(overridePermissions(adapters, setup.permissions));
}

async function launchApp(adapters: Adapters, setup: AutomationSetup): Promise<AppRuntime> {
  const { credentials, params, route, settings } = setup;
  const settingsStore = await loadSettingsStore(adapters);
  settingsStore.setState(settings);
  const runtime = await createAppRuntime(adapters);
  if (credentials) {
    await runtime.services.session.signIn(credentials);
  }
  if (route) {
    const unsubscribe = navigationRef.addListener('ready', () => {
      unsubscribe();
      navigateToRoute(navigationRef, route, params);
    });
  }
  useRuntime.setState(runtime, true);
  return runtime;
}

/**
 * Lets Chromium's driver install the app any number of times in one page, which is several times
 * faster than a reload. It repeats the start-up of `App`, in order to expose the runtime.
 */
export async function startAutomatedDevice(): Promise<void> {
  // The driver reports console errors, and the overlay would cover the screen.
  LogBox.ignoreAllLogs();
  const sqliteUri = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;
  await Promise.all([
    loadFonts({ ...FONTS, ...Ionicons.font }),
    // sql.js keeps its first instance, which `createFakeDatabase` then uses.
    initializeSqlJs({ locateFile: () => sqliteUri }),
  ]);
  const { monitorAdapters, waitUntilIdle } = monitorActivity();
  registerRootComponent(InstalledApp);

  function exposeRuntime(runtime: AppRuntime) {
    window.deviceAutomation = {
      runtime,
      waitUntilIdle,
      stopApp,
      async startApp() {
        const nextRuntime = await createAppRuntime(runtime.adapters);
        useRuntime.setState(nextRuntime, true);
        exposeRuntime(nextRuntime);
      },
      navigate: (route, params) => navigateToRoute(navigationRef, route, params),
      translate: (key, values) => runtime.i18n.t(key, { ...values, defaultValue: key }),
    };
  }

  window.installApp = async (setup) => {
    await uninstallApp();
    const adapters = simulateNetwork(monitorAdapters(await createAdapters(setup)));
    window.deviceControls?.setOnline(!setup.isOffline);
    window.deviceControls?.setApiFault(setup.apiFault);
    exposeRuntime(await launchApp(adapters, setup));
  };
}
