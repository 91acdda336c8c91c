import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { LogBox } from 'react-native';

import type { PermissionControl, PermissionStatus } from '~/adapters/permissions/types';
import type { Adapters } from '~/adapters/types';
import { navigationRef } from '~/navigation/navigationRef';
import { AppRoot } from '~/shell/AppRoot';
import { createAppRuntime } from '~/shell/createAppRuntime';
import { loadSettingsStore } from '~/stores/settingsStore';
import { FONTS } from '~/theme/fonts';

import { createPreviewAdapters } from '../adapters/createPreviewAdapters';
import { navigateToRoute } from '../navigateToRoute';
import type { AutomationSetup, Permissions } from './devicePage';
import { monitorActivity } from './monitorActivity';
import { simulateNetwork } from './simulateNetwork';

/** A prompt is accepted when the status is `undetermined`, and refused again otherwise. */
function overridePermission<Adapter extends PermissionControl>(
  adapter: Adapter,
  initialStatus: PermissionStatus | undefined,
): Adapter {
  if (!initialStatus) return adapter;
  let status = initialStatus;
  return {
    ...adapter,
    getPermission: async () => status,
    async requestPermission() {
      status = status === 'undetermined' ? 'granted' : status;
      return status;
    },
  };
}

function overridePermissions(adapters: Adapters, permissions: Permissions = {}): Adapters {
  return {
    ...adapters,
    camera: overridePermission(adapters.camera, permissions.camera),
    location: overridePermission(adapters.location, permissions.location),
    notifications: overridePermission(adapters.notifications, permissions.notifications),
  };
}

/** Takes the steps of `App` itself, in order to hand the runtime to Chromium's driver. */
export async function startAutomatedDevice(setup: AutomationSetup): Promise<void> {
  // The driver reports console errors, and the overlay would cover the screen.
  LogBox.ignoreAllLogs();

  const previewAdapters = await createPreviewAdapters(setup.apiUrl);
  const { monitoredAdapters, waitUntilIdle } = monitorActivity(previewAdapters);
  const adapters = simulateNetwork(overridePermissions(monitoredAdapters, setup.permissions));
  window.deviceControls?.setOnline(!setup.isOffline);
  window.deviceControls?.setApiFault(setup.apiFault);

  const settingsStore = await loadSettingsStore(adapters);
  settingsStore.setState(setup.settings);
  const [runtime] = await Promise.all([
    createAppRuntime(adapters),
    loadFonts({ ...FONTS, ...Ionicons.font }),
  ]);
  if (setup.credentials) {
    await runtime.services.session.signIn(setup.credentials);
  }

  registerRootComponent(() => <AppRoot runtime={runtime} />);
  window.deviceAutomation = {
    runtime,
    waitUntilIdle,
    navigate: (route, params) => navigateToRoute(navigationRef, route, params),
    translate: (key, values) => runtime.i18n.t(key, { ...values, defaultValue: key }),
  };
}
