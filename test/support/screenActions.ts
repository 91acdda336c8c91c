import { act, fireEventAsync } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';

/** Waits until the button is enabled, presses it and lets its handler run. */
export async function pressButton(app: RenderedApp, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await app.findByRole('button', { name, disabled: false }));
}

export async function pressButtons(app: RenderedApp, ...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(app, name);
}

export async function fillField(app: RenderedApp, label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await app.findByLabelText(label), text);
}

/** Sends the app to the background and brings it back. */
export async function returnToApp({ adapters }: RenderedApp): Promise<void> {
  await act(async () => adapters.appState.setForeground(false));
  await act(async () => adapters.appState.setForeground(true));
}
