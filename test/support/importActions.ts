import type { RenderedApp } from './renderApp';
import { pressButton } from './screenActions';

export async function pickImportFile(app: RenderedApp, contents: string): Promise<void> {
  app.adapters.documentPicker.queueDocument('survey.csv', contents);
  await pressButton(app, 'Choose a file');
}

/** Accepts the suggested columns. */
export async function openImportPreview(app: RenderedApp, contents: string): Promise<void> {
  await pickImportFile(app, contents);
  await pressButton(app, 'Continue');
  await app.findByText('First rows');
}
