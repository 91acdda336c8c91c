import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PushData } from '~/adapters/notifications/types';
import { useAdapters } from '~/hooks/useAdapters';
import { useSettingsStore } from '~/hooks/useSettings';
import { useServices } from '~/services/useServices';

import { useMarkRead } from '../inbox/useMarkRead';
import { NOTIFICATIONS_QUERY_KEY } from '../queryKeys';
import { startDeviceRegistration } from './startDeviceRegistration';

const targetedPushSchema = z.object({
  notificationId: z.guid(),
  kind: z.enum(['observation', 'news']),
  targetId: z.guid(),
});

type Navigator = Pick<NavigationContainerRef<ParamListBase>, 'navigate'>;

/** Registers the phone for pushes and handles them. `navigator` is null until it is ready. */
export function usePushes(navigator: Navigator | null): void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { notifications } = adapters;
  const { session, queryClient } = useServices();
  const settingsStore = useSettingsStore();
  const { markRead } = useMarkRead();
  const channelName = t('alerts.title');

  /** An import's summary, or data that this version does not know, opens the inbox. */
  const openPush = useEffectEvent(({ navigate }: Navigator, data: PushData) => {
    const { data: push } = targetedPushSchema.safeParse(data);
    if (!push) return navigate('Alerts');
    if (session.store.getState().status === 'signedIn') markRead(push.notificationId);
    if (push.kind === 'news') navigate('Article', { articleId: push.targetId });
    else navigate('ObservationDetail', { observationId: push.targetId });
  });

  useEffect(() => void notifications.registerChannel(channelName), [notifications, channelName]);

  useEffect(
    () => startDeviceRegistration(adapters, session, settingsStore),
    [adapters, session, settingsStore],
  );

  useEffect(
    () =>
      notifications.subscribeToReceived(
        () => void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
      ),
    [notifications, queryClient],
  );

  useEffect(() => {
    if (!navigator) return;
    const launchData = notifications.consumeLaunchNotification();
    if (launchData) openPush(navigator, launchData);
    return notifications.subscribeToOpened((data) => openPush(navigator, data));
  }, [notifications, navigator]);
}
