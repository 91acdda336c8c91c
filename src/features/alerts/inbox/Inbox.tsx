import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonRows } from '~/components/states/Skeleton';
import { DayHeading } from '~/features/records/list/DayHeading';
import { useServices } from '~/services/useServices';

import { INBOX_QUERY_KEY, UNREAD_COUNT_QUERY_KEY } from '../queryKeys';
import { NotificationCard } from './NotificationCard';

function useInbox() {
  const { api, queryClient } = useServices();
  return useInfiniteQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: ({ signal, pageParam }) => {
      // The badge must agree with the rows on the screen.
      void queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_QUERY_KEY });
      const query = { cursor: pageParam || undefined };
      return api.request((client) => client.GET('/notifications', { params: { query } }), {
        signal,
      });
    },
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
  });
}

/** `onAddRule` is called when the empty inbox opens the rule form. */
export function Inbox({ onAddRule }: { onAddRule: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInbox();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshInbox() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function addRule() {
    navigation.navigate('AlertRuleForm');
    onAddRule();
  }

  return (
    <QueryContent query={query}>
      {(notifications) => (
        <List
          hasCards
          data={notifications}
          keyExtractor={({ id }) => id}
          refreshing={isRefreshing}
          onRefresh={refreshInbox}
          onEndReached={loadNextPage}
          renderItem={({ item, index }) => (
            <View className="gap-2">
              {item.receivedOn !== notifications[index - 1]?.receivedOn && (
                <DayHeading day={item.receivedOn} />
              )}
              <NotificationCard notification={item} />
            </View>
          )}
          ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
          ListEmptyComponent={
            <EmptyState
              icon="notifications-outline"
              title={t('alerts.emptyInbox')}
              message={t('alerts.emptyInboxHint')}
              action={{ label: t('alerts.add'), icon: 'add', onPress: addRule }}
            />
          }
        />
      )}
    </QueryContent>
  );
}
