import { createRoot } from 'react-dom/client';

import { assertWebUrl } from '~/adapters/dialogs/assertWebUrl';
import type { ConfirmOptions, Dialogs } from '~/adapters/dialogs/types';

import { SystemDialog } from './SystemDialog';

type DialogOptions = Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string };

function showDialog({ message, ...options }: DialogOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const root = createRoot(document.createElement('div'));
    function closeDialog(isConfirmed: boolean): void {
      root.unmount();
      resolve(isConfirmed);
    }
    root.render(
      <SystemDialog
        {...options}
        onConfirm={() => closeDialog(true)}
        onCancel={() => closeDialog(false)}
      >
        {message && <p>{message}</p>}
      </SystemDialog>,
    );
  });
}

export function createPreviewDialogs(): Dialogs {
  return {
    confirm: showDialog,
    async openAppSettings() {
      await showDialog({
        title: 'Phone settings',
        message:
          'A phone opens its settings here. In the preview, use the browser’s site settings.',
        confirmLabel: 'OK',
      });
    },
    async openUrl(url) {
      assertWebUrl(url);
      window.open(url, '_blank', 'noopener');
    },
  };
}
