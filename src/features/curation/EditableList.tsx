import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import type { Page } from '~/services/paging';
import { usePagedItems } from '~/services/usePagedItems';

export type EditableListProps = {
  searchText: string;
  addAction: ComponentProps<typeof EmptyState>['action'];
};

type Props<Item> = EditableListProps & {
  /** The first element of the query key. */
  queryName: string;
  fetchPage: (query: { q?: string; cursor?: string }, signal: AbortSignal) => Promise<Page<Item>>;
  renderRow: (item: Item) => ReactElement;
};

/** Searches and pages through one kind of content on the server. */
export function EditableList<Item extends { id: string }>(props: Props<Item>) {
  const { searchText, addAction, queryName, fetchPage, renderRow } = props;
  const { t } = useTranslation();
  const { query, loadNextPage } = usePagedItems({
    queryKey: [queryName, searchText],
    fetchPage: (cursor, signal) => fetchPage({ q: searchText || undefined, cursor }, signal),
    isPersisted: false,
  });
  const emptyState = (
    <EmptyState
      icon={searchText ? 'search-outline' : 'folder-open-outline'}
      tone="neutral"
      title={t(searchText ? 'common.noResults' : 'library.emptyTitle')}
      message={searchText ? t('common.noResultsHint') : undefined}
      action={addAction}
    />
  );
  return (
    <QueryContent query={query}>
      {(items) => (
        <List
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={loadNextPage}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryContent>
  );
}
