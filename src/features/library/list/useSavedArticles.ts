import { listSavedArticles } from '~/db/savedArticles';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

export function useSavedArticles() {
  return useDatabaseQuery({
    queryKey: ['saved-articles'],
    tables: ['saved_articles'],
    queryFn: listSavedArticles,
  });
}
