import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormDraft } from '~/features/drafts/useFormDraft';
import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';

import { useEditorAction } from '../useEditorAction';
import { toArticleInput, type ArticleValues } from './articleValues';

interface Options {
  form: UseFormReturn<ArticleValues>;
  draft: FormDraft;
  /** The article as the server has it. */
  storedValues: ArticleValues;
  onInvalid(): void;
}

export function useArticleActions({ form, draft, storedValues, onInvalid }: Options) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { dialogs } = useAdapters();
  // Leaving needs no question, because the phone keeps a draft.
  const editor = useEditorAction({ hasUnsavedChanges: false });
  const params = { path: { id: form.getValues('id') } };

  function sendArticle(values: ArticleValues, isPublished: boolean, successMessage: string) {
    const body = toArticleInput(values, isPublished);
    async function run() {
      await draft.flush();
      await api.request((client) => client.PUT('/articles/{id}', { params, body }));
      await draft.discard();
    }
    editor.runAction({ run, successMessage });
  }

  const saveAsDraft = form.handleSubmit(
    (values) => sendArticle(values, false, t('curation.articles.draftSaved')),
    onInvalid,
  );

  function confirmNewsAlerts() {
    return dialogs.confirm({
      title: t('curation.articles.publishNewsTitle'),
      message: t('curation.articles.publishNewsMessage'),
      confirmLabel: t('curation.articles.publish'),
      cancelLabel: t('common.cancel'),
    });
  }

  const publishArticle = form.handleSubmit(async (values) => {
    if (values.bodyRich.trim() === '') {
      form.setError('bodyRich', { message: t('curation.required') }, { shouldFocus: true });
      return onInvalid();
    }
    const isNewNews = values.kind === 'news' && !storedValues.isPublished;
    if (isNewNews && !(await confirmNewsAlerts())) return;
    sendArticle(values, true, t('curation.articles.published'));
  }, onInvalid);

  const deleteArticle = () =>
    editor.confirmDeletion(storedValues.title, async () => {
      await api.request((client) => client.DELETE('/articles/{id}', { params }));
      await draft.discard();
    });

  const { isPending, error } = editor;
  return { saveAsDraft, publishArticle, deleteArticle, isPending, error };
}
