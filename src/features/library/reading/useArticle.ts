import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from '~/api/schemas';
import { deleteSavedArticle, getSavedArticle, saveArticle } from '~/db/savedArticles';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useServices } from '~/services/useServices';

type Article = Schemas['Article'];

/** Reads an article from the server and from the saved ones, and keeps a saved copy up to date. */
export function useArticle(id: string) {
  const { api, database } = useServices();
  const { clock } = useAdapters();
  const runAction = useReportedAction();

  const serverQuery = useQuery({
    queryKey: ['article', id],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/articles/{id}', { params: { path: { id } } }), {
        signal,
      }),
  });
  const savedQuery = useDatabaseQuery({
    queryKey: ['saved-article', id],
    tables: ['saved_articles'],
    queryFn: (db) => getSavedArticle(db, id),
  });

  const storeCopy = (article: Article) => saveArticle(database, article, clock.now());
  const deleteCopy = () => deleteSavedArticle(database, id);

  const serverArticle = serverQuery.data;
  const savedArticle = savedQuery.data;
  const updateCopy = useEffectEvent((article: Article) => runAction(() => storeCopy(article)));
  useEffect(() => {
    if (serverArticle && savedArticle && serverArticle.updatedAt > savedArticle.updatedAt) {
      void updateCopy(serverArticle);
    }
  }, [serverArticle, savedArticle]);

  return { serverQuery, savedQuery, storeCopy, deleteCopy };
}
