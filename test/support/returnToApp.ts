import { act } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';

/** Sends the app to the background and brings it back. */
export async function returnToApp({ adapters }: RenderedApp): Promise<void> {
  await act(async () => adapters.appState.setForeground(false));
  await act(async () => adapters.appState.setForeground(true));
}
