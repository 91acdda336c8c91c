import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';

import { ToastProvider } from '~/components/overlays/ToastProvider';
import { useAccountSync } from '~/features/auth/useAccountSync';
import { OnboardingScreen } from '~/features/onboarding/OnboardingScreen';
import { useLostProjectCleanup } from '~/features/projects/useLostProjectCleanup';
import { useAdapters } from '~/hooks/useAdapters';
import { useSettings } from '~/hooks/useSettings';
import { AppNavigation } from '~/navigation/AppNavigation';
import { ThemeProvider } from '~/theme/ThemeProvider';

import { FailureView } from './FailureView';

export function AppContent() {
  const { device } = useAdapters();
  const hasFinishedOnboarding = useSettings((settings) => settings.hasFinishedOnboarding);
  const preferredScheme = useSettings((settings) => settings.colorScheme);
  const textScale = useSettings((settings) => settings.textScale);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preferredScheme === 'system' ? systemScheme : preferredScheme;

  useEffect(() => device.setColorScheme(preferredScheme), [device, preferredScheme]);
  useAccountSync();
  useLostProjectCleanup();

  return (
    <ThemeProvider scheme={scheme} textScale={textScale}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={FailureView}>
        <ToastProvider>
          {hasFinishedOnboarding ? <AppNavigation /> : <OnboardingScreen />}
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
