import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from '~/adapters/dialogs/types';
import type { Api } from '~/api/createApi';
import { useAdapters } from '~/hooks/useAdapters';
import { useErrorToast } from '~/hooks/useErrorToast';

import { useProjectMutation } from '../projectQueries';

type SendChange = (api: Api) => Promise<unknown>;

/** Returns a function that confirms and sends a change. It resolves to false if declined or failed. */
export function useConfirmedChange() {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const showError = useErrorToast();
  const change = useProjectMutation((api, send: SendChange) => send(api));

  return async (confirmation: Omit<ConfirmOptions, 'cancelLabel'>, send: SendChange) => {
    const options = { isDestructive: true, cancelLabel: t('common.cancel'), ...confirmation };
    if (!(await dialogs.confirm(options))) return false;
    try {
      await change.mutateAsync(send);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
