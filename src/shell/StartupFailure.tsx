import type { i18n } from 'i18next';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { Adapters } from '~/adapters/types';
import { ThemeProvider } from '~/theme/ThemeProvider';

import { FailureView } from './FailureView';

type Props = { adapters: Adapters; error: unknown; i18n: i18n; onRetry: () => void };

export function StartupFailure({ adapters, error, i18n, onRetry }: Props) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => adapters.device.hideSplashScreen(), [adapters]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme} textScale={1}>
        <FailureView error={error} resetErrorBoundary={onRetry} />
      </ThemeProvider>
    </I18nextProvider>
  );
}
