import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';

import { ArticleCards } from './ArticleCards';
import { matchesFilter, type ArticleFilter } from './articleFilter';
import { NoResultsState } from './NoResultsState';
import { useSavedArticles } from './useSavedArticles';

type Props = { filter: ArticleFilter; onClearFilter: () => void; onBrowse: () => void };

/** Lists every language, because the reader chose each of these articles. */
export function SavedArticles({ filter, onClearFilter, onBrowse }: Props) {
  const { t } = useTranslation();
  const query = useSavedArticles();

  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title={t('library.noSavedTitle')}
      message={t('library.noSavedMessage')}
      action={{ label: t('library.browse'), onPress: onBrowse }}
    />
  );

  return (
    <QueryContent query={query}>
      {(articles) => (
        <ArticleCards
          data={articles.filter((article) => matchesFilter(article, filter))}
          hasLead={false}
          ListEmptyComponent={
            articles.length === 0 ? emptyState : <NoResultsState onClear={onClearFilter} />
          }
        />
      )}
    </QueryContent>
  );
}
