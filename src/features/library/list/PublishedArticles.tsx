import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { usePagedItems } from '~/services/usePagedItems';
import { useServices } from '~/services/useServices';

import { ArticleCards } from './ArticleCards';
import type { ArticleFilter } from './articleFilter';
import { NoResultsState } from './NoResultsState';

type Props = {
  kind: Schemas['ArticleKind'];
  filter: ArticleFilter;
  isFiltered: boolean;
  onClearFilter: () => void;
};

export function PublishedArticles({ kind, filter, isFiltered, onClearFilter }: Props) {
  const { t } = useTranslation();
  const { api } = useServices();
  const search = {
    kind,
    q: filter.text.trim() || undefined,
    topic: filter.topic ?? undefined,
    lang: filter.languages.join() || undefined,
  };
  const { query, loadNextPage } = usePagedItems({
    queryKey: ['articles', search],
    fetchPage: (cursor, signal) =>
      api.request(
        (client) => client.GET('/articles', { params: { query: { ...search, cursor } } }),
        { signal },
      ),
    isPersisted: !search.q,
  });

  const refreshProps = usePullToRefresh(() => query.refetch());

  const emptyState = isFiltered ? (
    <NoResultsState onClear={onClearFilter} />
  ) : (
    <EmptyState
      icon={kind === 'news' ? 'newspaper-outline' : 'book-outline'}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
    />
  );

  return (
    <QueryContent query={query} skeleton={<SkeletonDocument />}>
      {(articles) => (
        <ArticleCards
          data={articles}
          hasLead={!search.q}
          onEndReached={loadNextPage}
          {...refreshProps}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryContent>
  );
}
