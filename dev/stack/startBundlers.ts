import { PREVIEW_ROOT, REPOSITORY_ROOT } from './paths';
import { startHttpProcess, type HttpProcess } from './startHttpProcess';

interface BundlerOptions {
  port: number;
  apiUrl: string;
}

function getExpoStartArguments(port: number): string[] {
  return [require.resolve('expo/bin/cli'), 'start', '--port', String(port)];
}

/** Starts Metro for a development build. It takes over the keyboard and prints its QR code. */
export function startPhoneBundler({ port, apiUrl }: BundlerOptions): Promise<HttpProcess> {
  return startHttpProcess({
    nodeArguments: [...getExpoStartArguments(port), '--dev-client'],
    workingDirectory: REPOSITORY_ROOT,
    environment: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1' },
    port,
    readinessPath: '/status',
    outputMode: 'interactive',
  });
}

export function startPreviewBundler({ port, apiUrl }: BundlerOptions): Promise<HttpProcess> {
  return startHttpProcess({
    nodeArguments: [...getExpoStartArguments(port), '--localhost'],
    workingDirectory: PREVIEW_ROOT,
    environment: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // No download of React Native DevTools, which a browser does not use.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    port,
    readinessPath: '/status',
    outputMode: 'captured',
  });
}
