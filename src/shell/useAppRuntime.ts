import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';

import type { Adapters } from '~/adapters/types';
import { createI18n } from '~/i18n/createI18n';
import { loadSettingsStore } from '~/stores/settingsStore';

import { createAppRuntime, type AppRuntime } from './createAppRuntime';

type Startup =
  | { status: 'starting' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: unknown; i18n: i18n; onRetry: () => void };

/** Starts the app. It fails when the database cannot be opened or migrated, as on a full phone. */
export function useAppRuntime(adapters: Adapters): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const pendingRuntime = createAppRuntime(adapters).then(
      (runtime) => {
        setStartup({ status: 'ready', runtime });
        return runtime;
      },
      async (error: unknown) => {
        const settingsStore = await loadSettingsStore(adapters);
        const i18n = await createI18n(settingsStore.getState().language);
        const onRetry = () => setAttemptCount(attemptCount + 1);
        setStartup({ status: 'failed', error, i18n, onRetry });
      },
    );
    return () => void pendingRuntime.then((runtime) => runtime?.services.dispose());
  }, [adapters, attemptCount]);

  return startup;
}
