import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { List } from '~/components/lists/List';
import { ListHeading } from '~/components/lists/ListHeading';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { RECORD_TABLES } from '~/db/recordQueries';
import { listQueueEntries, type QueueEntry } from '~/db/syncQueue';
import { usePageLimit } from '~/hooks/usePageLimit';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useServices } from '~/services/useServices';
import { getResolution } from '~/sync/createQueueActions';

import { QueueEntryCard } from './queue/QueueEntryCard';
import { QueueNotice } from './queue/QueueNotice';

const PAGE_SIZE = 60;

function getSectionKey(entry: QueueEntry | undefined) {
  return entry && (entry.dueAt === null ? 'sync.needsAttention' : 'sync.waiting');
}

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const { queue } = useServices();
  const runAction = useReportedAction();
  const { limit, extendLimit } = usePageLimit(PAGE_SIZE);
  const query = useDatabaseQuery({
    queryKey: ['queueEntries', limit],
    tables: RECORD_TABLES,
    queryFn: (db, accountId) => listQueueEntries(db, accountId, limit),
    keepsPreviousData: true,
  });
  const canRetry = query.data?.some((entry) => entry.errorCode && getResolution(entry) === 'retry');

  function renderEntry(entry: QueueEntry, previousEntry: QueueEntry | undefined) {
    const sectionKey = getSectionKey(entry);
    return (
      <View className="gap-2">
        {sectionKey && sectionKey !== getSectionKey(previousEntry) && (
          <ListHeading title={t(sectionKey)} />
        )}
        <QueueEntryCard entry={entry} />
      </View>
    );
  }

  return (
    <Screen title={t('sync.title')}>
      <QueryContent query={query}>
        {(entries) => (
          <List
            hasCards
            data={entries}
            renderItem={({ item, index }) => renderEntry(item, entries[index - 1])}
            onEndReached={() => extendLimit(entries.length)}
            ListHeaderComponent={<QueueNotice />}
            ListEmptyComponent={
              <EmptyState
                icon="cloud-done-outline"
                title={t('sync.allSent')}
                message={t('sync.allSentHint')}
              />
            }
          />
        )}
      </QueryContent>
      {canRetry && (
        <BottomBar>
          <Button
            icon="refresh"
            label={t('sync.retryAll')}
            onPress={() => void runAction(queue.retryAll)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
