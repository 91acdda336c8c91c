import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '~/hooks/useAdapters';
import { SettingsContext } from '~/hooks/useSettings';
import { ServicesProvider } from '~/services/ServicesProvider';

import { AppContent } from './AppContent';
import type { AppRuntime } from './createAppRuntime';

export function AppRoot({ runtime }: { runtime: AppRuntime }) {
  const { adapters, settingsStore, i18n, services } = runtime;
  useEffect(() => adapters.device.hideSplashScreen(), [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <SettingsContext value={settingsStore}>
              <I18nextProvider i18n={i18n}>
                <ServicesProvider services={services}>
                  <AppContent />
                </ServicesProvider>
              </I18nextProvider>
            </SettingsContext>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
