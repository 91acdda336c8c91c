import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { RECORD_TABLES } from '~/db/recordQueries';
import { countQueueItems, EMPTY_QUEUE_COUNTS } from '~/db/syncQueue';
import { useAdapters } from '~/hooks/useAdapters';
import { useSettings } from '~/hooks/useSettings';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';
import { getSyncSummary, type SyncSummary } from '~/sync/getSyncSummary';

export function useSyncSummary(): SyncSummary | null {
  const { connectivity } = useAdapters();
  const { senderStore } = useServices().syncEngine;
  const { isOnline, isWifi } = useSyncExternalStore(connectivity.subscribe, connectivity.getState);
  const isWifiOnly = useSettings((settings) => settings.uploadPhotosOnWifiOnly);
  const isSending = useStore(senderStore, (state) => state.sendingItems.length > 0);
  const pauseCode = useStore(senderStore, (state) => state.pauseCode);
  const { status: sessionStatus } = useSession();
  const { data: counts = EMPTY_QUEUE_COUNTS } = useDatabaseQuery({
    queryKey: ['queueCounts'],
    tables: RECORD_TABLES,
    queryFn: countQueueItems,
  });

  return getSyncSummary({
    ...counts,
    sessionStatus,
    isOnline,
    canUpload: isWifi || !isWifiOnly,
    isSending,
    pauseCode,
  });
}
