import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';

export type EditableListProps = { searchText: string; onAdd: () => void };

type Props<Item> = EditableListProps & {
  query: ComponentProps<typeof QueryContent<Item[]>>['query'];
  addLabel: string;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  onEndReached: () => void;
};

export function EditableList<Item>(props: Props<Item>) {
  const { query, searchText, addLabel, onAdd, getKey, renderRow, onEndReached } = props;
  const { t } = useTranslation();
  const emptyState = (
    <EmptyState
      icon={searchText ? 'search-outline' : 'folder-open-outline'}
      tone="neutral"
      title={t(searchText ? 'common.noResults' : 'library.emptyTitle')}
      message={searchText ? t('common.noResultsHint') : undefined}
      action={{ label: addLabel, icon: 'add', onPress: onAdd }}
    />
  );
  return (
    <QueryContent query={query}>
      {(items) => (
        <List
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={onEndReached}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryContent>
  );
}
