import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonRows } from '~/components/states/Skeleton';
import { listPageItems, type Page } from '~/services/paging';
import type { useRefreshableList } from '~/services/useRefreshableList';

type Props<Item> = {
  list: ReturnType<typeof useRefreshableList<Page<Item>>>;
  renderRow: (item: Item) => ReactElement;
};

/** A project's records or species, loaded a page at a time. */
export function PagedProjectList<Item extends { id: string }>({ list, renderRow }: Props<Item>) {
  const { t } = useTranslation();
  const { query, listProps } = list;
  return (
    <QueryContent query={query}>
      {(data) => (
        <List
          data={listPageItems(data)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          {...listProps}
          ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
          ListEmptyComponent={
            <EmptyState
              icon="leaf-outline"
              title={t('projects.noRecordsTitle')}
              message={t('projects.noRecordsMessage')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
