import { assertWebUrl } from '~/adapters/dialogs/assertWebUrl';
import type { ConfirmOptions, Dialogs } from '~/adapters/dialogs/types';

export interface FakeDialogs extends Dialogs {
  confirmations: ConfirmOptions[];
  openedUrls: string[];
  /** Sets the answer to the next dialog. With none queued, the user confirms. */
  queueAnswer(isConfirmed: boolean): void;
  getSettingsOpenCount(): number;
}

export function createFakeDialogs(): FakeDialogs {
  const confirmations: ConfirmOptions[] = [];
  const openedUrls: string[] = [];
  const answers: boolean[] = [];
  let settingsOpenCount = 0;
  return {
    confirmations,
    openedUrls,
    async confirm(options) {
      confirmations.push(options);
      return answers.shift() ?? true;
    },
    async openAppSettings() {
      settingsOpenCount += 1;
    },
    async openUrl(url) {
      assertWebUrl(url);
      openedUrls.push(url);
    },
    queueAnswer: (isConfirmed) => void answers.push(isConfirmed),
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
