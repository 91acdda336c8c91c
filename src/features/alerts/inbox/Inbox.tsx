import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayHeading } from '~/components/lists/DayHeading';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonRows } from '~/components/states/Skeleton';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { usePagedItems } from '~/services/usePagedItems';
import { useServices } from '~/services/useServices';

import { INBOX_QUERY_KEY, NOTIFICATIONS_QUERY_KEY } from '../queryKeys';
import { NotificationCard } from './NotificationCard';

/** Opening or refreshing the inbox reloads the unread count too, so that the two agree. */
function useInbox() {
  const { api, queryClient } = useServices();
  const pages = usePagedItems({
    queryKey: INBOX_QUERY_KEY,
    fetchPage: (cursor, signal) =>
      api.request((client) => client.GET('/notifications', { params: { query: { cursor } } }), {
        signal,
      }),
    isPersisted: true,
  });

  useEffect(() => {
    const filters = { queryKey: NOTIFICATIONS_QUERY_KEY };
    void queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }, [queryClient]);

  const refreshProps = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
  );

  return { ...pages, refreshProps };
}

/** `onAddRule` is called when the empty inbox opens the rule form. */
export function Inbox({ onAddRule }: { onAddRule: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, loadNextPage, refreshProps } = useInbox();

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
          {...refreshProps}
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
