import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormStart } from '~/features/drafts/useFormStart';
import { useAdapters } from '~/hooks/useAdapters';
import { useLanguage } from '~/hooks/useLanguage';
import { useServices } from '~/services/useServices';

import { ArticleForm } from './articles/ArticleForm';
import { articleValuesSchema, createBlankValues, toArticleValues } from './articles/articleValues';
import { CuratorGate } from './CuratorGate';
import { FormLoader } from './FormLoader';

export function ArticleEditorScreen({
  route,
}: StaticScreenProps<{ articleId: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.articleId;
  const title = t(id ? 'curation.articles.edit' : 'curation.articles.add');
  return (
    <CuratorGate title={title}>
      <ArticleEditor id={id} title={title} />
    </CuratorGate>
  );
}

function ArticleEditor({ id, title }: { id: string | undefined; title: string }) {
  const { api } = useServices();
  const { ids } = useAdapters();
  const language = useLanguage();

  const { query, restartForm } = useFormStart({
    draftKey: `article:${id ?? 'new'}`,
    valuesSchema: articleValuesSchema,
    async loadInitialValues() {
      if (!id) return createBlankValues(ids.createUuid(), language);
      const params = { path: { id } };
      return toArticleValues(
        await api.request((client) => client.GET('/editable-articles/{id}', { params })),
      );
    },
  });

  return (
    <FormLoader title={title} query={query}>
      {(start) => <ArticleForm title={title} start={start} isNew={!id} onRestart={restartForm} />}
    </FormLoader>
  );
}
