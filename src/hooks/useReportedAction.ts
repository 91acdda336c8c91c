import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { useToast } from '~/components/overlays/ToastProvider';

/** Returns a function that runs `action` and shows its failure, such as a full phone, in a toast. */
export function useReportedAction() {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (action: () => Promise<void>): Promise<void> => {
    try {
      await action();
    } catch (error) {
      showToast({ message: getErrorMessage(error, t) });
    }
  };
}
