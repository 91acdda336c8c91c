import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/components/overlays/ToastProvider';
import { useAdapters } from '~/hooks/useAdapters';
import { useFormExit } from '~/hooks/useFormExit';
import { useServices } from '~/services/useServices';

interface EditorAction {
  run(): Promise<unknown>;
  successMessage: string;
}

/**
 * Runs a form's save or deletion. Success closes the screen and refreshes all server data, since
 * an edit can change maps and records too. After a failure the form stays as it is.
 */
export function useEditorAction({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const { queryClient } = useServices();
  const showToast = useToast();

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (action: EditorAction) => action.run(),
    onSuccess(_result, { successMessage }) {
      showToast({ message: successMessage });
      void queryClient.invalidateQueries();
    },
  });

  useFormExit({ hasUnsavedChanges, isSaved: isSuccess });

  async function confirmDeletion(name: string, run: EditorAction['run']) {
    const isConfirmed = await dialogs.confirm({
      title: t('curation.deleteTitle', { name }),
      message: t('curation.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ run, successMessage: t('curation.deleted') });
  }

  return { runAction: mutate, confirmDeletion, isPending, error };
}
