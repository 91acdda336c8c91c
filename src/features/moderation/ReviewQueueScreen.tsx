import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';
import { Screen } from '~/components/layout/Screen';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { CuratorGate } from '~/features/curation/CuratorGate';
import { useRefreshableList } from '~/services/useRefreshableList';
import { useServices } from '~/services/useServices';

import { ReviewCard } from './queue/ReviewCard';

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const title = t('moderation.queue.title');
  return (
    <CuratorGate title={title} message={t('moderation.queue.curatorsOnly')}>
      <Screen title={title}>
        <ReviewList />
      </Screen>
    </CuratorGate>
  );
}

function ReviewList() {
  const { t } = useTranslation();
  const { api } = useServices();
  const [queue, setQueue] = useState<Schemas['ReviewQueue']>('pending');
  const { query, listProps } = useRefreshableList(['reviews', queue], (cursor, signal) =>
    api.request((client) => client.GET('/reviews', { params: { query: { queue, cursor } } }), {
      signal,
    }),
  );

  return (
    <>
      <View className="border-b border-divider bg-surface">
        <ChipRow>
          {enumValues.ReviewQueue.map((name) => (
            <Chip
              key={name}
              label={t(`moderation.queue.tabs.${name}`)}
              count={query.data?.pages[0]?.counts[name]}
              isSelected={name === queue}
              onPress={() => setQueue(name)}
            />
          ))}
        </ChipRow>
      </View>
      <QueryContent query={query}>
        {({ pages }) => (
          <List
            {...listProps}
            key={queue}
            hasCards
            data={pages.flatMap(({ items }) => items)}
            keyExtractor={(review) => review.id}
            renderItem={({ item }) => <ReviewCard review={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="shield-checkmark-outline"
                title={t('moderation.queue.emptyTitle')}
                message={t(`moderation.queue.empty.${queue}`)}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}
