import type { PermissionControl, PermissionStatus } from '~/adapters/permissions/types';

export interface FakePermission extends PermissionControl {
  /** `promptResult` is the user's answer to later prompts. By default, a denial is repeated. */
  setPermission(status: PermissionStatus, promptResult?: PermissionStatus): void;
  getPromptCount(): number;
}

export function createFakePermission(initialStatus: PermissionStatus = 'granted'): FakePermission {
  let status = initialStatus;
  let promptResult: PermissionStatus = 'granted';
  let promptCount = 0;
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined' || status === 'denied') {
        promptCount += 1;
        status = promptResult;
      }
      return status;
    },
    setPermission(newStatus, newPromptResult) {
      status = newStatus;
      promptResult = newPromptResult ?? (newStatus === 'undetermined' ? 'granted' : newStatus);
    },
    getPromptCount: () => promptCount,
  };
}
