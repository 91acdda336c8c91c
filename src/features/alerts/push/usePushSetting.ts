import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '~/hooks/useAdapters';
import { useAppReturn } from '~/hooks/useAppReturn';
import { useSettings, useUpdateSettings } from '~/hooks/useSettings';

/** Pushes are on when both the user's setting and the system's permission allow them. */
export function usePushSetting() {
  const { notifications } = useAdapters();
  const arePushesEnabled = useSettings((settings) => settings.arePushesEnabled);
  const updateSettings = useUpdateSettings();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  useAppReturn(refetch);

  async function enablePushes() {
    await notifications.requestPermission();
    await refetch();
    updateSettings({ arePushesEnabled: true });
  }

  return {
    /** Undefined until it has been read. */
    permission,
    isOn: arePushesEnabled && permission === 'granted',
    enablePushes,
    disablePushes: () => updateSettings({ arePushesEnabled: false }),
    /** Prompts only a user who has never been asked and has not turned pushes off. */
    async requestFirstPermission() {
      if (arePushesEnabled && permission === 'undetermined') await enablePushes();
    },
  };
}
