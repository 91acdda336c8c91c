import type { ComponentProps } from 'react';

import type { Schemas } from '~/api/schemas';
import { List } from '~/components/lists/List';

import { ArticleCard } from './ArticleCard';
import { useSavedArticles } from './useSavedArticles';

type ArticleSummary = Schemas['ArticleSummary'];

type Props = Omit<ComponentProps<typeof List<ArticleSummary>>, 'renderItem'> & { hasLead: boolean };

export function ArticleCards({ hasLead, ...listProps }: Props) {
  const savedIds = new Set(useSavedArticles().data?.map(({ id }) => id));
  return (
    <List
      hasCards
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ArticleCard
          article={item}
          isLead={hasLead && index === 0}
          isSaved={savedIds.has(item.id)}
        />
      )}
      {...listProps}
    />
  );
}
